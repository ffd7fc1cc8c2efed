"""Geohash prefixes select candidate positions; the haversine distance filters and orders them."""

import json
from typing import NamedTuple

from sqlalchemy import JSON, and_, func, select
from sqlalchemy.orm import Session

from aangan.core.json_arrays import expand_json_array, is_in_json_array
from aangan.core.pagination import CursorCodec, KeysetQuery, Page, RowPage
from aangan.core.rows import AnyRow, fetch_rows
from aangan.geo.distance import calculate_distance_km
from aangan.geo.geohash import list_covering_prefixes
from aangan.members.models import Member
from aangan.members.visibility import (
    IS_VISIBLE_MEMBER,
    PUBLIC_MEMBER_STATEMENT,
    VIEWER_ID,
    build_public_member,
)
from aangan.nearby.schemas import Circle, NearbyMap, NearbyMember, NearbyRequest

INITIAL_RING_WIDTH_KM = 1.2
RING_GROWTH_FACTOR = 4
# Distance, geohash, sort name and member id.
CURSOR_CODEC = CursorCodec([float, str, str, int])

IS_OTHER_VISIBLE_MEMBER = and_(IS_VISIBLE_MEMBER, Member.id != VIEWER_ID)
PREFIXES = expand_json_array("prefixes")
PREFIX_POSITIONS = (
    select(Member.geohash, Member.lat, Member.lng, func.count())
    # "~" sorts after every geohash character.
    .where(Member.geohash.between(PREFIXES.c.value, PREFIXES.c.value.concat("~")))
    .where(IS_OTHER_VISIBLE_MEMBER)
    .group_by(Member.geohash)
    .correlate(PREFIXES)
    .subquery()
)
# One array of positions for each prefix. Grouping within a prefix follows the index, whereas one
# GROUP BY over all prefixes would sort every member.
POSITION_STATEMENT = select(
    select(func.json_group_array(func.json_array(*PREFIX_POSITIONS.c), type_=JSON)).label(
        "positions"
    )
).select_from(PREFIXES)
RANKED_GEOHASHES = expand_json_array("geohashes")
POSITION_RANK = (
    select(RANKED_GEOHASHES.c.key)
    .where(RANKED_GEOHASHES.c.value == Member.geohash)
    .scalar_subquery()
)
MEMBER_QUERY = KeysetQuery(
    PUBLIC_MEMBER_STATEMENT.add_columns(
        Member.geohash, Member.lat, Member.lng, Member.sort_name
    ).where(IS_OTHER_VISIBLE_MEMBER, is_in_json_array(Member.geohash, "geohashes")),
    [POSITION_RANK, Member.sort_name, Member.id],
)


class Position(NamedTuple):
    distance_km: float
    geohash: str
    lat: float
    lng: float
    member_count: int


def list_positions(
    session: Session, viewer_id: int, center: Circle, radius_km: float, geohash: str = ""
) -> list[Position]:
    """Return the occupied positions within `radius_km`, nearest first."""
    prefixes = [geohash] if geohash else list_covering_prefixes(center.lat, center.lng, radius_km)
    rows = fetch_rows(
        session, POSITION_STATEMENT, viewer_id=viewer_id, prefixes=json.dumps(prefixes)
    )
    positions = (
        Position(calculate_distance_km(center.lat, center.lng, lat, lng), cell, lat, lng, count)
        for row in rows
        for cell, lat, lng, count in row.positions
    )
    return sorted(position for position in positions if position.distance_km <= radius_km)


def list_page_geohashes(
    session: Session, viewer_id: int, request: NearbyRequest, start_key: tuple[float, str]
) -> list[str]:
    """Return the nearest positions after `start_key` that hold more than one page of members.

    The searched ring widens only until the page is full, so a dense city is never read whole.
    """
    ring_width_km = request.radius if request.geohash else INITIAL_RING_WIDTH_KM
    while True:
        radius_km = min(max(start_key[0], 0) + ring_width_km, request.radius)
        geohashes = []
        member_count = 0
        for position in list_positions(session, viewer_id, request, radius_km, request.geohash):
            if (position.distance_km, position.geohash) > start_key:
                geohashes.append(position.geohash)
                member_count += position.member_count
            if member_count > request.limit:
                return geohashes
        if radius_km == request.radius:
            return geohashes
        ring_width_km *= RING_GROWTH_FACTOR


def list_nearby_members(
    session: Session, viewer_id: int, request: NearbyRequest
) -> Page[NearbyMember]:
    def get_distance_km(row: AnyRow) -> float:
        return calculate_distance_km(request.lat, request.lng, row.lat, row.lng)

    def build_member(row: AnyRow) -> NearbyMember:
        distance_km = round(get_distance_km(row))
        return {
            **build_public_member(row),
            "distance_km": distance_km,
            "lat": row.lat,
            "lng": row.lng,
        }

    distance_km, geohash, sort_name, member_id = (
        CURSOR_CODEC.decode_cursor(request.cursor) if request.cursor else (0.0, "", "", 0)
    )
    # The cursor's own position has rank 0, since it can have members left.
    geohashes = [geohash, *list_page_geohashes(session, viewer_id, request, (distance_km, geohash))]
    parameters = {"viewer_id": viewer_id, "geohashes": json.dumps(geohashes)}
    rows = MEMBER_QUERY.fetch_rows(
        session, (0, sort_name, member_id), request.limit + 1, parameters
    )
    next_cursor = None
    if len(rows) > request.limit:
        last_row = rows[-2]
        next_cursor = CURSOR_CODEC.encode_cursor(
            (get_distance_km(last_row), last_row.geohash, last_row.sort_name, last_row.id)
        )
    return RowPage(rows[: request.limit], next_cursor).map_rows(build_member)


def get_nearby_map(session: Session, viewer_id: int, circle: Circle) -> NearbyMap:
    positions = list_positions(session, viewer_id, circle, circle.radius)
    return NearbyMap(
        member_count=sum(position.member_count for position in positions),
        positions=[position._asdict() for position in positions],
    )
