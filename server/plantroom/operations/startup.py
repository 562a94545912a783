from io import BytesIO
from uuid import uuid4

from plantroom.media.storage import MediaStorage
from plantroom.migrations.runner import is_database_migrated
from plantroom.settings import Settings


def check_resources(settings: Settings) -> None:
    """Exit with one line unless the database and the media storage are usable."""
    if not is_database_migrated(settings.database_url):
        raise SystemExit(
            "DATABASE_URL: the schema is not at this version; run `python -m plantroom migrate`"
        )
    storage = MediaStorage(settings.media_url)
    probe_path = f"write-check-{uuid4()}"
    try:
        storage.write_file(probe_path, BytesIO(b"check"))
        storage.delete_file(probe_path)
    except OSError as error:
        raise SystemExit(f"MEDIA_URL: cannot write to {settings.media_url}: {error}") from error
