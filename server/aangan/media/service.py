"""Attachment of uploads to records."""

from collections.abc import Collection
from typing import Annotated

from pydantic import Field
from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from aangan.core.errors import InvalidFieldsError
from aangan.media.models import Photo, PhotoPurpose

PHOTO_URL_PREFIX = "/media/"
PHOTO_ID = bindparam("photo_id", type_=Photo.id.type)

PhotoUrl = Annotated[str, Field(pattern=f"^{PHOTO_URL_PREFIX}[0-9a-f]{{32}}$")]


def format_photo_url(photo_id: str) -> str:
    return PHOTO_URL_PREFIX + photo_id


def format_optional_photo_url(photo_id: str | None) -> str | None:
    return format_photo_url(photo_id) if photo_id else None


def attach_photo(
    session: Session,
    photo_url: str,
    owner_id: int,
    purpose: PhotoPurpose,
    attached_photo_ids: Collection[str | None] = (),
    field_name: str = "photoUrl",
) -> str:
    """Return the id of `photo_url`, which must be an upload of `owner_id` or already attached."""
    photo_id = photo_url.removeprefix(PHOTO_URL_PREFIX)
    if photo_id in attached_photo_ids:
        return photo_id
    photo = session.get(Photo, photo_id)
    if photo is None or photo.owner_id != owner_id or photo.purpose not in (None, purpose):
        raise InvalidFieldsError(
            {field_name: "photo_unavailable"},
            f"{field_name} is not an upload of this account that is free for purpose {purpose}",
        )
    photo.purpose = purpose
    return photo_id
