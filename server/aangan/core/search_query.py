"""Ranked, paged search in a `SearchIndex`."""

import json
from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple, TypeVar

from sqlalchemy import Select, Table, bindparam, exists, func, select
from sqlalchemy.orm import Session

from aangan.core.json_arrays import expand_json_array, is_in_json_array
from aangan.core.pagination import CursorCodec, Filters, KeysetQuery, RowPage, SearchRequest
from aangan.core.phone_numbers import parse_mobile_phone
from aangan.core.rows import AnyColumn, AnyRow, AnySelect, fetch_rows
from aangan.core.search_index import SearchIndex
from aangan.text_matching.terms import (
    MAX_GROUP_COUNT,
    Clause,
    TagFinder,
    TermGroup,
    build_match_levels,
    find_no_tags,
)

# Counting further would cost more than the better choice of a driving word saves.
MAX_COUNTED_FREQUENCY = 1000
# Match level, sort key and document id.
CURSOR_CODEC = CursorCodec([int, str, int])


class IndexScan(NamedTuple):
    """Reads the documents of `driving_term` that also satisfy `other_groups`."""

    driving_term: str
    other_groups: tuple[TermGroup, ...]

    def get_parameters(self) -> dict[str, str]:
        groups = {
            f"group_{index}": json.dumps(group) for index, group in enumerate(self.other_groups)
        }
        return {"driving_term": self.driving_term, **groups}


def build_frequency_statement(terms: Table) -> Select[str, int]:
    queried_terms = expand_json_array("terms")
    counted_rows = (
        select(terms.c.document_id)
        .where(terms.c.term == queried_terms.c.value)
        .correlate(queried_terms)
        .limit(bindparam("max_frequency"))
        .subquery()
    )
    return select(
        queried_terms.c.value, select(func.count()).select_from(counted_rows).scalar_subquery()
    )


def build_scan_filters(terms: Table) -> Filters:
    filters = {
        "driving_term": terms.c.term == bindparam("driving_term"),
        "excluded_ids": ~is_in_json_array(terms.c.document_id, "excluded_ids"),
    }
    for index in range(MAX_GROUP_COUNT - 1):
        other_terms = terms.alias()
        filters[f"group_{index}"] = exists().where(
            is_in_json_array(other_terms.c.term, f"group_{index}"),
            other_terms.c.sort_key == terms.c.sort_key,
            # With an equality, SQLite would probe the index on document_id, at random positions.
            other_terms.c.document_id.between(terms.c.document_id, terms.c.document_id),
        )
    return filters


def plan_scans(clauses: Sequence[Clause], frequencies: Mapping[str, int]) -> set[IndexScan]:
    """Drive each clause by its rarest word. A word that no document has leaves no scan."""
    scans: set[IndexScan] = set()
    for clause in clauses:
        groups = [tuple(sorted({term for term in group if frequencies[term]})) for group in clause]
        groups.sort(key=lambda group: sum(frequencies[term] for term in group))
        scans.update(IndexScan(term, tuple(groups[1:])) for term in groups[0])
    return scans


class SearchQuery:
    """Pages through the rows of `statement` that match a search, by match level and then by name.

    `sort_column` holds the documents' sort key; it orders the list when there is no search text.
    """

    def __init__(
        self,
        index: SearchIndex,
        statement: AnySelect,
        sort_column: AnyColumn,
        filters: Filters | None = None,
        find_tags: TagFinder = find_no_tags,
    ) -> None:
        terms = index.table
        sort_columns = [terms.c.sort_key, terms.c.document_id]
        scan_filters = {**(filters or {}), **build_scan_filters(terms)}
        scan_statement = statement.join(terms, terms.c.document_id == index.id_column)
        self._list_query = KeysetQuery(statement, [sort_column, index.id_column], filters)
        self._row_query = KeysetQuery(scan_statement, sort_columns, scan_filters)
        self._id_query = KeysetQuery(
            scan_statement.with_only_columns(index.id_column), sort_columns, scan_filters
        )
        self._frequency_statement = build_frequency_statement(terms)
        self._find_tags = find_tags
        self._has_pair_terms = index.has_pair_terms

    def fetch_page(self, session: Session, request: SearchRequest, **parameters: Any) -> RowPage:
        if not request.q:
            return self._list_query.fetch_page(session, request, **parameters)
        cursor_level, *cursor_values = (
            CURSOR_CODEC.decode_cursor(request.cursor) if request.cursor else (0,)
        )
        scans_by_level = self._plan_levels(session, request.q)
        # A document belongs to its closest level, so later levels exclude these.
        matched_ids = self._fetch_ids(session, scans_by_level[:cursor_level], parameters)
        rows_by_position: dict[tuple[Any, ...], AnyRow] = {}
        for level in range(cursor_level, len(scans_by_level)):
            missing_count = request.limit + 1 - len(rows_by_position)
            if missing_count <= 0:
                break
            if cursor_values and level == cursor_level + 1:
                matched_ids |= self._fetch_ids(session, [scans_by_level[cursor_level]], parameters)
            if level == len(scans_by_level) - 1 and matched_ids:
                break
            parameters["excluded_ids"] = json.dumps(list(matched_ids))
            start_values = cursor_values if level == cursor_level else ()
            for scan in scans_by_level[level]:
                scan_parameters = parameters | scan.get_parameters()
                for row in self._row_query.fetch_rows(
                    session, start_values, missing_count, scan_parameters
                ):
                    sort_key, document_id = self._row_query.get_sort_values(row)
                    rows_by_position[level, sort_key, document_id] = row
                    matched_ids.add(document_id)

        positions = sorted(rows_by_position)[: request.limit]
        has_next_page = len(rows_by_position) > request.limit
        return RowPage(
            [rows_by_position[position] for position in positions],
            CURSOR_CODEC.encode_cursor(positions[-1]) if has_next_page else None,
        )

    def _fetch_ids(
        self, session: Session, scans_by_level: list[set[IndexScan]], parameters: dict[str, Any]
    ) -> set[int]:
        return {
            row[0]
            for scans in scans_by_level
            for scan in scans
            for row in self._id_query.fetch_rows(
                session, (), -1, parameters | scan.get_parameters()
            )
        }

    def _plan_levels(self, session: Session, search_text: str) -> list[set[IndexScan]]:
        levels = build_match_levels(search_text, self._find_tags, self._has_pair_terms)
        clauses = [clause for level in levels for clause in level]
        terms = {term for clause in clauses for group in clause for term in group}
        has_several_words = any(len(clause) > 1 for clause in clauses)
        frequencies = dict(
            fetch_rows(
                session,
                self._frequency_statement,
                terms=json.dumps(list(terms)),
                max_frequency=MAX_COUNTED_FREQUENCY if has_several_words else 1,
            )
        )
        scans_by_level: list[set[IndexScan]] = []
        for level in levels:
            scans_by_level.append(plan_scans(level, frequencies).difference(*scans_by_level))
        return scans_by_level


RequestType = TypeVar("RequestType", bound=SearchRequest)


def separate_phone(request: RequestType) -> tuple[RequestType, str | None]:
    """If the search text is a mobile number, return it apart from a request without text."""
    try:
        return request.model_copy(update={"q": ""}), parse_mobile_phone(request.q)
    except ValueError:
        return request, None
