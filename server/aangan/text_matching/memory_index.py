"""Ranked search over a small, fixed collection."""

import sys
from array import array
from bisect import bisect_left
from collections.abc import Iterable
from typing import Generic, TypeVar

from aangan.text_matching.terms import (
    Clause,
    TermGroup,
    build_match_levels,
    compute_word_terms,
    list_document_words,
)

ItemType = TypeVar("ItemType")
LAST_CHARACTER = chr(sys.maxunicode)


class MemoryIndex(Generic[ItemType]):
    """Terms are sorted, so the terms that start with a prefix form one range."""

    def __init__(self, documents: Iterable[tuple[ItemType, Iterable[str]]]) -> None:
        """`documents` pairs each item with its texts. Equal matches keep this order."""
        self._items: list[ItemType] = []
        postings: set[tuple[str, int]] = set()
        for index, (item, texts) in enumerate(documents):
            self._items.append(item)
            for word, _ in list_document_words(texts):
                postings.update((term, index) for term in compute_word_terms(word))
        sorted_postings = sorted(postings)
        self._terms = [term for term, _ in sorted_postings]
        self._item_indexes = array("I", (index for _, index in sorted_postings))

    def search_items(self, search_text: str, limit: int) -> list[ItemType]:
        """An empty `search_text` matches every item."""
        if not search_text:
            return self._items[:limit]
        levels = build_match_levels(search_text)
        ranked_indexes: list[int] = []
        for clauses in levels:
            if len(ranked_indexes) >= limit or (clauses is levels[-1] and ranked_indexes):
                break
            level_indexes = set[int]().union(*map(self._match_clause, clauses))
            ranked_indexes += sorted(level_indexes.difference(ranked_indexes))
        return [self._items[index] for index in ranked_indexes[:limit]]

    def _match_clause(self, clause: Clause) -> set[int]:
        return set.intersection(*map(self._match_group, clause))

    def _match_group(self, group: TermGroup) -> set[int]:
        indexes: set[int] = set()
        for term in group:
            start = bisect_left(self._terms, term)
            end = bisect_left(self._terms, term + LAST_CHARACTER)
            indexes.update(self._item_indexes[start:end])
        return indexes
