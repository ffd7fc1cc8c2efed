"""Titles that are not part of a name."""

from aangan.text_matching.normalization import split_words
from aangan.text_matching.transliteration import romanize_word

HONORIFICS = frozenset(
    split_words("""
        shri shree sri sh shriman smt shrimati sushri km dr prof adv er ca pt mr mrs ms miss late
        ji sahab saheb श्री श्रीमान श्रीमती श्रीमति सुश्री कु डॉ डा प्रो पं स्व जी साहब
    """)
)


def remove_honorifics(words: list[str]) -> list[str]:
    """Words that are all honorifics are kept, since they may be the start of a name."""
    return [word for word in words if word not in HONORIFICS] or words


def compute_sort_key(name: str) -> str:
    """Return a key that puts names of both scripts in one alphabetical order."""
    return " ".join(map(romanize_word, remove_honorifics(split_words(name))))
