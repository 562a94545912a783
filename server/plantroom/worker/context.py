from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from plantroom.mail.mailer import Mailer
from plantroom.media.storage import MediaStorage
from plantroom.settings import Settings


@dataclass(frozen=True)
class WorkerContext:
    """What a periodic task receives. `engine` connects as the owner and sees every company."""

    settings: Settings
    engine: AsyncEngine
    storage: MediaStorage
    mailer: Mailer
