"""JSON logs that hold no token and no text from a user.

Exception messages and the arguments of a library's log line can quote a request, a row or a mail
address, so neither is written. Pass an exception as a log argument or as `exc_info`.
"""

import logging
import os
import sys
import threading
import traceback
from collections.abc import Iterable, Iterator

import psycopg
import structlog
from celery.signals import setup_logging
from structlog.typing import EventDict

_APPLICATION_LOGGER = "plantroom"


def _iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    visited_ids = set()
    while error is not None and id(error) not in visited_ids:
        visited_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


def _describe_exception(error: BaseException) -> str:
    details: list[str | None] = [f"{type(error).__module__}.{type(error).__name__}"]
    if isinstance(error, OSError) and isinstance(error.errno, int):
        details.append(os.strerror(error.errno))
    if isinstance(error, psycopg.Error):
        details += [error.sqlstate, error.diag.constraint_name]
    return " ".join(filter(None, details))


def _describe_causes(error: BaseException) -> str:
    return " <- ".join(map(_describe_exception, _iterate_causes(error)))


def _is_application_record(record: logging.LogRecord) -> bool:
    return record.name.partition(".")[0] == _APPLICATION_LOGGER


def _format_message(record: logging.LogRecord, positional_arguments: Iterable[object]) -> str:
    if not _is_application_record(record):
        # asyncio appends the repr of an exception to its first line.
        return str(record.msg).strip().partition("\n")[0]
    arguments = tuple(
        _describe_causes(argument) if isinstance(argument, BaseException) else argument
        for argument in positional_arguments
    )
    return str(record.msg) % arguments if arguments else str(record.msg)


def _redact_record(logger: logging.Logger, method_name: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    event["event"] = _format_message(record, event.pop("positional_args", ()))
    if _is_application_record(record):
        structlog.stdlib.ExtraAdder()(logger, method_name, event)
    _, error, error_traceback = event.pop("exc_info", None) or (None, None, None)
    if error is not None:
        event["exception"] = _describe_causes(error)
        event["stack"] = [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error_traceback)
        ]
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            _redact_record,
        ],
        processor=structlog.processors.JSONRenderer(),
        pass_foreign_args=True,
    )


def _log_uncaught_exception(error: BaseException | None) -> None:
    logging.getLogger(__name__).critical("uncaught exception", exc_info=error)


def configure_logging() -> None:
    """Write the application's events and the libraries' warnings to standard output."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger(_APPLICATION_LOGGER).setLevel(logging.INFO)
    logging.captureWarnings(True)
    sys.excepthook = lambda _, error, __: _log_uncaught_exception(error)
    threading.excepthook = lambda failure: _log_uncaught_exception(failure.exc_value)
    # Celery replaces the root handler unless this signal has a receiver.
    setup_logging.connect(lambda **_: None, weak=False)
