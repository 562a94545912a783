from uuid import UUID

from sqlmodel import Field

from plantroom.core.models import (
    Record,
    Synced,
    Versioned,
    create_enum_type,
    create_foreign_key,
    create_index,
)
from plantroom.users.schemas import Role


class User(Synced, Versioned, Record, table=True):
    __tablename__ = "users"
    __table_args__ = (
        create_foreign_key("department_id", "departments"),
        create_index("revision", "id"),
    )

    email: str = Field(unique=True)
    full_name: str
    role: Role = Field(sa_type=create_enum_type(Role))
    department_id: UUID | None = None
    active: bool = True
    # Null until an invited user has chosen a password
    password_hash: str | None = Field(repr=False)
    # Raised when the set of records that the user may see changes, to force a full download
    access_version: int = 1

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
