from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, StringConstraints

from plantroom.core.schemas import RequestModel, ResponseModel, require_unique

_UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"

MediaKey = Annotated[str, StringConstraints(pattern=rf"^{_UUID_PATTERN}\.(jpg|png|pdf)$")]
ImageKey = Annotated[str, StringConstraints(pattern=rf"^{_UUID_PATTERN}\.(jpg|png)$")]
PdfKey = Annotated[str, StringConstraints(pattern=rf"^{_UUID_PATTERN}\.pdf$")]


class MediaRead(ResponseModel):
    remote_key: str


class PhotoInput(RequestModel):
    remote_key: ImageKey
    taken_at: AwareDatetime


def _validate_photo_keys(photos: list[PhotoInput]) -> list[PhotoInput]:
    require_unique((photo.remote_key for photo in photos), name="remoteKey")
    return photos


UNIQUE_PHOTO_KEYS = AfterValidator(_validate_photo_keys)


class PhotoRead(ResponseModel):
    remote_key: str
    taken_at: datetime
