import re

import pytest
from sqlalchemy import event

# A scan, or a search by status alone, reads every active member.
FULL_READ_PATTERN = re.compile(r"SCAN member|SEARCH members .*\(status=\?\)")


@pytest.mark.parametrize(
    "url",
    [
        "/members?q=a",
        "/members?q=anil+jaipur",
        "/members?q=agarwal&state=IN-RJ&gotra=Bansal",
        "/members?city=Jaipur&state=IN-RJ",
        "/members/nearby?lat=26.9&lng=75.8",
        "/members/nearby/map?lat=26.9&lng=75.8",
    ],
)
def test_request_does_not_scan_members(community, services, viewer, url):
    community.create_member(shareLocation=True, lat=26.9, lng=75.8)
    plan_steps = []

    @event.listens_for(services.database.read_engine, "before_cursor_execute")
    def record_plan(_connection, cursor, statement, parameters, *_):
        plan_steps.extend(
            row[3] for row in cursor.execute(f"EXPLAIN QUERY PLAN {statement}", parameters)
        )

    assert viewer.request("GET", url).is_success
    assert plan_steps
    assert list(filter(FULL_READ_PATTERN.search, plan_steps)) == []
