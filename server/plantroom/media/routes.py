from typing import Annotated

from fastapi import Form, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from plantroom.core.downloads import describe_download
from plantroom.core.routing import create_router
from plantroom.dependencies import AnyActor, ReadSession, Storage, UnlockedWriteSession
from plantroom.media import service
from plantroom.media.content import CONTENT_TYPE_BY_EXTENSION
from plantroom.media.schemas import MediaKey, MediaRead

router = create_router("media")


@router.post("/media")
async def upload_media(
    actor: AnyActor,
    session: UnlockedWriteSession,
    storage: Storage,
    file: UploadFile,
    key: Annotated[MediaKey | None, Form()] = None,
) -> MediaRead:
    remote_key = await service.store_upload(
        session, actor=actor, storage=storage, file=file.file, key=key
    )
    return MediaRead(remote_key=remote_key)


@router.get("/media/{key}", **describe_download(*CONTENT_TYPE_BY_EXTENSION.values()))
async def download_media(
    actor: AnyActor, session: ReadSession, storage: Storage, key: MediaKey
) -> StreamingResponse:
    media_file = await service.get_media_file(session, actor=actor, key=key)
    return StreamingResponse(
        await run_in_threadpool(storage.read_chunks, media_file.storage_path),
        media_type=CONTENT_TYPE_BY_EXTENSION[key.rpartition(".")[2]],
        headers={
            "Content-Length": str(media_file.size),
            "Cache-Control": "no-store",
            "X-Content-Type-Options": "nosniff",
        },
    )
