"""Tables of search terms."""

from collections.abc import Iterable

from sqlalchemy import Column, ForeignKey, Integer, String, Table, delete, insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from aangan.core.models import Base


class SearchIndex:
    """Maps each term to its documents, stored in result order so that a page needs no sort.

    Word prefixes are terms too. FTS5 would sort every match of a common prefix for each page.
    """

    def __init__(
        self, table_name: str, id_column: InstrumentedAttribute[int], has_pair_terms: bool = False
    ) -> None:
        """`has_pair_terms` declares that every document includes its `compute_pair_terms`."""
        self.id_column = id_column
        self.has_pair_terms = has_pair_terms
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
        self, session: Session, document_id: int, sort_key: str, terms: Iterable[str]
    ) -> None:
        session.execute(delete(self.table).where(self.table.c.document_id == document_id))
        rows = [{"term": term, "sort_key": sort_key, "document_id": document_id} for term in terms]
        if rows:
            session.execute(insert(self.table), rows)
