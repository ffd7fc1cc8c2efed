from hypothesis import assume, given
from hypothesis.strategies import characters, text

from aangan.text_matching.normalization import split_words
from aangan.text_matching.terms import build_match_levels, compute_document_terms

NAME_CHARACTERS = characters(codec="ascii") | characters(min_codepoint=0x900, max_codepoint=0x97F)


@given(text(NAME_CHARACTERS, min_size=3))
def test_any_name_matches_itself_at_every_level(name):
    assume(split_words(name))
    terms = compute_document_terms([name])
    for clauses in build_match_levels(name):
        assert all(terms.intersection(group) for group in clauses[0])
