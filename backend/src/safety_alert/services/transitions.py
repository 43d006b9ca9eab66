from collections.abc import Mapping, Set
from enum import StrEnum
from typing import TypeVar

from safety_alert.errors import InvalidTransitionError

StateT = TypeVar("StateT", bound=StrEnum)


def require_transition(
    allowed: Mapping[StateT, Set[StateT]], current: StateT, target: StateT
) -> None:
    """Raise InvalidTransitionError unless `allowed[current]` contains `target`."""
    if target not in allowed.get(current, ()):
        raise InvalidTransitionError(f"state cannot change from {current} to {target}")
