"""Create the tables of panics, walks, shares, safety timers and their pings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "pings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum("panic", "walk", "share", name="pingparenttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", "parent_id", "parent_type", name=op.f("pk_pings")),
        sa.UniqueConstraint(
            "parent_id", "parent_type", "at", name=op.f("uq_pings_parent_id_parent_type_at")
        ),
    )
    op.create_index(op.f("ix_pings_received_at"), "pings", ["received_at"], unique=False)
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
        sa.Column("last_triggered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_escalation_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "resolved_by",
            sa.Enum("user", "dispatch", name="panicresolver", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("position_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_ping_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_panics_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_panics")),
    )
    op.create_index(
        op.f("ix_panics_next_escalation_at"),
        "panics",
        ["next_escalation_at"],
        unique=False,
        postgresql_where="next_escalation_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_panics_position_received_at"),
        "panics",
        ["position_received_at"],
        unique=False,
        postgresql_where="last_lat IS NOT NULL",
    )
    op.create_index(op.f("ix_panics_received_at_id"), "panics", ["received_at", "id"], unique=False)
    op.create_index(
        "uq_panics_open", "panics", ["user_id"], unique=True, postgresql_where="resolved_at IS NULL"
    )
    op.create_table(
        "shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", name="contactchannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("position_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_ping_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shares_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
        sa.UniqueConstraint("token", name=op.f("uq_shares_token")),
    )
    op.create_index(
        op.f("ix_shares_position_received_at"),
        "shares",
        ["position_received_at"],
        unique=False,
        postgresql_where="last_lat IS NOT NULL",
    )
    op.create_index(
        op.f("ix_shares_user_id_expires_at"), "shares", ["user_id", "expires_at"], unique=False
    )
    op.create_table(
        "panic_triggers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("panic_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("press", "friend", "timer", name="triggersource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["panic_id"], ["panics.id"], name=op.f("fk_panic_triggers_panic_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_panic_triggers")),
    )
    op.create_index(
        op.f("ix_panic_triggers_panic_id"), "panic_triggers", ["panic_id"], unique=False
    )
    op.create_table(
        "safety_timers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "running", "cancelled", "expired", name="timerstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("panic_id", sa.Uuid(), nullable=True),
        sa.Column("extension_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["panic_id"], ["panics.id"], name=op.f("fk_safety_timers_panic_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_safety_timers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_timers")),
    )
    op.create_index(
        op.f("ix_safety_timers_expires_at"),
        "safety_timers",
        ["expires_at"],
        unique=False,
        postgresql_where="ended_at IS NULL",
    )
    op.create_index(
        op.f("ix_safety_timers_started_at_id"), "safety_timers", ["started_at", "id"], unique=False
    )
    op.create_index(
        "uq_safety_timers_open",
        "safety_timers",
        ["user_id"],
        unique=True,
        postgresql_where="ended_at IS NULL",
    )
    op.create_table(
        "walks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("friend_contact", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", name="contactchannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "invited",
                "accepted",
                "declined",
                "expired",
                "active",
                "arrived",
                "ended",
                "alerted",
                name="walkstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("dest_label", sa.Text(), nullable=True),
        sa.Column("dest_lat", sa.Double(), nullable=True),
        sa.Column("dest_lng", sa.Double(), nullable=True),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrival_ping_count", sa.Integer(), nullable=False),
        sa.Column("panic_id", sa.Uuid(), nullable=True),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("position_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_ping_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["panic_id"], ["panics.id"], name=op.f("fk_walks_panic_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_walks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_walks")),
        sa.UniqueConstraint("token", name=op.f("uq_walks_token")),
    )
    op.create_index(
        op.f("ix_walks_expires_at"),
        "walks",
        ["expires_at"],
        unique=False,
        postgresql_where="ended_at IS NULL",
    )
    op.create_index(op.f("ix_walks_invited_at_id"), "walks", ["invited_at", "id"], unique=False)
    op.create_index(
        op.f("ix_walks_position_received_at"),
        "walks",
        ["position_received_at"],
        unique=False,
        postgresql_where="last_lat IS NOT NULL",
    )
    op.create_index(
        "uq_walks_open", "walks", ["user_id"], unique=True, postgresql_where="ended_at IS NULL"
    )


def downgrade() -> None:
    op.drop_table("walks")
    op.drop_table("safety_timers")
    op.drop_table("panic_triggers")
    op.drop_table("shares")
    op.drop_table("panics")
    op.drop_table("pings")
