"""Row-level isolation and the write lock of a company."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.core.models import REVISION_SETTING

TENANT_ROLE = "plantroom_tenant"
COMPANY_SETTING = "plantroom.company_id"
LOCK_TIMEOUT = "5s"
# PostgreSQL ends a lock holder that is silent for this long, such as one on a crashed host.
IDLE_LOCK_HOLDER_TIMEOUT = "60s"
# PostgreSQL notifies this channel with the company's ID when a write commits.
REVISION_CHANNEL = "plantroom_revisions"

# JIT only slows a page of a sync down. Under row-level security, PostgreSQL starts parallel
# workers even for `WHERE false` on a large table, which takes longer than most requests.
_ENTER_COMPANY = text(
    f"SELECT set_config('role', '{TENANT_ROLE}', true),"
    f" set_config('{COMPANY_SETTING}', :company_id, true),"
    f" set_config('lock_timeout', '{LOCK_TIMEOUT}', true), set_config('jit', 'off', true),"
    " set_config('max_parallel_workers_per_gather', '0', true)"
)


async def enter_company(session: AsyncSession, company_id: UUID) -> None:
    """Restrict the rest of the transaction to the rows of `company_id`."""
    connection = await session.connection()
    await connection.execute(_ENTER_COMPANY, {"company_id": str(company_id)})


async def lock_company(session: AsyncSession, company_id: UUID) -> None:
    """Take the company's next revision, and hold off its other writers until the commit.

    Revisions therefore commit in order, which the sync cursor relies on, and whatever the
    transaction reads from here on stays true. Call it before reading the rows to be changed.
    """
    connection = await session.connection()
    await connection.execute(
        text(
            "UPDATE company_revisions SET revision = revision + 1 WHERE company_id = :company_id"
            " RETURNING set_config(:setting, revision::text, true),"
            " set_config('idle_in_transaction_session_timeout', :idle_timeout, true),"
            " pg_notify(:channel, company_id::text)"
        ),
        {
            "company_id": company_id,
            "setting": REVISION_SETTING,
            "channel": REVISION_CHANNEL,
            "idle_timeout": IDLE_LOCK_HOLDER_TIMEOUT,
        },
    )
