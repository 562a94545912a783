"""Base classes and column helpers of every table."""

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, ForeignKeyConstraint, Index, cast, func
from sqlalchemy.orm.attributes import set_attribute
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
}

# Set by `lock_company`. Without that lock the cast fails, so no change can bypass sync.
REVISION_SETTING = "plantroom.revision"
CURRENT_REVISION = cast(func.current_setting(REVISION_SETTING), BigInteger)


class TenantModel(SQLModel):
    """A company's row. Its migration uses `create_company_table`, which adds the policy."""

    company_id: UUID = Field(primary_key=True, foreign_key="companies.id")


class Record(TenantModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)


class Synced(SQLModel):
    """A row that travels in `GET /sync`. Every INSERT and UPDATE stamps its revision."""

    revision: int = Field(
        default=None,
        nullable=False,
        sa_type=BigInteger,
        sa_column_kwargs={"default": CURRENT_REVISION, "onupdate": CURRENT_REVISION},
    )


class Versioned(SQLModel):
    """A row that is edited by PATCH. `version` counts only edits of its editable fields."""

    version: int = 1


def mark_changed(record: Synced) -> None:
    """Send `record` in the next sync although only its child rows changed."""
    set_attribute(record, "revision", CURRENT_REVISION)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store the members' values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


def create_foreign_key(column: str, table: str, target: str = "id") -> ForeignKeyConstraint:
    """Refer to a row of the same company. The check is deferred, so insert order is free."""
    return ForeignKeyConstraint(
        ["company_id", column],
        [f"{table}.company_id", f"{table}.{target}"],
        deferrable=True,
        initially="DEFERRED",
    )


def create_index(*columns: str, unique: bool = False) -> Index:
    return Index(None, "company_id", *columns, unique=unique)
