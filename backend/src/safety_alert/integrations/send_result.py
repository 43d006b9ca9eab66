from dataclasses import dataclass, field


@dataclass(frozen=True)
class SendResult:
    """The outcome of one attempt on any channel. `error` is None on success."""

    error: str | None = None
    is_permanent: bool = False
    # Replaces fields of the payload, so that a retry addresses only the recipients that failed.
    retry_fields: dict[str, list[str]] = field(default_factory=dict)
    unregistered_tokens: list[str] = field(default_factory=list)
