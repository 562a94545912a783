from collections.abc import AsyncIterator, Iterator
from typing import Any

from fastapi import Request
from fastapi.responses import StreamingResponse

from plantroom.core.routing import create_router
from plantroom.dependencies import ManagerActor, ReadSession, Storage
from plantroom.reports.act_archive import ZIP_CONTENT_TYPE, export_acts
from plantroom.reports.schemas import MonthParameters, MonthReport
from plantroom.reports.summary import summarize_month
from plantroom.reports.workbook import export_workbook
from plantroom.reports.xlsx_stream import XLSX_CONTENT_TYPE

router = create_router("reports")


def _describe_download(content_type: str) -> dict[str, Any]:
    content = {content_type: {"schema": {"type": "string", "format": "binary"}}}
    return {"response_class": StreamingResponse, "responses": {200: {"content": content}}}


def _create_download(
    chunks: Iterator[bytes] | AsyncIterator[bytes], *, content_type: str, file_name: str
) -> StreamingResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
        # nginx would otherwise copy the whole export to its disk.
        "X-Accel-Buffering": "no",
    }
    return StreamingResponse(chunks, media_type=content_type, headers=headers)


@router.get("/reports/summary")
async def get_month_report(
    actor: ManagerActor, session: ReadSession, query: MonthParameters
) -> MonthReport:
    return await summarize_month(session, actor=actor, first_day=query.month)


@router.get("/reports/workbook", **_describe_download(XLSX_CONTENT_TYPE))
async def download_workbook(
    request: Request, actor: ManagerActor, session: ReadSession, query: MonthParameters
) -> StreamingResponse:
    """The month's visits, materials, readings and quotes, in the company's language."""
    return _create_download(
        await export_workbook(
            session, engine=request.app.state.engine, actor=actor, first_day=query.month
        ),
        content_type=XLSX_CONTENT_TYPE,
        file_name=f"report-{query.month:%Y-%m}.xlsx",
    )


@router.get("/reports/acts", **_describe_download(ZIP_CONTENT_TYPE))
async def download_acts(
    actor: ManagerActor, session: ReadSession, storage: Storage, query: MonthParameters
) -> StreamingResponse:
    """The PDFs of the month's approved acts."""
    return _create_download(
        await export_acts(session, storage=storage, actor=actor, first_day=query.month),
        content_type=ZIP_CONTENT_TYPE,
        file_name=f"acts-{query.month:%Y-%m}.zip",
    )
