import re
import unicodedata

# Unicode gives these letters no decomposition.
BASE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "æ": "ae", "œ": "oe", "\N{LATIN SMALL LETTER DOTLESS I}": "i"}
)
IGNORED_CHARACTER_PATTERN = re.compile(r"[\u0300-\u036f'’]")
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_search_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(BASE_LETTERS)
    return WORD_PATTERN.findall(IGNORED_CHARACTER_PATTERN.sub("", decomposed_text))
