"""Quotes in every state, and a problem that a client reported."""

from datetime import timedelta
from decimal import Decimal

from dev.demo.buildings import load_building_sources
from dev.demo.photos import draw_photo
from dev.demo.visits import upload_photos
from dev.demo.workspace import Workspace
from plantroom.buildings.schemas import EquipmentKind
from plantroom.client_requests.schemas import ClientRequestCreate
from plantroom.client_requests.service import create_client_request
from plantroom.jobs.models import Job
from plantroom.jobs.seasons import Season, calculate_season_deadline
from plantroom.quotes.decisions import decide_quote
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteCreate, QuoteDecisionCreate
from plantroom.quotes.service import create_quote
from plantroom.users.schemas import Role

# The amount and text, by job title
_PENDING_QUOTES = {
    "Replace the heat exchanger": (
        "2480",
        "New plate exchanger, gaskets and labour. Heating is off for about four hours.",
    ),
    "Replace the water meter": ("312.50", "Verified DN25 meter, seals and fitting."),
}


async def _attach_quote(workspace: Workspace, job: Job, amount: str, text: str) -> Quote:
    body = QuoteCreate(job_id=job.id, amount=Decimal(amount), text=text)
    return await create_quote(workspace.session, actor=workspace.manager, body=body)


async def _seed_request(workspace: Workspace) -> None:
    """The client rejects the first quote for their request, and approves the second."""
    session, client = workspace.session, workspace.logins[Role.PROPERTY_MANAGER]
    sources = load_building_sources(workspace).values()
    building_name = next(source.name for source in sources if source.client == client.full_name)

    reported_at = workspace.now - timedelta(days=3)
    with workspace.set_clock(reported_at):
        images = [draw_photo(EquipmentKind.PUMP)]
        body = ClientRequestCreate(
            building_id=workspace.buildings[building_name].id,
            title="Water on the plant room floor",
            description="The caretaker finds a small puddle under the pump every morning.",
            photos=await upload_photos(workspace, client, photos=images, taken_at=reported_at),
        )
        job = await create_client_request(session, actor=client, body=body)

    with workspace.set_clock(workspace.now - timedelta(days=2)):
        quote = await _attach_quote(workspace, job, "1150", "New circulation pump and labour.")
        rejection = QuoteDecisionCreate(
            decision="reject", version=quote.version, reason="Can the old pump be repaired?"
        )
        await decide_quote(session, actor=client, quote_id=quote.id, body=rejection)

    with workspace.set_clock(workspace.now - timedelta(days=1)):
        quote = await _attach_quote(workspace, job, "285", "New shaft seal, gaskets and labour.")
        deadline = calculate_season_deadline(season=Season.SPRING, today=workspace.get_date(-1))
        approval = QuoteDecisionCreate(
            decision="approve", version=quote.version, season=Season.SPRING, deadline=deadline
        )
        await decide_quote(session, actor=client, quote_id=quote.id, body=approval)


async def seed_quotes(workspace: Workspace) -> None:
    await _seed_request(workspace)
    with workspace.set_clock(workspace.now - timedelta(hours=3)):
        for title, (amount, text) in _PENDING_QUOTES.items():
            if job := workspace.jobs.get(title):
                await _attach_quote(workspace, job, amount, text)
