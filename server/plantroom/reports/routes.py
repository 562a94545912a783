from fastapi import Request
from fastapi.responses import StreamingResponse

from plantroom.core.downloads import (
    XLSX_CONTENT_TYPE,
    ZIP_CONTENT_TYPE,
    create_download,
    describe_download,
)
from plantroom.core.routing import create_router
from plantroom.dependencies import ManagerActor, ReadSession, Storage
from plantroom.reports.act_archive import export_acts
from plantroom.reports.schemas import MonthParameters, MonthReport
from plantroom.reports.summary import summarize_month
from plantroom.reports.workbook import export_workbook

router = create_router("reports")


@router.get("/reports/summary")
async def get_month_report(
    actor: ManagerActor, session: ReadSession, query: MonthParameters
) -> MonthReport:
    return await summarize_month(session, actor=actor, first_day=query.month)


@router.get("/reports/workbook", **describe_download(XLSX_CONTENT_TYPE))
async def download_workbook(
    request: Request, actor: ManagerActor, session: ReadSession, query: MonthParameters
) -> StreamingResponse:
    """The month's visits, materials, readings and quotes, in the company's language."""
    return create_download(
        await export_workbook(
            session, engine=request.app.state.engine, actor=actor, first_day=query.month
        ),
        content_type=XLSX_CONTENT_TYPE,
        file_name=f"report-{query.month:%Y-%m}.xlsx",
    )


@router.get("/reports/acts", **describe_download(ZIP_CONTENT_TYPE))
async def download_acts(
    actor: ManagerActor, session: ReadSession, storage: Storage, query: MonthParameters
) -> StreamingResponse:
    """The PDFs of the month's approved acts."""
    return create_download(
        await export_acts(session, storage=storage, actor=actor, first_day=query.month),
        content_type=ZIP_CONTENT_TYPE,
        file_name=f"acts-{query.month:%Y-%m}.zip",
    )
