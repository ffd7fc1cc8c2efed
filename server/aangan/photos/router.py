from datetime import timedelta

from fastapi import Response, UploadFile

from aangan.core.concurrency import SLOW_REQUEST_LIMIT
from aangan.core.errors import NotFoundError
from aangan.core.rate_limits import RateLimit
from aangan.core.routing import create_router
from aangan.core.schemas import ApiModel
from aangan.core.services import AppServices
from aangan.media.images import PhotoSize, encode_photo_sizes
from aangan.media.models import Photo
from aangan.media.service import format_photo_url
from aangan.media.storage import get_photo_path, write_photo_files
from aangan.members.access import SignedInAccount
from aangan.photos.access import can_view_photo

MEMBER_UPLOAD_LIMIT = RateLimit("uploads per member per hour", 120, timedelta(hours=1))
APPLICANT_UPLOAD_LIMIT = RateLimit("uploads per applicant per hour", 20, timedelta(hours=1))

router = create_router("photos", prefix="/media")


class JpegResponse(Response):
    media_type = "image/jpeg"


class UploadedPhoto(ApiModel):
    url: str


@router.post("", status_code=201, dependencies=[SLOW_REQUEST_LIMIT])
def upload_photo(file: UploadFile, viewer: SignedInAccount, services: AppServices) -> UploadedPhoto:
    limit = MEMBER_UPLOAD_LIMIT if viewer.is_active else APPLICANT_UPLOAD_LIMIT
    services.rate_limiter.consume_quota(limit, viewer.id)
    encoded_sizes = encode_photo_sizes(file.file, file.size or 0)
    with (
        write_photo_files(services.settings.media_directory, encoded_sizes) as photo_id,
        services.database.begin_write() as session,
    ):
        session.add(Photo(id=photo_id, owner_id=viewer.id))
    return UploadedPhoto(url=format_photo_url(photo_id))


@router.get("/{photo_id}", response_class=JpegResponse)
async def download_photo(
    photo_id: str, viewer: SignedInAccount, services: AppServices, size: PhotoSize = PhotoSize.FULL
) -> JpegResponse:
    with services.database.begin_read() as session:
        if not can_view_photo(session, viewer, photo_id):
            raise NotFoundError("photo not found")
    # A stored photo is small, and streaming it would take four thread pool round trips.
    return JpegResponse(
        get_photo_path(services.settings.media_directory, photo_id, size).read_bytes()
    )
