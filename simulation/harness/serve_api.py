"""Serve the real API on the port in the first argument, with three changes for the simulation.

Password hashes are cheap, `POST /simulation/companies` does what `create-company` does, and the
header `Sync-Page-Size` sets the page size, so that a small company syncs in several pages.
"""

import sys
from contextvars import ContextVar

import uvicorn
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from starlette.datastructures import Headers
from starlette.types import Receive, Scope, Send

from dev.settings import load_dev_settings
from plantroom import limits
from plantroom.app import create_app
from plantroom.auth import passwords
from plantroom.companies import service as companies
from plantroom.companies.schemas import CompanyCreate
from plantroom.core.routing import create_router
from plantroom.dependencies import OwnerSession
from plantroom.sync import service as sync

page_size = ContextVar("page_size", default=limits.SYNC_PAGE_SIZE)
router = create_router("simulation")


class RequestLimits:
    def __getattr__(self, name: str) -> int:
        return page_size.get() if name == "SYNC_PAGE_SIZE" else getattr(limits, name)


@router.post("/simulation/companies")
async def create_company(session: OwnerSession, body: CompanyCreate) -> None:
    await companies.create_company(session, body=body)


async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
    if scope["type"] == "http":
        page_size.set(int(Headers(scope=scope).get("Sync-Page-Size", limits.SYNC_PAGE_SIZE)))
    await app(scope, receive, send)


passwords.password_hasher = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)])
sync.limits = RequestLimits()
app = create_app(load_dev_settings())
app.include_router(router)
# An idle connection that closes while a check reuses it would fail the check.
uvicorn.run(handle_request, port=int(sys.argv[1]), log_level="warning", timeout_keep_alive=600)
