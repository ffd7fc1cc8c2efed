import re
from types import SimpleNamespace

import pytest

from tests.support.operations import OPERATIONS, send_example
from tests.support.records import add_facility

APPLICANTS = {"no_profile", "pending", "rejected"}
MEMBERS = {"member", "other_representative", "administrator"}
ALL_CALLERS = {"anonymous", "suspended", *APPLICANTS, *MEMBERS}

# The callers that may use each operation on the records of another member.
EXPECTATIONS = [
    (ALL_CALLERS, "GET /health, GET /association, POST /auth/otp, POST /auth/verify"),
    (
        APPLICANTS | MEMBERS,
        """POST /auth/sign-out, POST /auth/sign-out-all, GET|POST|PATCH|DELETE /me, GET /me/export,
        PUT /me/phone, POST /me/prefill, POST /media, GET /gotras, GET /gazetteer/cities,
        GET /gazetteer/states""",
    ),
    (
        MEMBERS,
        """GET /members, GET /members/summary, GET /members/{}, GET /members/{}/family,
        GET /members/nearby, GET /members/nearby/map, GET /media/{}, GET /posts, GET /posts/{},
        GET /posts/upcoming, PUT /posts/{}/rsvp, GET /notifications, GET /notifications/summary,
        PUT /notifications/read-marker, PUT|DELETE /me/push-token, GET|POST /conversations,
        GET /conversations/summary, GET /me/blocks, PUT|DELETE /me/blocks/{}, POST /reports,
        GET /facilities, GET /facilities/map, GET /facilities/{}, GET /facilities/{}/posts,
        GET /facilities/{}/posts/{}, GET /professionals, GET /professionals/{},
        PUT|DELETE /me/professional-profile, GET|POST /matrimony/profiles, GET /matrimony/search,
        GET /matrimony/profiles/{}, GET /matrimony/summary, GET /matrimony/interests,
        GET|PUT|DELETE /me/family""",
    ),
    ({"other_representative", "administrator"}, "POST /facilities, GET /facilities/locations"),
    (
        {"administrator"},
        """POST /posts, PATCH|DELETE /posts/{}, GET /posts/{}/rsvps, PATCH|DELETE /facilities/{},
        POST /facilities/{}/posts, PATCH|DELETE /facilities/{}/posts/{}, GET /admin/summary,
        GET /admin/applicants, POST /admin/applicants/approve-matched, GET /admin/members,
        GET|PATCH|DELETE /admin/members/{}, GET /admin/reports, PATCH /admin/reports/{},
        PATCH /admin/matrimony-profiles/{}, GET /admin/audit-entries, GET /admin/gotras,
        POST /admin/gotras/{}/merge, POST /admin/gotra-spellings/{}/split,
        POST /admin/member-imports, GET /admin/member-imports/template, GET /admin/imported-members,
        GET /admin/imported-members/export, DELETE /admin/imported-members/{}""",
    ),
    (
        set(),
        """GET /conversations/{}, GET /conversations/{}/messages, POST /matrimony/interests,
        PATCH /matrimony/interests/{}, PATCH|DELETE /matrimony/profiles/{},
        POST /me/family/relatives, PATCH|DELETE /me/family/people/{}, POST /family-invitations,
        POST /family-invitations/{}/accept, DELETE /family-invitations/{}""",
    ),
]
ALLOWED_CALLERS = {
    f"{method} {path}": callers
    for callers, operations in EXPECTATIONS
    for methods, path in map(str.split, operations.split(","))
    for method in methods.split("|")
}
REFUSAL_CODES = {
    "unauthenticated",
    "account_suspended",
    "membership_required",
    "forbidden",
    "not_found",
}


@pytest.mark.parametrize("operation_name", OPERATIONS)
def test_operation_allows_exactly_the_declared_callers(community, world, operation_name):
    expected_names = ALLOWED_CALLERS[re.sub(r"{\w+}", "{}", operation_name)]
    # In ascending order of rights, so that a deletion cannot hide a missing check.
    callers = {
        "anonymous": SimpleNamespace(client=community.client, headers={}),
        **{
            status: community.create_member(status=status, role="admin")
            for status in ("suspended", "pending", "rejected")
        },
        "no_profile": community.create_account(),
        "member": community.create_member(),
        "other_representative": community.create_member(role="rep"),
        "administrator": community.create_member(role="admin"),
    }
    add_facility(callers["other_representative"])
    responses = {
        name: send_example(caller, operation_name, world.ids) for name, caller in callers.items()
    }
    allowed_names = {
        name
        for name, response in responses.items()
        if response.is_success or response.json()["code"] not in REFUSAL_CODES
    }
    assert allowed_names == expected_names
