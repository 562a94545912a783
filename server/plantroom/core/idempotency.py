"""Replay of a write that carries an `Idempotency-Key`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.core.clock import get_current_time
from plantroom.core.models import TenantModel, create_foreign_key
from plantroom.errors import ApiError, ErrorCode


class IdempotencyRecord(TenantModel, table=True):
    """The response to a successful write. The request body may hold a password and is not kept."""

    __tablename__ = "idempotency_records"
    __table_args__ = (create_foreign_key("user_id", "users"),)

    user_id: UUID = Field(primary_key=True)
    key: str = Field(primary_key=True)
    request_line: str
    # Null only inside the transaction that claimed the key
    response_body: bytes | None = None
    created_at: datetime = Field(default_factory=get_current_time)


# The update changes nothing. It makes RETURNING include an existing row.
_CLAIM_KEY = (
    insert(IdempotencyRecord)
    .on_conflict_do_update(
        index_elements=["company_id", "user_id", "key"], set_={"key": IdempotencyRecord.key}
    )
    .returning(IdempotencyRecord)
)


class AlreadyProcessedError(Exception):
    """Ends a replayed request before its route runs."""

    def __init__(self, response_body: bytes) -> None:
        super().__init__("Idempotency-Key has a stored response")
        self.response_body = response_body


async def claim_idempotency_key(
    session: AsyncSession, *, company_id: UUID, user_id: UUID, key: str, request_line: str
) -> IdempotencyRecord:
    """Return the record that awaits this request's response, or raise the stored response.

    The INSERT waits for a concurrent request with the same key. A refused request rolls its
    claim back, so the key can be used again.
    """
    values = {
        "company_id": company_id,
        "user_id": user_id,
        "key": key,
        "request_line": request_line,
        "created_at": get_current_time(),
    }
    record: IdempotencyRecord = (await session.exec(_CLAIM_KEY, params=values)).scalar_one()
    if record.request_line != request_line:
        raise ApiError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED,
            f"Idempotency-Key {key} was used for {record.request_line}",
        )
    if record.response_body is not None:
        raise AlreadyProcessedError(record.response_body)
    return record
