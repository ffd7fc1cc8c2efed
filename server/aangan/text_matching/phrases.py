"""Whole-phrase matching in short texts, whatever their spacing and punctuation."""

import itertools
import re
from collections.abc import Sequence

from aangan.text_matching.normalization import split_words
from aangan.text_matching.phonetics import compute_phonetic_keys
from aangan.text_matching.transliteration import parse_table, romanize_word

MAX_PHRASE_WORD_COUNT = 6
# Shorter phrases are mostly abbreviations, which sound alike without being equal (BA, BBA).
MIN_PHONETIC_LENGTH = 5
# Degrees are written in Devanagari by the names of their Latin letters and clipped words.
LETTER_NAMES = parse_table("""
    ए=a बी=b सी=c डी=d ई=e एफ=f जी=g एच=h आई=i एल=l एम=m एन=n पी=p एस=s टी=t
    एससी=sc टेक=tech कॉम=com एड=ed
""")
# The words of the professions that the app suggests in Hindi, which sound unlike the English ones.
PROFESSION_WORDS = parse_table("""
    व्यापार=business इंजीनियर=engineer डॉक्टर=doctor शिक्षक=teacher अकाउंटेंट=accountant वकील=lawyer
    बैंक=bank अधिकारी=officer सरकारी=government नौकरी=service आर्किटेक्ट=architect
""")
PROFESSION_WORDS_BY_KEY = {
    compute_phonetic_keys(hindi_word).folded: english_word
    for hindi_word, english_word in PROFESSION_WORDS.items()
}
ABBREVIATION_DOT_PATTERN = re.compile(r"\.(?=\S)")
LETTER_NAME_PATTERN = re.compile("|".join(sorted(LETTER_NAMES, key=len, reverse=True)))


def convert_to_latin(word: str) -> str:
    if english_word := PROFESSION_WORDS_BY_KEY.get(compute_phonetic_keys(word).folded):
        return english_word
    latin_letters = LETTER_NAME_PATTERN.sub(lambda match: LETTER_NAMES[match[0]], word)
    return latin_letters if latin_letters.isascii() else romanize_word(word)


def compute_phrase_key(words: Sequence[str]) -> str:
    """The key is delimited, so that a substring test matches whole keys only."""
    latin_text = "".join(map(convert_to_latin, words[:MAX_PHRASE_WORD_COUNT]))
    is_abbreviation = len(latin_text) < MIN_PHONETIC_LENGTH
    return f"[{latin_text if is_abbreviation else compute_phonetic_keys(latin_text).folded}]"


def encode_phrase_keys(text: str) -> str:
    """Return the keys of every run of consecutive words in `text`."""
    # Dots join the parts of one abbreviation, so that "M.B.A." does not contain "BA".
    words = split_words(ABBREVIATION_DOT_PATTERN.sub("", text))
    runs = (words[start:end] for start, end in itertools.combinations(range(len(words) + 1), 2))
    return "".join(sorted(set(map(compute_phrase_key, runs))))
