from sqlmodel import select

from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.dependencies import OwnerSession
from plantroom.sync.models import SyncEpoch

router = create_router("health")


@router.get("/health/live")
async def check_liveness() -> Acknowledgement:
    return Acknowledgement(ok=True)


@router.get("/health/ready")
async def check_readiness(session: OwnerSession) -> Acknowledgement:
    """Succeeds when the database answers and has been migrated."""
    await session.exec(select(SyncEpoch))
    return Acknowledgement(ok=True)
