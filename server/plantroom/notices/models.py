from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Index

from plantroom.core.clock import get_current_time
from plantroom.core.models import Record, Synced, create_enum_type, create_foreign_key, create_index
from plantroom.notices.schemas import NoticeKind


class Notice(Synced, Record, table=True):
    __tablename__ = "notices"
    __table_args__ = (
        create_foreign_key("user_id", "users"),
        create_foreign_key("job_id", "jobs"),
        create_foreign_key("visit_id", "visits"),
        create_index("user_id", "revision", "id"),
        create_index("user_id", "created_at"),
        Index("ix_notices_unread", "company_id", "user_id", postgresql_where="NOT read"),
    )

    user_id: UUID
    kind: NoticeKind = Field(sa_type=create_enum_type(NoticeKind))
    ref_id: UUID
    job_id: UUID | None = None
    job_number: int | None = None
    job_count: int | None = None
    job_title: str | None = None
    building_name: str | None = None
    visit_id: UUID | None = None
    actor_name: str | None = None
    reason: str | None = None
    read: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
