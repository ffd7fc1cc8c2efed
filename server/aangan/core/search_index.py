"""Tables of search terms."""

import json

from sqlalchemy import Column, ForeignKey, Integer, String, Table, delete, insert, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from aangan.core.json_arrays import is_in_json_array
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
        self, session: Session, document_id: int, sort_key: str, terms: set[str]
    ) -> None:
        """Unchanged terms are kept, since each row that is written dirties a different page."""
        columns = self.table.c
        is_in_document = columns.document_id == document_id
        stored_terms = session.scalars(
            select(columns.term).where(is_in_document, columns.sort_key == sort_key)
        )
        kept_terms = terms.intersection(stored_terms)
        session.execute(
            delete(self.table).where(is_in_document, ~is_in_json_array(columns.term, "kept_terms")),
            {"kept_terms": json.dumps(list(kept_terms))},
        )
        rows = [
            {"term": term, "sort_key": sort_key, "document_id": document_id}
            for term in terms - kept_terms
        ]
        if rows:
            session.execute(insert(self.table), rows)
