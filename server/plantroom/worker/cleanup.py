"""Removes the rows that have expired."""

from datetime import timedelta

from sqlmodel import col, delete

from plantroom import limits
from plantroom.auth.models import AttemptCounter, DeviceSession, PasswordCode
from plantroom.auth.tokens import RefreshClaims
from plantroom.core.clock import get_current_time
from plantroom.core.idempotency import IdempotencyRecord
from plantroom.notices.models import Notice
from plantroom.worker.context import WorkerContext

# Longer than a refresh token lives, so that a phone that was switched off can still replay a write
IDEMPOTENCY_RETENTION = timedelta(days=90)


async def purge_expired_rows(context: WorkerContext) -> None:
    now = get_current_time()
    statements = [
        delete(AttemptCounter).where(col(AttemptCounter.expires_at) < now),
        delete(DeviceSession).where(col(DeviceSession.last_used_at) < now - RefreshClaims.lifetime),
        delete(IdempotencyRecord).where(
            col(IdempotencyRecord.created_at) < now - IDEMPOTENCY_RETENTION
        ),
        # Only sync reads notices, and phones drop those before its window.
        delete(Notice).where(col(Notice.created_at) < now - timedelta(limits.SYNC_WINDOW_DAYS)),
        delete(PasswordCode).where(col(PasswordCode.expires_at) < now),
    ]
    for statement in statements:
        async with context.engine.begin() as connection:
            await connection.execute(statement)
