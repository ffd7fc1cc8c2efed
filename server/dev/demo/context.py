from dataclasses import dataclass, field
from datetime import datetime, timedelta
from io import BytesIO
from pathlib import Path
from random import Random

from PIL.Image import Image
from sqlalchemy.orm import Session

from aangan.core.dates import INDIA_TIME_ZONE
from aangan.media.images import encode_photo_sizes
from aangan.media.models import Photo
from aangan.media.service import format_photo_url
from aangan.media.storage import write_photo_files
from aangan.members.models import Member
from dev.demo.logins import Login


@dataclass
class DemoContext:
    session: Session
    media_directory: Path
    random: Random
    login_members: dict[Login, Member] = field(default_factory=dict)
    # Active members without a test login.
    members: list[Member] = field(default_factory=list)

    def upload_photo(self, owner_id: int, image: Image) -> str:
        source_file = BytesIO()
        image.save(source_file, "JPEG", quality=95)
        encoded_sizes = encode_photo_sizes(source_file, source_file.tell())
        with write_photo_files(self.media_directory, encoded_sizes) as photo_id:
            self.session.add(Photo(id=photo_id, owner_id=owner_id))
            self.session.flush()
        return format_photo_url(photo_id)


def get_future_time(day_offset: int, hour: int) -> datetime:
    """Return `hour` o'clock in India, `day_offset` days from today."""
    day = datetime.now(INDIA_TIME_ZONE) + timedelta(days=day_offset)
    return day.replace(hour=hour, minute=0, second=0, microsecond=0)
