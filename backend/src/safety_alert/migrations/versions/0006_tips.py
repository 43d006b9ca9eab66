"""Create the tables of tips."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "tips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("lookup_token_hash", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "suspicious",
                "hazard",
                "theft",
                "harassment",
                "other",
                name="tipcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "submitted",
                "received",
                "inReview",
                "closed",
                name="tipstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(user_id, lookup_token_hash) = 1", name=op.f("ck_tips_named_or_anonymous")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tips_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tips")),
        sa.UniqueConstraint("lookup_token_hash", name=op.f("uq_tips_lookup_token_hash")),
    )
    op.create_index(op.f("ix_tips_created_at_id"), "tips", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_tips_state_created_at_id"), "tips", ["state", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_tips_user_id_created_at_id"), "tips", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "tip_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tip_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum("user", "dispatcher", name="senderrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["tip_id"], ["tips.id"], name=op.f("fk_tip_replies_tip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tip_replies")),
    )
    op.create_index(op.f("ix_tip_replies_tip_id"), "tip_replies", ["tip_id"], unique=False)


def downgrade() -> None:
    op.drop_table("tip_replies")
    op.drop_table("tips")
