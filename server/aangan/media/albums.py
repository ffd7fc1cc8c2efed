"""Ordered photos of a record."""

from collections.abc import Sequence

from sqlalchemy import (
    JSON,
    Column,
    ForeignKey,
    Integer,
    String,
    Table,
    and_,
    delete,
    func,
    insert,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

from aangan.core.models import Base
from aangan.core.rows import AnyRow
from aangan.media.models import Photo, PhotoPurpose
from aangan.media.service import PHOTO_ID, attach_photo, format_photo_url


class PhotoAlbums:
    def __init__(
        self, table_name: str, id_column: InstrumentedAttribute[int], purpose: PhotoPurpose
    ) -> None:
        self._purpose = purpose
        self._table = Table(
            table_name,
            Base.metadata,
            Column(
                "record_id", Integer, ForeignKey(id_column, ondelete="CASCADE"), primary_key=True
            ),
            Column("position", Integer, primary_key=True),
            Column("photo_id", String, ForeignKey(Photo.id), nullable=False, index=True),
        )
        columns = self._table.c
        # A column for statements on the record's table, read by `get_album_photo_ids`.
        self.album_column = (
            select(func.json_group_object(columns.photo_id, columns.position, type_=JSON))
            .where(columns.record_id == id_column)
            .label("album")
        )
        self.contains_photo = and_(columns.record_id == id_column, columns.photo_id == PHOTO_ID)

    def replace_photos(
        self, session: Session, record_id: int, photo_urls: Sequence[str], owner_id: int
    ) -> None:
        is_in_album = self._table.c.record_id == record_id
        attached_ids = session.scalars(select(self._table.c.photo_id).where(is_in_album)).all()
        session.execute(delete(self._table).where(is_in_album))
        for position, photo_url in enumerate(dict.fromkeys(photo_urls)):
            photo_id = attach_photo(
                session, photo_url, owner_id, self._purpose, attached_ids, "photoUrls"
            )
            session.execute(
                insert(self._table).values(
                    record_id=record_id, position=position, photo_id=photo_id
                )
            )


def get_album_photo_ids(row: AnyRow) -> list[str]:
    return sorted(row.album, key=row.album.get)


def get_album_photo_urls(row: AnyRow) -> list[str]:
    return list(map(format_photo_url, get_album_photo_ids(row)))
