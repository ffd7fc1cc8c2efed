"""Three phonetic keys of a word. Each is derived from the previous one and matches more spellings.

Stored search terms and gotra keys come from these rules, so a change needs a migration that
rebuilds them.
"""

import re
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from aangan.text_matching.normalization import split_words
from aangan.text_matching.transliteration import romanize_word

Rules = Sequence[tuple[re.Pattern[str], str]]


def compile_rules(*rules: tuple[str, str]) -> Rules:
    """In a pattern, C stands for any consonant and V for any vowel."""
    return [
        (re.compile(pattern.replace("C", "[^aeiou]").replace("V", "[aeiou]")), replacement)
        for pattern, replacement in rules
    ]


# Different ways of writing the same sounds.
STRICT_RULES = compile_rules(
    ("x", "ks"),
    ("ck|q|c(?!c?h)", "k"),
    ("ch", "c"),
    ("sh", "s"),
    ("f", "ph"),
    ("z", "j"),
    ("ow(?=C)|ou", "au"),
    ("w", "v"),
    ("ee", "i"),
    ("oo", "u"),
    (r"([a-z])\1+", r"\1"),  # doubled letters
    ("m(?=[bpv])", "n"),  # the anusvara before a labial
    ("sth", "st"),  # aspiration after a sibilant
    ("(?<=VC)a(?=Cv)", ""),  # a schwa before a cluster with v
    ("ngh", "nh"),  # the anusvara before h
    ("(?<=C)y(?!V)", "i"),  # y as a vowel
    ("(?<=[ou])y[ae](?=C)", "e"),  # the glide after a rounded vowel
    ("(?<=[ie])y|(?<=V)y(?=[ie])", ""),  # the glide beside a front vowel
    ("(?<=V)y(?!V)", "i"),  # y that closes a diphthong
    ("(V.*C[^aeiouh]h?)a$", r"\1"),  # the vowel that is heard after a final cluster
)
# Sounds that regions and writers interchange.
FOLDED_RULES = compile_rules(
    ("(?<=C)h", ""),  # aspiration
    ("(?<=C)ru", "ri"),  # the southern form of ऋ
    ("^pro", "pra"),  # the eastern form of प्र
    ("b", "v"),
    ("ao$", "av"),
    ("a[ie]|ei|aya(?=C)|oi$", "e"),
    ("au", "o"),
    ("(?<=[ie])[ae](?=C)", ""),  # the second vowel of a glide
    ("(?<=V)(C+)(?:a|e(?=[dnr]$))", r"\1"),  # unstressed vowels after the first syllable
    ("(?<=V)h(?!V)", ""),  # h that closes a syllable
    ("m(?=[pv])", "n"),
    ("gny?(?=V)", "gy"),  # the western form of ज्ञ
    (r"([a-z])\1+", r"\1"),
)
# Consonants only.
LOOSE_RULES = compile_rules(
    ("^V+", "a"),
    ("(?<=.)[aeiouyh]", ""),
    (r"([a-z])\1+", r"\1"),
)
# With fewer letters, consonants alone would equate unrelated names, so vowel classes are kept.
MIN_CONSONANT_KEY_LENGTH = 3
SHORT_LOOSE_RULES = compile_rules(
    ("e", "i"),
    ("o", "u"),
    ("(?<=V)[aeiouy]+", ""),
)


class PhoneticKeys(NamedTuple):
    strict: str
    folded: str
    loose: str
    consonants: str


def apply_rules(rules: Rules, word: str) -> str:
    for pattern, replacement in rules:
        word = pattern.sub(replacement, word)
    return word


@lru_cache(maxsize=8192)
def compute_phonetic_keys(word: str) -> PhoneticKeys:
    strict_key = apply_rules(STRICT_RULES, romanize_word(word))
    folded_key = apply_rules(FOLDED_RULES, strict_key)
    loose_key = consonants = apply_rules(LOOSE_RULES, folded_key)
    if len(consonants) < MIN_CONSONANT_KEY_LENGTH:
        loose_key = apply_rules(SHORT_LOOSE_RULES, folded_key)
    return PhoneticKeys(strict_key, folded_key, loose_key, consonants)


def compute_name_keys(name: str) -> PhoneticKeys:
    """Return the keys of a whole name, whatever its spacing."""
    return compute_phonetic_keys("".join(map(romanize_word, split_words(name))))
