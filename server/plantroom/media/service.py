from collections.abc import Collection
from functools import cache
from typing import BinaryIO
from uuid import uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor, create_parameter_actor
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.media.content import calculate_sha256, run_image_task, verify_content
from plantroom.media.models import MediaFile
from plantroom.media.storage import MediaStorage
from plantroom.media.visibility import select_attachable_media, select_visible_media
from plantroom.users.schemas import Role


async def store_upload(
    session: AsyncSession, *, actor: Actor, storage: MediaStorage, file: BinaryIO, key: str | None
) -> str:
    """Store `file` and return its key. The same key and bytes again change nothing."""
    uploaded_sha256 = await run_in_threadpool(calculate_sha256, file)
    content = await run_image_task(verify_content, file)
    key = key or f"{uuid4()}.{content.extension}"
    if not key.endswith(content.extension):
        raise ApiError(
            ErrorCode.MEDIA_UNSUPPORTED, f"key {key} does not match {content.extension} content"
        )

    # The path is new for each request, so that no upload can overwrite a stored file.
    upload = MediaFile(
        company_id=actor.company_id,
        key=key,
        uploader_id=actor.id,
        storage_path=f"{actor.company_id}/{key[:2]}/{uuid4()}.{content.extension}",
        size=content.size,
        sha256=content.sha256,
        uploaded_sha256=uploaded_sha256,
    )
    # A concurrent upload of the same key waits here until this transaction ends.
    await session.exec(insert(MediaFile).values(upload.model_dump()).on_conflict_do_nothing())
    stored = (await session.exec(select(MediaFile).where(MediaFile.key == key))).one()
    if stored.uploaded_sha256 != uploaded_sha256:
        raise ApiError(ErrorCode.MEDIA_CONTENT_DIFFERS, f"key {key} has different content")
    if stored.storage_path == upload.storage_path:
        await run_in_threadpool(storage.write_file, upload.storage_path, content.file)
    return key


async def get_media_file(session: AsyncSession, *, actor: Actor, key: str) -> MediaFile:
    media_file = await session.scalar(select_visible_media(actor).where(MediaFile.key == key))
    if media_file is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"media {key} was not found")
    return media_file


@cache
def _select_attachable_keys(role: Role) -> SelectOfScalar[str]:
    files = select_attachable_media(create_parameter_actor(role)).subquery()
    return select(files.c.key).where(files.c.key.in_(bindparam("keys", expanding=True)))


async def require_attachable_media(
    session: AsyncSession, *, actor: Actor, keys: Collection[str]
) -> None:
    """Raise `media_missing` for each key that `actor` has neither uploaded nor may read."""
    parameters = vars(actor) | {"keys": list(keys)}
    found_keys = set(await session.exec(_select_attachable_keys(actor.role), params=parameters))
    if missing_keys := sorted(set(keys) - found_keys):
        raise ApiError(
            ErrorCode.MEDIA_MISSING,
            f"media not uploaded: {', '.join(missing_keys)}",
            fields=dict.fromkeys(missing_keys, FieldErrorCode.MEDIA_MISSING),
        )
