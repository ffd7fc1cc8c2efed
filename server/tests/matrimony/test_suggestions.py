import json
from pathlib import Path

import pytest

from aangan.matrimony.search import compute_filter_key
from aangan.text_matching.phrases import encode_phrase_keys

LOCALE_DIRECTORY = Path(__file__).parents[3] / "src/i18n/locales"


def read_suggestions(language, field_name):
    strings = json.loads((LOCALE_DIRECTORY / language / "matrimony.json").read_bytes())
    return strings["matrimony"]["suggestions"][field_name].split(", ")


@pytest.mark.parametrize("field_name", ["education", "profession"])
@pytest.mark.parametrize("languages", [("en", "hi"), ("hi", "en")])
def test_each_suggestion_finds_its_translation(field_name, languages):
    suggestions = (read_suggestions(language, field_name) for language in languages)
    missed_pairs = [
        (filter_text, stored_text)
        for filter_text, stored_text in zip(*suggestions, strict=True)
        if compute_filter_key(filter_text) not in encode_phrase_keys(stored_text)
    ]
    assert missed_pairs == []
