from string import ascii_lowercase

from hypothesis import assume, given
from hypothesis.strategies import characters, integers, text

from aangan.text_matching.normalization import split_words
from aangan.text_matching.terms import (
    build_match_levels,
    compute_document_terms,
    compute_pair_terms,
)

NAME_CHARACTERS = characters(codec="ascii") | characters(min_codepoint=0x900, max_codepoint=0x97F)
WORDS = text(ascii_lowercase, min_size=1, max_size=10) | text(
    "कखगचजञतनमयरवशसहािीुेों्", min_size=1, max_size=10
)


@given(text(NAME_CHARACTERS, min_size=3))
def test_any_name_matches_itself_at_every_level(name):
    assume(split_words(name))
    terms = compute_document_terms([name])
    for clauses in build_match_levels(name):
        assert all(terms.intersection(group) for group in clauses[0])


@given(WORDS, WORDS, integers(1, 10), integers(1, 10))
def test_pair_terms_exclude_no_search_by_prefixes(first, second, first_length, second_length):
    texts = [f"{first} {second}"]
    terms = compute_document_terms(texts) | compute_pair_terms(texts, tags=[])
    search_text = f"{second[:second_length]} {first[:first_length]}"
    prefix_clause = build_match_levels(search_text, has_pair_terms=True)[-2][0]
    assert all(terms.intersection(group) for group in prefix_clause)
