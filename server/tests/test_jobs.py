from datetime import timedelta

import pytest
import time_machine

from aangan.jobs import run_nightly_maintenance


@pytest.mark.parametrize(("day_count", "expected_count"), [(13, 2), (15, 1)])
def test_nightly_backup_is_kept_for_14_days(services, day_count, expected_count):
    run_nightly_maintenance(services)
    with time_machine.travel(timedelta(days=day_count)):
        run_nightly_maintenance(services)
    assert len(list(services.settings.backup_directory.iterdir())) == expected_count
