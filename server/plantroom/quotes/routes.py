from uuid import UUID

from plantroom.core.routing import create_router
from plantroom.dependencies import ClientActor, ManagerActor, WriteSession
from plantroom.quotes import decisions, service
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteCreate, QuoteDecisionCreate, QuoteRead, QuoteUpdate

router = create_router("quotes")


@router.post("/quotes", response_model=QuoteRead)
async def create_quote(actor: ManagerActor, session: WriteSession, body: QuoteCreate) -> Quote:
    return await service.create_quote(session, actor=actor, body=body)


@router.patch("/quotes/{id}", response_model=QuoteRead)
async def update_quote(
    actor: ManagerActor, session: WriteSession, id: UUID, body: QuoteUpdate
) -> Quote:
    return await service.update_quote(session, actor=actor, quote_id=id, body=body)


@router.post("/quotes/{id}/withdraw", response_model=QuoteRead)
async def withdraw_quote(actor: ManagerActor, session: WriteSession, id: UUID) -> Quote:
    return await service.withdraw_quote(session, actor=actor, quote_id=id)


@router.post("/quotes/{id}/decision", response_model=QuoteRead)
async def decide_quote(
    actor: ClientActor, session: WriteSession, id: UUID, body: QuoteDecisionCreate
) -> Quote:
    return await decisions.decide_quote(session, actor=actor, quote_id=id, body=body)
