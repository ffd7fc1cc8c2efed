"""The terms under which a text is indexed, and those that a search looks up."""

from collections.abc import Callable, Iterable, Iterator
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from aangan.text_matching.honorifics import remove_honorifics
from aangan.text_matching.normalization import split_words
from aangan.text_matching.phonetics import compute_phonetic_keys

MAX_QUERY_WORD_COUNT = 6
MAX_WORD_LENGTH = 30

# A document satisfies a group if it has any of the group's terms.
TermGroup = tuple[str, ...]
# A document matches a clause if it satisfies every group, one for each word.
Clause = tuple[TermGroup, ...]
# Returns the tags, such as city keys, for a word. The second argument also accepts a prefix.
TagFinder = Callable[[str, bool], Iterable[str]]


def find_no_tags(_word: str, _is_prefix: bool) -> Iterable[str]:
    return ()


class WordTerms(NamedTuple):
    """Whole-word terms are delimited, so that no term of another kind starts with one."""

    typed: str
    strict: str
    folded: str
    loose: str
    typed_prefix: str
    folded_prefix: str


@lru_cache(maxsize=1024)
def compute_word_terms(word: str) -> WordTerms:
    word = word[:MAX_WORD_LENGTH]
    keys = compute_phonetic_keys(word)
    return WordTerms(
        f"={word}=", f"~{keys.strict}~", f"^{keys.folded}^", f"*{keys.loose}*", word, keys.folded
    )


def list_document_words(texts: Iterable[str]) -> Iterator[tuple[str, bool]]:
    """Yield each word, and each pair of neighbours joined, with whether it is such a pair."""
    for text in texts:
        words = split_words(text)
        yield from ((word, False) for word in words)
        yield from ((first + second, True) for first, second in pairwise(words))


def list_prefixes(word: str) -> list[str]:
    return [word[:length] for length in range(1, len(word) + 1)]


def compute_document_terms(texts: Iterable[str]) -> set[str]:
    document_terms: set[str] = set()
    for word, is_joined_pair in set(list_document_words(texts)):
        terms = compute_word_terms(word)
        document_terms.update((terms.typed, terms.folded), list_prefixes(terms.folded_prefix))
        if not is_joined_pair:
            document_terms.update((terms.strict, terms.loose), list_prefixes(terms.typed_prefix))
    return document_terms


def list_groups_by_level(word: str, find_tags: TagFinder) -> tuple[TermGroup, ...]:
    """Return the terms that satisfy `word` at each level, from the closest match to the loosest."""
    terms = compute_word_terms(word)
    tags = tuple(find_tags(word, False))
    prefix_tags = tuple(find_tags(word, True))
    return (
        (terms.typed,),
        (terms.strict,),
        (terms.folded, *tags),
        (terms.folded, terms.typed_prefix, *tags),
        (terms.folded_prefix, terms.typed_prefix, *prefix_tags),
        (terms.loose, terms.folded_prefix, terms.typed_prefix, *prefix_tags),
    )


def list_spacing_variants(words: list[str]) -> list[list[str]]:
    """Return `words`, and `words` with each pair of neighbours joined."""
    joined_variants = [
        [*words[:index], words[index] + words[index + 1], *words[index + 2 :]]
        for index in range(len(words) - 1)
    ]
    return [remove_honorifics(variant) for variant in (words, *joined_variants)]


def remove_initials_and_suffixes(words: list[str]) -> list[str]:
    """Drop initials (R, RK, आर, के) and an attached ji."""
    stems = (word.removesuffix("ji").removesuffix("जी") for word in remove_honorifics(words))
    return [stem for stem in stems if len(stem) > 2] or words


def build_match_levels(search_text: str, find_tags: TagFinder = find_no_tags) -> list[list[Clause]]:
    """Return the clauses of each level. The last level applies only if no other level matches."""
    words = split_words(search_text)[:MAX_QUERY_WORD_COUNT]
    if not words:
        return []

    def list_clauses_by_level(variant: list[str]) -> list[Clause]:
        return list(zip(*(list_groups_by_level(word, find_tags) for word in variant), strict=True))

    variant_clauses = map(list_clauses_by_level, list_spacing_variants(words))
    levels = [list(clauses) for clauses in zip(*variant_clauses, strict=True)]
    levels[-1].append(list_clauses_by_level(remove_initials_and_suffixes(words))[2])
    # The stored name may have initials for the given names that were typed in full.
    *given_names, surname = remove_honorifics(words)
    initial_groups = [(compute_word_terms(name[0]).typed,) for name in given_names]
    levels[-1].append((*initial_groups, (compute_word_terms(surname).folded,)))
    return levels


def compute_prose_terms(texts: Iterable[str]) -> set[str]:
    """A smaller set than `compute_document_terms`, for texts of many words."""
    prose_terms: set[str] = set()
    for word in {word for text in texts for word in split_words(text)}:
        terms = compute_word_terms(word)
        prose_terms.update((terms.typed, terms.folded), list_prefixes(terms.folded_prefix)[2:])
    return prose_terms
