from typing import Annotated

from fastapi import Form, Query, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from plantroom import limits
from plantroom.companies.schemas import Language
from plantroom.core.downloads import XLSX_CONTENT_TYPE, describe_download
from plantroom.core.routing import create_router
from plantroom.dependencies import ManagerActor, UnlockedWriteSession
from plantroom.imports import service
from plantroom.imports.schemas import ImportResult
from plantroom.imports.template import create_template

router = create_router("imports")

_ENCODING_QUERY = Query(
    max_length=limits.MAX_NAME_LENGTH,
    description="Of a CSV file. Required to import one that is not Unicode, such as `cp1257`.",
)


@router.post("/imports/buildings")
async def import_buildings(
    actor: ManagerActor,
    session: UnlockedWriteSession,
    file: UploadFile,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
    # Ignoring `dryRun` in the form would import a file that the caller meant to preview.
    form_dry_run: Annotated[bool | None, Form(alias="dryRun")] = None,
    encoding: Annotated[str | None, _ENCODING_QUERY] = None,
) -> ImportResult:
    return await service.import_buildings(
        session, actor=actor, file=file, encoding=encoding, dry_run=dry_run or bool(form_dry_run)
    )


@router.get("/imports/buildings/template", **describe_download(XLSX_CONTENT_TYPE))
async def download_import_template(_: ManagerActor, language: Language = Language.EN) -> Response:
    return Response(
        await run_in_threadpool(create_template, language),
        media_type=XLSX_CONTENT_TYPE,
        headers={"Content-Disposition": 'attachment; filename="import-template.xlsx"'},
    )
