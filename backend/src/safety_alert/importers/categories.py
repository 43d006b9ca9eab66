"""Recognises categories and kinds in the words that organisations use for them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property

from safety_alert.importers.columns import SourceRow, normalize_label
from safety_alert.importers.records import InvalidFieldError
from safety_alert.models.content import (
    ContactKind,
    MapPointCategory,
    ResourceKind,
    SitePlanFeatureKind,
)
from safety_alert.search_text import split_search_words

MAX_TERM_WORD_COUNT = 2
NEGATIONS = frozenset({"no", "non", "not"})


@dataclass(frozen=True)
class CategoryVocabulary:
    field_name: str
    # The terms for each category besides its own name.
    terms: Mapping[StrEnum, Sequence[str]]
    # Whether a term counts inside a longer label, as in "Evacuation Assembly Points".
    matches_phrases: bool = False
    # Fields that often name the category but can hold anything, so other text there is no error.
    hint_fields: Sequence[str] = ()

    @cached_property
    def _categories_by_term(self) -> dict[str, StrEnum]:
        return {
            normalize_label(term) + plural_suffix: category
            for category, terms in self.terms.items()
            for term in (category.value, *terms)
            for plural_suffix in ("", "s")
        }

    def find_category(self, label: str) -> StrEnum | None:
        """Return None if `label` names no category, or several."""
        category = self._categories_by_term.get(normalize_label(label))
        if category is not None or not self.matches_phrases:
            return category
        words = split_search_words(label)
        phrases = {
            "".join(words[index : index + word_count])
            for index in range(len(words))
            for word_count in range(1, MAX_TERM_WORD_COUNT + 1)
        }
        categories = {self._categories_by_term.get(phrase) for phrase in phrases} - {None}
        return categories.pop() if len(categories) == 1 and NEGATIONS.isdisjoint(words) else None

    def find_label(self, row: SourceRow) -> str | None:
        hints = filter(None, map(row.cells.get, self.hint_fields))
        return row.cells.get(self.field_name) or next(filter(self.find_category, hints), None)

    def read_category(self, row: SourceRow, default: StrEnum | None) -> StrEnum:
        label = self.find_label(row)
        category = default if label is None else self.find_category(label)
        if category is not None:
            return category
        if label is None:
            reason = f"is missing; set it, or --category, to {self.describe_choices()}"
        else:
            reason = f"{label!r} is not {self.describe_choices()}"
        raise InvalidFieldError(self.field_name, reason)

    def describe_choices(self) -> str:
        return f"one of {', '.join(self.terms)}"


CONTACT_KINDS = CategoryVocabulary(
    "kind",
    {
        ContactKind.EMERGENCY: ["urgent", "yes", "y", "true"],
        ContactKind.NON_EMERGENCY: ["non-urgent", "general", "routine", "no", "n", "false"],
    },
)
RESOURCE_KINDS = CategoryVocabulary(
    "kind", {ResourceKind.LINK: ["url", "website"], ResourceKind.ARTICLE: ["text"]}
)
MAP_POINT_CATEGORIES = CategoryVocabulary(
    "category",
    {
        MapPointCategory.GATE: ["entrance"],
        MapPointCategory.ASSEMBLY: ["muster", "evacuation point", "rally point"],
        MapPointCategory.FIRST_AID: ["eyewash", "safety shower", "naloxone", "bleed kit"],
        MapPointCategory.AED: ["defibrillator", "defib"],
        MapPointCategory.BUILDING: [],
        MapPointCategory.PARKING: ["car park"],
        MapPointCategory.EMERGENCY_PHONE: ["help point", "blue light", "call box"],
        MapPointCategory.OTHER: ["extinguisher", "hydrant", "spill kit", "shelter"],
    },
    matches_phrases=True,
    hint_fields=["type", "layer"],
)
SITE_PLAN_KINDS = CategoryVocabulary(
    "kind",
    {
        SitePlanFeatureKind.BUILDING: [],
        SitePlanFeatureKind.ROAD: ["street", "driveway"],
        SitePlanFeatureKind.PATH: ["footpath", "footway", "walkway", "sidewalk", "cycleway"],
        SitePlanFeatureKind.LAWN: ["grass", "garden", "meadow", "pitch"],
        SitePlanFeatureKind.PARKING: ["car park"],
        SitePlanFeatureKind.WATER: ["pond", "lake", "river", "stream"],
        SitePlanFeatureKind.BOUNDARY: ["perimeter", "fence"],
    },
    matches_phrases=True,
    hint_fields=["type", "layer", "highway"],
)
