"""The terms under which a text is indexed, and those that a search looks up."""

from collections.abc import Callable, Collection, Iterable, Iterator
from functools import cache, lru_cache
from itertools import pairwise
from typing import NamedTuple

from aangan.text_matching.honorifics import remove_honorifics
from aangan.text_matching.normalization import split_words
from aangan.text_matching.pairs import compute_document_pairs, compute_search_pairs
from aangan.text_matching.phonetics import compute_phonetic_keys

MAX_QUERY_WORD_COUNT = 6
# One group for each word, and one of pair terms.
MAX_GROUP_COUNT = MAX_QUERY_WORD_COUNT + 1
MAX_WORD_LENGTH = 30
LEVEL_COUNT = 6
FOLDED_LEVEL = 2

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


class WordMatch(NamedTuple):
    word: str
    terms: TermGroup
    tags: TermGroup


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


def compute_pair_terms(texts: Iterable[str], tags: Collection[str]) -> set[str]:
    words = (word[:MAX_WORD_LENGTH] for word, _ in list_document_words(texts))
    return compute_document_pairs(words, tags)


def list_matches_by_level(word: str, find_tags: TagFinder) -> list[WordMatch]:
    """Return what satisfies `word` at each level, from the closest match to the loosest."""
    terms = compute_word_terms(word)
    tags = tuple(find_tags(word, False))
    prefix_tags = tuple(find_tags(word, True))
    return [
        WordMatch(word, (terms.typed,), ()),
        WordMatch(word, (terms.strict,), ()),
        WordMatch(word, (terms.folded,), tags),
        WordMatch(word, (terms.folded, terms.typed_prefix), tags),
        WordMatch(word, (terms.folded_prefix, terms.typed_prefix), prefix_tags),
        WordMatch(word, (terms.loose, terms.folded_prefix, terms.typed_prefix), prefix_tags),
    ]


def build_clause(matches: Collection[WordMatch], has_pair_terms: bool) -> Clause:
    groups = tuple(match.terms + match.tags for match in matches)
    if not has_pair_terms or len(matches) == 1:
        return groups
    pair_terms = compute_search_pairs([(match.word, match.tags) for match in matches])
    # Among equally frequent groups, the first one drives the scan.
    return (tuple(pair_terms), *groups) if pair_terms else groups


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


def build_match_levels(
    search_text: str, find_tags: TagFinder = find_no_tags, has_pair_terms: bool = False
) -> list[list[Clause]]:
    """Return the clauses of each level. The last level applies only if no other level matches."""
    words = split_words(search_text)[:MAX_QUERY_WORD_COUNT]
    if not words:
        return []

    @cache
    def get_matches(word: str) -> list[WordMatch]:
        return list_matches_by_level(word, find_tags)

    def build_level_clause(variant: list[str], level: int) -> Clause:
        return build_clause([get_matches(word)[level] for word in variant], has_pair_terms)

    variants = list_spacing_variants(words)
    levels = [
        [build_level_clause(variant, level) for variant in variants] for level in range(LEVEL_COUNT)
    ]
    levels[-1].append(build_level_clause(remove_initials_and_suffixes(words), FOLDED_LEVEL))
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
