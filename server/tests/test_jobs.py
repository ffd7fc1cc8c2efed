from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from aangan.auth.models import Account
from aangan.jobs import delete_expired_data, run_nightly_maintenance


@pytest.mark.parametrize(("day_count", "expected_count"), [(13, 2), (15, 1)])
def test_nightly_backup_is_kept_for_14_days(services, day_count, expected_count):
    run_nightly_maintenance(services)
    with time_machine.travel(timedelta(days=day_count)):
        run_nightly_maintenance(services)
    assert len(list(services.settings.backup_directory.iterdir())) == expected_count


def test_only_a_signed_out_account_without_a_profile_is_deleted(community, services, viewer):
    signed_in_account = community.create_account()
    for caller in (viewer, community.create_account()):
        caller.post("/auth/sign-out")
    delete_expired_data(services)
    with services.database.begin_read() as session:
        assert set(session.scalars(select(Account.phone))) == {
            viewer.phone,
            signed_in_account.phone,
        }
