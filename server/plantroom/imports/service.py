from collections.abc import Sequence

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom import limits
from plantroom.auth.actor import Actor
from plantroom.companies.models import Company
from plantroom.core.tenancy import lock_company
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.imports.decoding import parse_encoding
from plantroom.imports.parsing import parse_file
from plantroom.imports.planning import plan_import
from plantroom.imports.schemas import ImportResult, RowError, RowErrorCause
from plantroom.imports.serializers import serialize_result
from plantroom.imports.storage import load_buildings, save_changes

_MAX_ERRORS_IN_MESSAGE = 5
_FIELD_CODE_BY_CAUSE = {
    RowErrorCause.MISSING_COLUMN: FieldErrorCode.REQUIRED,
    RowErrorCause.DUPLICATE_COLUMN: FieldErrorCode.DUPLICATE,
    RowErrorCause.REQUIRED: FieldErrorCode.REQUIRED,
    RowErrorCause.TOO_LONG: FieldErrorCode.TOO_LONG,
    RowErrorCause.TOO_MUCH_EQUIPMENT: FieldErrorCode.TOO_MANY_ITEMS,
}


def _get_error_path(error: RowError) -> str:
    return ".".join(filter(None, [error.sheet, "rows", str(error.row), error.column]))


def _create_refusal(errors: Sequence[RowError]) -> ApiError:
    details = "; ".join(
        f"{_get_error_path(error)}: {error.cause} {error.value!r}"
        for error in errors[:_MAX_ERRORS_IN_MESSAGE]
    )
    return ApiError(
        ErrorCode.IMPORT_ROWS_INVALID,
        f"nothing was imported; error count is {len(errors)}: {details}",
        fields={
            _get_error_path(error): _FIELD_CODE_BY_CAUSE.get(error.cause, FieldErrorCode.INVALID)
            for error in errors[: limits.IMPORT_PREVIEW_ITEMS]
        },
    )


async def import_buildings(
    session: AsyncSession, *, actor: Actor, file: UploadFile, encoding: str | None, dry_run: bool
) -> ImportResult:
    chosen_encoding = None if encoding is None else parse_encoding(encoding)
    content = await file.read(limits.MAX_IMPORT_BYTES + 1)
    parsed_file = await run_in_threadpool(parse_file, content, chosen_encoding)
    if not dry_run:
        if parsed_file.encoding_options and chosen_encoding is None:
            raise ApiError(
                ErrorCode.IMPORT_ENCODING_REQUIRED,
                f"file is in a legacy encoding, guessed as {parsed_file.encoding}; check the text"
                " with dryRun=true, then pass the encoding query parameter",
                fields={"encoding": FieldErrorCode.REQUIRED},
            )
        if parsed_file.errors:
            raise _create_refusal(parsed_file.errors)
        await lock_company(session, actor.company_id)

    company = await session.get_one(Company, actor.company_id)
    stored_buildings = await load_buildings(session, actor=actor)
    plan = await run_in_threadpool(plan_import, parsed_file, stored_buildings, company.language)
    if not dry_run:
        if plan.errors:
            raise _create_refusal(plan.errors)
        await save_changes(session, company_id=actor.company_id, changes=plan.changes)
    return serialize_result(parsed_file, plan, dry_run=dry_run)
