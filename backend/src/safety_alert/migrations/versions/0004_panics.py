"""Create the tables of panics, walks, shares, safety timers and their pings."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "panics",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "sent",
                "acknowledged",
                "resolved",
                "cancelled",
                name="panicstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_panics_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_panics")),
    )
    op.create_index(
        "uq_panics_open", "panics", ["user_id"], unique=True, postgresql_where="resolved_at IS NULL"
    )


def downgrade() -> None:
    op.drop_table("panics")
