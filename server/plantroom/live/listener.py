import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from psycopg.conninfo import make_conninfo

from plantroom.core.database import CONNECTION_TIMEOUTS
from plantroom.core.tenancy import REVISION_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class RevisionListener:
    """Passes each committed write to this process's sockets of that company."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_company: dict[str, set[asyncio.Event]] = {}

    @asynccontextmanager
    async def listen_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, company_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the company's revision may have changed."""
        event = asyncio.Event()
        events = self._events_by_company.setdefault(str(company_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_company[str(company_id)]

    def _signal_company(self, company_id: str) -> None:
        for event in self._events_by_company.get(company_id, ()):
            event.set()

    async def _listen_until_disconnected(self) -> None:
        # The connection only reads, so nothing but keepalives would notice a vanished server.
        async with await psycopg.AsyncConnection.connect(
            make_conninfo(self._database_url, **CONNECTION_TIMEOUTS),
            autocommit=True,
        ) as connection:
            await connection.execute(f"LISTEN {REVISION_CHANNEL}")
            # PostgreSQL keeps no notifications for a listener that was away.
            for company_id in self._events_by_company:
                self._signal_company(company_id)
            async for notification in connection.notifies():
                self._signal_company(notification.payload)

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("LISTEN %s failed and will be retried: %s", REVISION_CHANNEL, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
