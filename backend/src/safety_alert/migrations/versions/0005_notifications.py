"""Create the tables of notifications and check-ins."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "notification_feed",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_notification_feed_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_feed")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("publisher_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum("info", "warning", "emergency", name="severity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.Column("silent", sa.Boolean(), nullable=False),
        sa.Column("drill", sa.Boolean(), nullable=False),
        sa.Column("check_in_requested", sa.Boolean(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("assembly_point_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("all_clear_message", sa.Text(), nullable=True),
        sa.Column("has_been_emergency", sa.Boolean(), nullable=False),
        sa.Column("is_expiry_reported", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_expires_at"),
        "notifications",
        ["expires_at"],
        unique=False,
        postgresql_where="ended_at IS NULL AND NOT is_expiry_reported",
    )
    op.create_index(
        op.f("ix_notifications_sent_at_id"), "notifications", ["sent_at", "id"], unique=False
    )
    op.create_table(
        "cap_messages",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("publisher_id", sa.Uuid(), nullable=False),
        sa.Column("is_exercise", sa.Boolean(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["notification_id"], ["notifications.id"], name=op.f("fk_cap_messages_notification_id")
        ),
        sa.PrimaryKeyConstraint("key", "sent_at", name=op.f("pk_cap_messages")),
    )
    op.create_index(
        op.f("ix_cap_messages_notification_id"), "cap_messages", ["notification_id"], unique=False
    )
    op.create_index(
        op.f("ix_cap_messages_reference_keys"),
        "cap_messages",
        ["reference_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "safe", "needHelp", "offSite", name="checkinstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recorded_by", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["notification_id"], ["notifications.id"], name=op.f("fk_check_ins_notification_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
        sa.UniqueConstraint(
            "notification_id", "person_id", name=op.f("uq_check_ins_notification_id_person_id")
        ),
    )
    op.create_index(
        op.f("ix_check_ins_person_id_answered_at"),
        "check_ins",
        ["person_id", "answered_at"],
        unique=False,
    )
    op.create_table(
        "notification_updates",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum("info", "warning", "emergency", name="severity", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_updates_notification_id"),
        ),
        sa.PrimaryKeyConstraint("notification_id", "id", name=op.f("pk_notification_updates")),
    )


def downgrade() -> None:
    op.drop_table("notification_updates")
    op.drop_table("check_ins")
    op.drop_table("cap_messages")
    op.drop_table("notifications")
    op.drop_table("notification_feed")
