"""Create the tables of chat threads and messages."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "closed", name="chatthreadstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_threads_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
    )
    op.create_index(
        op.f("ix_chat_threads_last_activity_at_id"),
        "chat_threads",
        ["last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_threads_state_last_activity_at_id"),
        "chat_threads",
        ["state", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_threads_user_id"),
        "chat_threads",
        ["user_id"],
        unique=True,
        postgresql_where="state = 'open'",
    )
    op.create_index(
        op.f("ix_chat_threads_user_id_state"), "chat_threads", ["user_id", "state"], unique=False
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum("user", "dispatcher", name="senderrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_chat_messages_thread_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_messages_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
    )
    op.create_index(
        op.f("ix_chat_messages_thread_id_sender_role"),
        "chat_messages",
        ["thread_id", "sender_role"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_index(
        op.f("ix_chat_messages_thread_id_sent_at_id"),
        "chat_messages",
        ["thread_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_messages_user_id_sender_role"),
        "chat_messages",
        ["user_id", "sender_role"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_index(
        op.f("ix_chat_messages_user_id_sent_at_id"),
        "chat_messages",
        ["user_id", "sent_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("chat_messages")
    op.drop_table("chat_threads")
