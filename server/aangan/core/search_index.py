"""Prefix search through a table of edge n-grams."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import Column, ForeignKey, Integer, String, Table, bindparam, delete, exists, insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from aangan.core.models import Base
from aangan.core.pagination import AnySelect, Filters, KeysetQuery, PageRequest, RowPage
from aangan.text_matching.normalization import split_words

MAX_QUERY_WORD_COUNT = 6


class SearchIndex:
    """Maps each word prefix to documents, stored in result order so that a page needs no sort."""

    def __init__(self, table_name: str, id_column: InstrumentedAttribute[int]) -> None:
        self.id_column = id_column
        self.table = Table(
            table_name,
            Base.metadata,
            Column("term", String, primary_key=True),
            Column("sort_key", String, primary_key=True),
            Column(
                "document_id",
                Integer,
                ForeignKey(id_column, ondelete="CASCADE"),
                primary_key=True,
                index=True,
            ),
            sqlite_with_rowid=False,
        )

    def replace_document(
        self, session: Session, document_id: int, sort_key: str, texts: Iterable[str]
    ) -> None:
        words = {word for text in texts for word in split_words(text)}
        terms = {word[:length] for word in words for length in range(1, len(word) + 1)}
        session.execute(delete(self.table).where(self.table.c.document_id == document_id))
        session.execute(
            insert(self.table),
            [{"term": term, "sort_key": sort_key, "document_id": document_id} for term in terms],
        )


class SearchQuery:
    """Restricts `statement` to the documents that match every word of the search text."""

    def __init__(self, index: SearchIndex, statement: AnySelect, filters: Filters) -> None:
        terms = index.table
        term_filters = {"term_0": terms.c.term == bindparam("term_0")}
        for word_index in range(1, MAX_QUERY_WORD_COUNT):
            other_terms = terms.alias()
            term_filters[f"term_{word_index}"] = exists().where(
                other_terms.c.term == bindparam(f"term_{word_index}"),
                other_terms.c.document_id == terms.c.document_id,
            )
        self._query = KeysetQuery(
            statement.join(terms, terms.c.document_id == index.id_column),
            [terms.c.sort_key, terms.c.document_id],
            {**filters, **term_filters},
        )

    def fetch_page(
        self, session: Session, page: PageRequest, search_text: str, **parameters: Any
    ) -> RowPage:
        words = sorted(split_words(search_text), key=len, reverse=True)[:MAX_QUERY_WORD_COUNT]
        if not words:
            return RowPage()
        terms = {f"term_{word_index}": word for word_index, word in enumerate(words)}
        return self._query.fetch_page(session, page, **terms, **parameters)
