from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from plantroom.acts.schemas import ActStatus, ConflictReason
from plantroom.core.clock import get_current_time
from plantroom.core.models import Record, create_enum_type, create_foreign_key, create_index


class Act(Record, table=True):
    __tablename__ = "acts"
    __table_args__ = (
        create_foreign_key("visit_id", "visits"),
        create_foreign_key("job_id", "jobs"),
        create_foreign_key("building_id", "buildings"),
        create_foreign_key("technician_id", "users"),
        create_foreign_key("approver_id", "users"),
        create_foreign_key("pdf_remote_key", "media_files", "key"),
        create_index("visit_id", unique=True),
        create_index("job_id", "received_at", "id"),
        create_index("pdf_remote_key"),
        create_index("closed_at", "id"),
        create_index("status", "closed_at", "id"),
        create_index("building_id", "closed_at", "id"),
    )

    visit_id: UUID
    number: str
    signer_name: str
    pdf_remote_key: str
    work_summary: str
    client_remarks: str
    received_at: datetime = Field(default_factory=get_current_time)

    # Copied from the visit, which never changes, so that lists read this table alone
    job_id: UUID
    building_id: UUID
    technician_id: UUID
    started_at: datetime
    closed_at: datetime
    fault_count: int
    warning_count: int
    material_count: int
    photo_count: int

    status: ActStatus = Field(default=ActStatus.SUBMITTED, sa_type=create_enum_type(ActStatus))
    conflict_reason: ConflictReason | None = Field(
        default=None, sa_type=create_enum_type(ConflictReason)
    )
    reject_reason: str | None = None
    approver_id: UUID | None = None
    decided_at: datetime | None = None

    @property
    def checked_at(self) -> datetime:
        """Orders visits. A phone whose clock runs ahead must not hide later ones."""
        return min(self.closed_at, self.received_at)
