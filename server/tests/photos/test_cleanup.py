import os
from datetime import timedelta

import pytest

from aangan.jobs import delete_expired_data
from aangan.media.cleanup import delete_orphaned_files
from aangan.media.images import PhotoSize
from aangan.media.storage import write_photo_files


def count_photo_files(services):
    return len(list(services.settings.media_directory.glob("*/*")))


@pytest.mark.parametrize(("hour_count", "expected_status"), [(23, 200), (25, 404)])
def test_unattached_upload_is_kept_for_a_day(clock, services, viewer, hour_count, expected_status):
    photo_url = viewer.upload_photo()
    clock.shift(timedelta(hours=hour_count))
    delete_expired_data(services)
    assert viewer.get(photo_url).status_code == expected_status


def test_replaced_photo_is_deleted(services, viewer):
    for _ in range(2):
        viewer.patch("/me", photoUrl=viewer.upload_photo())
    delete_expired_data(services)
    assert count_photo_files(services) == len(PhotoSize)


def test_old_file_without_a_row_is_deleted(services, viewer):
    viewer.upload_photo()
    with write_photo_files(services.settings.media_directory, {PhotoSize.FULL: b"orphan"}):
        for path in services.settings.media_directory.glob("*/*"):
            os.utime(path, (0, 0))
    delete_orphaned_files(services)
    assert count_photo_files(services) == len(PhotoSize)
