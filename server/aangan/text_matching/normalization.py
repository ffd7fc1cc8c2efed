"""Removal of differences that a reader does not see as spelling."""

import unicodedata
from functools import lru_cache

LATIN_DIACRITICS = range(0x0300, 0x0370)
DEVANAGARI_BLOCK = range(0x0900, 0x0980)
APOSTROPHES = "'’"


@lru_cache(maxsize=4096)
def normalize_character(character: str) -> str:
    category = unicodedata.category(character)
    if category == "Cf" or character in APOSTROPHES or ord(character) in LATIN_DIACRITICS:
        return ""
    if category == "Nd":
        return str(unicodedata.decimal(character))
    # Marks are word characters here. The regex class \w would split Devanagari at vowel signs.
    return character if category[0] in "LM" else " "


def split_words(text: str) -> list[str]:
    """Return lowercase words without punctuation, accents or zero-width characters."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    filtered_text = "".join(map(normalize_character, decomposed_text))
    # Removing a character can leave the neighbouring marks out of canonical order.
    return unicodedata.normalize("NFKD", filtered_text).split()


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))


def has_devanagari(text: str) -> bool:
    return any(ord(character) in DEVANAGARI_BLOCK for character in text)
