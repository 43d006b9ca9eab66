"""Index the substring search of users."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    # A trusted extension: the database's owner can create it without being a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        "ix_users_display_name_email",
        "users",
        ["display_name", "email"],
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops", "email": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index("ix_users_display_name_email", "users")
