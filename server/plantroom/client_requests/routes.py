from plantroom.client_requests import service
from plantroom.client_requests.schemas import ClientRequestCreate
from plantroom.core.routing import create_router
from plantroom.core.schemas import ResponseModel
from plantroom.dependencies import ClientActor, WriteSession
from plantroom.jobs.schemas import ClientJobRead
from plantroom.jobs.serializers import serialize_job

router = create_router("client requests")


@router.post("/client-requests", response_model=ClientJobRead)
async def create_client_request(
    actor: ClientActor, session: WriteSession, body: ClientRequestCreate
) -> ResponseModel:
    job = await service.create_client_request(session, actor=actor, body=body)
    return await serialize_job(session, actor, job)
