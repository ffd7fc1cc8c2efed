"""Ranked search over a small, fixed collection."""

from collections.abc import Iterable
from typing import Generic, TypeVar

from aangan.text_matching.terms import (
    Clause,
    build_match_levels,
    compute_word_terms,
    list_document_words,
)

ItemType = TypeVar("ItemType")


def encode_terms(texts: Iterable[str]) -> str:
    """Return the terms in one string, each after a space, where a substring test finds prefixes."""
    terms = {term for word, _ in list_document_words(texts) for term in compute_word_terms(word)}
    return "".join(f" {term}" for term in terms)


class MemoryIndex(Generic[ItemType]):
    def __init__(self, documents: Iterable[tuple[ItemType, Iterable[str]]]) -> None:
        """`documents` pairs each item with its texts. Equal matches keep this order."""
        self._entries = [(item, encode_terms(texts)) for item, texts in documents]

    def search_items(self, search_text: str, limit: int) -> list[ItemType]:
        """An empty `search_text` matches every item."""
        if not search_text:
            return [item for item, _ in self._entries[:limit]]
        levels = build_match_levels(search_text)
        ranked_indexes: list[int] = []
        for clauses in levels:
            if len(ranked_indexes) >= limit or (clauses is levels[-1] and ranked_indexes):
                break
            level_indexes = set[int]().union(*map(self._match_clause, clauses))
            ranked_indexes += sorted(level_indexes.difference(ranked_indexes))
        return [self._entries[index][0] for index in ranked_indexes[:limit]]

    def _match_clause(self, clause: Clause) -> Iterable[int]:
        indexes: Iterable[int] = range(len(self._entries))
        for group in clause:
            substrings = {f" {term}" for term in group}
            indexes = {
                index
                for substring in substrings
                for index in indexes
                if substring in self._entries[index][1]
            }
        return indexes
