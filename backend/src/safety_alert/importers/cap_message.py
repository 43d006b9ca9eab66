"""A parsed CAP message and its meaning for a site. Enumerated values are in lower case."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from safety_alert.importers.cap_area import CapArea, SiteArea
from safety_alert.models.notifications import Severity

SAME_TEST_CODES = frozenset({"rwt", "rmt", "npt", "dmo"})
SEVERITIES_BY_CAP_VALUE = {
    "extreme": Severity.EMERGENCY,
    "severe": Severity.EMERGENCY,
    "moderate": Severity.WARNING,
    "minor": Severity.INFO,
    "unknown": Severity.INFO,
}


class CapStatus(StrEnum):
    ACTUAL = "actual"
    EXERCISE = "exercise"
    SYSTEM = "system"
    TEST = "test"
    DRAFT = "draft"


class CapMessageType(StrEnum):
    ALERT = "alert"
    UPDATE = "update"
    CANCEL = "cancel"
    ACK = "ack"
    ERROR = "error"


@dataclass(frozen=True)
class CapInfo:
    language: str
    categories: frozenset[str]
    response_types: frozenset[str]
    same_codes: frozenset[str]
    urgency: str
    cap_severity: str
    certainty: str
    title: str
    description: str
    instructions: str
    expires_at: datetime | None
    area: CapArea

    @property
    def severity(self) -> Severity:
        if "allclear" in self.response_types:
            return Severity.INFO
        severity = SEVERITIES_BY_CAP_VALUE.get(self.cap_severity, Severity.WARNING)
        is_watch = self.certainty == "possible" or self.urgency == "future"
        return Severity.WARNING if is_watch and severity is Severity.EMERGENCY else severity

    @property
    def is_lockdown(self) -> bool:
        return "security" in self.categories and "shelter" in self.response_types

    @property
    def is_all_clear(self) -> bool:
        return "allclear" in self.response_types or self.urgency == "past"

    def is_expired_at(self, time: datetime) -> bool:
        return self.expires_at is not None and self.expires_at <= time


@dataclass(frozen=True)
class CapMessage:
    # A key is "sender,identifier".
    key: str
    reference_keys: list[str]
    sent_at: datetime
    status: CapStatus
    message_type: CapMessageType
    note: str
    infos: list[CapInfo]

    @property
    def is_test(self) -> bool:
        has_test_code = any(info.same_codes & SAME_TEST_CODES for info in self.infos)
        return self.status is CapStatus.TEST or has_test_code

    def select_info(self, site: SiteArea, language: str, now: datetime) -> CapInfo | None:
        """Return the most serious block that includes the site, in `language` if there is one."""
        infos = [info for info in self.infos if info.area.includes_site(site)]
        if not infos:
            return None
        infos = _filter_by_language(infos, language) or _filter_by_language(
            infos, infos[0].language
        )
        return max(
            infos,
            key=lambda info: (
                not info.is_expired_at(now),
                not info.is_all_clear,
                list(Severity).index(info.severity),
            ),
        )


def _filter_by_language(infos: list[CapInfo], language: str) -> list[CapInfo]:
    primary_subtag = language.lower().partition("-")[0]
    return [info for info in infos if info.language.partition("-")[0] == primary_subtag]
