from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.accounts import UserRow
from safety_alert.models.base import Base, UserReference, UuidPrimaryKey


class SenderRole(StrEnum):
    USER = "user"
    DISPATCHER = "dispatcher"


class ChatThreadState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class ChatThreadRow(Base):
    __tablename__ = "chat_threads"
    __table_args__ = (
        Index(None, "user_id", unique=True, postgresql_where="state = 'open'"),
        Index(None, "user_id", "state"),
        Index(None, "last_activity_at", "id"),
        Index(None, "state", "last_activity_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    state: Mapped[ChatThreadState]
    opened_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    last_activity_at: Mapped[datetime]

    user: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)


class ChatMessageRow(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (
        Index(None, "user_id", "sent_at", "id"),
        Index(None, "thread_id", "sent_at", "id"),
        Index(None, "user_id", "sender_role", postgresql_where="read_at IS NULL"),
        Index(None, "thread_id", "sender_role", postgresql_where="read_at IS NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id"))
    # The thread's user, repeated so that one index pages a history that spans threads.
    user_id: Mapped[UserReference]
    sender_role: Mapped[SenderRole]
    # A user or an API key.
    sender_id: Mapped[UUID]
    text: Mapped[str]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
