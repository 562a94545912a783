from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from plantroom.core.clock import get_current_time
from plantroom.core.models import TenantModel, create_foreign_key


class MediaFile(TenantModel, table=True):
    """An upload. The row is committed only after the stored file is complete."""

    __tablename__ = "media_files"
    __table_args__ = (create_foreign_key("uploader_id", "users"),)

    key: str = Field(primary_key=True)
    uploader_id: UUID
    storage_path: str
    size: int
    sha256: str
    # Differs from `sha256` when metadata was stripped. A replayed upload is compared with it.
    uploaded_sha256: str
    created_at: datetime = Field(default_factory=get_current_time)
    # When the worker first found that no record refers to the file
    unreferenced_since: datetime | None = None
