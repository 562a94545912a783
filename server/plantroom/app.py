from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from plantroom import limits
from plantroom.acts.routes import router as acts_router
from plantroom.auth.routes import router as auth_router
from plantroom.book.routes import router as book_router
from plantroom.buildings.routes import router as buildings_router
from plantroom.client_requests.routes import router as client_requests_router
from plantroom.companies.routes import router as companies_router
from plantroom.core.database import create_database_engine
from plantroom.core.downloads import XLSX_CONTENT_TYPE
from plantroom.core.error_handlers import add_error_handlers
from plantroom.departments.routes import router as departments_router
from plantroom.dispatch.routes import router as dispatch_router
from plantroom.faults.routes import router as faults_router
from plantroom.health.routes import router as health_router
from plantroom.imports.routes import router as imports_router
from plantroom.job_history.routes import router as job_history_router
from plantroom.jobs.routes import router as jobs_router
from plantroom.live.listener import RevisionListener
from plantroom.live.routes import router as live_router
from plantroom.media.routes import router as media_router
from plantroom.media.storage import MediaStorage
from plantroom.meters.routes import router as meters_router
from plantroom.notices.routes import router as notices_router
from plantroom.operations.request_log import RequestLogMiddleware
from plantroom.plans.routes import router as plans_router
from plantroom.quotes.routes import router as quotes_router
from plantroom.reports.routes import router as reports_router
from plantroom.schedule.routes import router as schedule_router
from plantroom.settings import Settings
from plantroom.sync.routes import router as sync_router
from plantroom.templates.routes import router as templates_router
from plantroom.users.routes import router as users_router
from plantroom.visits.routes import router as visits_router

ROUTERS = [
    acts_router,
    auth_router,
    book_router,
    buildings_router,
    client_requests_router,
    companies_router,
    departments_router,
    dispatch_router,
    faults_router,
    health_router,
    imports_router,
    job_history_router,
    jobs_router,
    live_router,
    media_router,
    meters_router,
    notices_router,
    plans_router,
    quotes_router,
    reports_router,
    schedule_router,
    sync_router,
    templates_router,
    users_router,
    visits_router,
]


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.revision_listener.listen_in_background():
        yield
    await app.state.engine.dispose()


def _create_api() -> FastAPI:
    # `export-openapi` writes the document, so the server serves neither it nor its viewers.
    app = FastAPI(
        title="Plantroom",
        lifespan=_manage_resources,
        form_limits={
            "max_files": 1,
            "max_fields": limits.MAX_FORM_FIELDS,
            "max_part_size": limits.MAX_FORM_FIELD_BYTES,
        },
        openapi_url=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = _create_api()
    app.state.settings = settings
    app.state.media_storage = MediaStorage(settings.media_url)
    app.state.engine = create_database_engine(settings)
    app.state.snapshot_engine = app.state.engine.execution_options(
        isolation_level="REPEATABLE READ"
    )
    app.state.revision_listener = RevisionListener(settings.database_url)
    add_error_handlers(app)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=4,
        exclude_content_types=(
            *DEFAULT_EXCLUDED_CONTENT_TYPES,
            "application/pdf",
            XLSX_CONTENT_TYPE,
        ),
    )
    app.add_middleware(RequestLogMiddleware)
    return app


def create_openapi_document() -> dict[str, Any]:
    document = _create_api().openapi()
    document["info"]["x-limits"] = {
        to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }
    return document
