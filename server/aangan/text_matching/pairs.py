"""Terms for two words of one document, which narrow a search for two common words.

A pair term joins the first three consonants of one word and the first two of the other. Every match
level preserves these consonants, so a document that matches both words also has their pair term.
A tag can stand in for either word.
"""

from collections.abc import Collection, Iterable
from functools import lru_cache
from itertools import product

from aangan.text_matching.phonetics import compute_phonetic_keys

LONG_KEY_LENGTH = 3
SHORT_KEY_LENGTH = 2


def get_consonants(word: str) -> str:
    return compute_phonetic_keys(word).consonants


def join_keys(long_keys: Collection[str], short_keys: Collection[str]) -> set[str]:
    """Two keys of the same word form no pair."""
    return {
        f"{long_key}+{short_key}"
        for long_key, short_key in product(long_keys, short_keys)
        if not long_key.startswith(short_key)
    }


@lru_cache(maxsize=1024)
def list_prefix_consonants(word: str) -> set[str]:
    """A prefix can sound unlike the whole word: "sac" has a k, and "sachin" has none."""
    return {get_consonants(word[:length]) for length in range(1, len(word) + 1)}


def compute_document_pairs(words: Iterable[str], tags: Collection[str]) -> set[str]:
    consonant_keys = set[str]().union(*map(list_prefix_consonants, words))
    long_keys, short_keys = (
        {*tags, *(key[:length] for key in consonant_keys if len(key) >= length)}
        for length in (LONG_KEY_LENGTH, SHORT_KEY_LENGTH)
    )
    return join_keys(long_keys, short_keys)


def compute_search_pairs(tagged_words: Iterable[tuple[str, Collection[str]]]) -> set[str]:
    """Return the pair terms for two or more search words. A matching document has one of them.

    The result is empty if the words are too short or too similar to form a pair.
    """
    *_, (short_key, short_tags), (long_key, long_tags) = sorted(
        ((get_consonants(word), tags) for word, tags in tagged_words), key=lambda item: len(item[0])
    )
    if len(long_key) < LONG_KEY_LENGTH or len(short_key) < SHORT_KEY_LENGTH:
        return set()
    long_keys = {long_key[:LONG_KEY_LENGTH], *long_tags}
    short_keys = {short_key[:SHORT_KEY_LENGTH], *short_tags}
    terms = join_keys(long_keys, short_keys)
    return terms if len(terms) == len(long_keys) * len(short_keys) else set()
