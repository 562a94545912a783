from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from plantroom.core.models import Record, Synced, TenantModel, create_foreign_key, create_index


class SyncEpoch(SQLModel, table=True):
    """One row. A new value invalidates every cursor."""

    __tablename__ = "sync_epoch"

    epoch: UUID = Field(primary_key=True)


class CompanyRevision(TenantModel, table=True):
    """The counter that `lock_company` raises, once for each write transaction."""

    __tablename__ = "company_revisions"

    revision: int = Field(default=0, sa_type=BigInteger)


class Removal(Synced, Record, table=True):
    """A record was deleted, or may have ceased to be visible to `user_id` (null for anyone)."""

    __tablename__ = "removals"
    __table_args__ = (create_foreign_key("user_id", "users"), create_index("revision"))

    table_name: str
    record_id: UUID
    user_id: UUID | None
