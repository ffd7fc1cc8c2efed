import unicodedata

from hypothesis import given
from hypothesis.strategies import text

from aangan.text_matching.normalization import normalize_text, split_words


def test_devanagari_words_keep_their_vowel_signs():
    assert split_words("रीमा, राम") == ["रीमा", "राम"]


def test_case_accents_and_zero_width_characters_are_ignored():
    assert normalize_text("  RĀM\u200d  D'Souza ") == "ram dsouza"


@given(text())
def test_unicode_composition_is_ignored(value):
    composed, decomposed = (unicodedata.normalize(form, value) for form in ("NFC", "NFD"))
    assert normalize_text(composed) == normalize_text(decomposed)
