from typing import Annotated
from uuid import UUID

from pydantic import Field

from plantroom import limits
from plantroom.core.schemas import LongText, RequestModel
from plantroom.jobs.schemas import Title
from plantroom.media.schemas import UNIQUE_PHOTO_KEYS, PhotoInput


class ClientRequestCreate(RequestModel):
    building_id: UUID
    title: Title
    description: LongText = ""
    photos: Annotated[list[PhotoInput], UNIQUE_PHOTO_KEYS] = Field(
        default=[], max_length=limits.MAX_CLIENT_REQUEST_PHOTOS
    )
