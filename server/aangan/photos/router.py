from collections.abc import Callable
from datetime import timedelta

from fastapi import UploadFile
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from aangan.chat import messages as chat_messages
from aangan.core.concurrency import SLOW_REQUEST_LIMIT
from aangan.core.errors import NotFoundError
from aangan.core.rate_limits import RateLimit
from aangan.core.records import has_record
from aangan.core.routing import create_router
from aangan.core.schemas import ApiModel
from aangan.core.services import AppServices
from aangan.facilities import service as facility_service
from aangan.matrimony import visibility as matrimony_visibility
from aangan.media.images import PhotoSize, encode_photo_sizes
from aangan.media.models import Photo, PhotoPurpose
from aangan.media.service import format_photo_url
from aangan.media.storage import get_photo_path, write_photo_files
from aangan.members import visibility as member_visibility
from aangan.members.access import SignedInAccount, Viewer
from aangan.news import service as news_service
from aangan.reports.models import ReportPhoto

MEMBER_UPLOAD_LIMIT = RateLimit("uploads per member per hour", 120, timedelta(hours=1))
APPLICANT_UPLOAD_LIMIT = RateLimit("uploads per applicant per hour", 20, timedelta(hours=1))
ACCESS_RULES: dict[PhotoPurpose, Callable[[Session, Viewer, str], bool]] = {
    PhotoPurpose.PROFILE: member_visibility.can_view_photo,
    PhotoPurpose.POST: news_service.can_view_photo,
    PhotoPurpose.MATRIMONY: matrimony_visibility.can_view_photo,
    PhotoPurpose.FACILITY: facility_service.can_view_photo,
    PhotoPurpose.MESSAGE: chat_messages.can_view_photo,
}

router = create_router("photos", prefix="/media")


class UploadedPhoto(ApiModel):
    url: str


def can_view_photo(session: Session, viewer: Viewer, photo: Photo) -> bool:
    if photo.owner_id == viewer.id:
        return True
    if photo.purpose is None or not viewer.is_active:
        return False
    if viewer.is_administrator and has_record(session, ReportPhoto.photo_id == photo.id):
        return True
    return ACCESS_RULES[photo.purpose](session, viewer, photo.id)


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


@router.get("/{photo_id}", response_class=FileResponse)
async def download_photo(
    photo_id: str, viewer: SignedInAccount, services: AppServices, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    with services.database.begin_read() as session:
        photo = session.get(Photo, photo_id)
        if photo is None or not can_view_photo(session, viewer, photo):
            raise NotFoundError("photo not found")
        path = get_photo_path(services.settings.media_directory, photo.id, size)
    return FileResponse(path)
