"""The error catalogue. The app chooses its text by code; `message` is for developers."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    BAD_CREDENTIALS = auto()
    UNAUTHENTICATED = auto()
    SESSION_EXPIRED = auto()
    DISABLED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    VERSION_CONFLICT = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    EMAIL_TAKEN = auto()
    NAME_TAKEN = auto()
    LAST_ADMIN = auto()
    INVITATION_ACCEPTED = auto()
    USER_DISABLED = auto()
    DEPARTMENT_IN_USE = auto()
    TEMPLATE_IN_USE = auto()
    BUILDING_ARCHIVED = auto()
    JOB_BUILDING_LOCKED = auto()
    JOB_NOT_SCHEDULED = auto()
    JOB_ALREADY_SUBMITTED = auto()
    JOB_ALREADY_APPROVED = auto()
    JOB_CANCELLED = auto()
    JOB_ALREADY_SCHEDULED = auto()
    QUOTE_PENDING = auto()
    QUOTE_REVISED = auto()
    QUOTE_WITHDRAWN = auto()
    QUOTE_ALREADY_DECIDED = auto()
    QUOTE_DEADLINE_CHANGED = auto()
    SLOT_IN_PAST = auto()
    VISIT_CONTENT_DIFFERS = auto()
    ACT_ALREADY_DECIDED = auto()
    ACT_DECISION_NOT_ALLOWED = auto()
    FAULT_CLOSED = auto()
    FAULT_HAS_FOLLOW_UP = auto()
    HOLIDAY_OVERLAP = auto()
    SHIFT_OVERLAP = auto()
    NO_FREE_DAYS = auto()
    SCHEDULE_REQUEST_DECIDED = auto()
    MEDIA_CONTENT_DIFFERS = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_CURSOR = auto()
    TOO_MANY_PHOTOS = auto()
    MEDIA_MISSING = auto()
    MEDIA_EMPTY = auto()
    MEDIA_UNSUPPORTED = auto()
    IMAGE_TOO_LARGE = auto()
    IMPORT_EMPTY = auto()
    IMPORT_UNREADABLE = auto()
    IMPORT_OLD_FORMAT = auto()
    IMPORT_TOO_LARGE = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_ENCODING_REQUIRED = auto()
    IMPORT_ROWS_INVALID = auto()
    TOO_MANY_ATTEMPTS = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    INVALID_EMAIL = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_MANY_ITEMS = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    TOO_MANY_DECIMALS = auto()
    DATE_OUT_OF_RANGE = auto()
    DUPLICATE = auto()
    TAKEN = auto()
    NOT_FOUND = auto()
    ARCHIVED = auto()
    NOT_ASSIGNABLE = auto()
    BEFORE_START = auto()
    TOO_MANY_DAYS = auto()
    IN_PAST = auto()
    HOLIDAY_OVERLAP = auto()
    SHIFT_OVERLAP = auto()
    WRONG_PASSWORD = auto()
    INVALID_CODE = auto()
    MEDIA_MISSING = auto()


_CODES_BY_STATUS = {
    401: [ErrorCode.BAD_CREDENTIALS, ErrorCode.UNAUTHENTICATED, ErrorCode.SESSION_EXPIRED],
    403: [ErrorCode.DISABLED, ErrorCode.FORBIDDEN],
    404: [ErrorCode.NOT_FOUND],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [
        ErrorCode.VERSION_CONFLICT,
        ErrorCode.IDEMPOTENCY_KEY_REUSED,
        ErrorCode.EMAIL_TAKEN,
        ErrorCode.NAME_TAKEN,
        ErrorCode.LAST_ADMIN,
        ErrorCode.INVITATION_ACCEPTED,
        ErrorCode.USER_DISABLED,
        ErrorCode.DEPARTMENT_IN_USE,
        ErrorCode.TEMPLATE_IN_USE,
        ErrorCode.BUILDING_ARCHIVED,
        ErrorCode.JOB_BUILDING_LOCKED,
        ErrorCode.JOB_NOT_SCHEDULED,
        ErrorCode.JOB_ALREADY_SUBMITTED,
        ErrorCode.JOB_ALREADY_APPROVED,
        ErrorCode.JOB_CANCELLED,
        ErrorCode.JOB_ALREADY_SCHEDULED,
        ErrorCode.QUOTE_PENDING,
        ErrorCode.QUOTE_REVISED,
        ErrorCode.QUOTE_WITHDRAWN,
        ErrorCode.QUOTE_ALREADY_DECIDED,
        ErrorCode.QUOTE_DEADLINE_CHANGED,
        ErrorCode.VISIT_CONTENT_DIFFERS,
        ErrorCode.ACT_ALREADY_DECIDED,
        ErrorCode.ACT_DECISION_NOT_ALLOWED,
        ErrorCode.FAULT_CLOSED,
        ErrorCode.FAULT_HAS_FOLLOW_UP,
        ErrorCode.HOLIDAY_OVERLAP,
        ErrorCode.SHIFT_OVERLAP,
        ErrorCode.NO_FREE_DAYS,
        ErrorCode.SCHEDULE_REQUEST_DECIDED,
        ErrorCode.MEDIA_CONTENT_DIFFERS,
    ],
    413: [ErrorCode.PAYLOAD_TOO_LARGE],
    422: [
        ErrorCode.VALIDATION_FAILED,
        ErrorCode.INVALID_CURSOR,
        ErrorCode.SLOT_IN_PAST,
        ErrorCode.TOO_MANY_PHOTOS,
        ErrorCode.MEDIA_MISSING,
        ErrorCode.MEDIA_EMPTY,
        ErrorCode.MEDIA_UNSUPPORTED,
        ErrorCode.IMAGE_TOO_LARGE,
        ErrorCode.IMPORT_EMPTY,
        ErrorCode.IMPORT_UNREADABLE,
        ErrorCode.IMPORT_OLD_FORMAT,
        ErrorCode.IMPORT_TOO_LARGE,
        ErrorCode.IMPORT_TOO_MANY_ROWS,
        ErrorCode.IMPORT_ENCODING_REQUIRED,
        ErrorCode.IMPORT_ROWS_INVALID,
    ],
    429: [ErrorCode.TOO_MANY_ATTEMPTS],
    500: [ErrorCode.INTERNAL_ERROR],
    503: [ErrorCode.SERVICE_UNAVAILABLE],
}
STATUS_BY_CODE = {code: status for status, codes in _CODES_BY_STATUS.items() for code in codes}


class ApiError(Exception):
    """Rolls back the request's transaction and becomes an `ErrorBody` response."""

    def __init__(
        self, code: ErrorCode, message: str, *, fields: dict[str, FieldErrorCode] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields

    @property
    def status(self) -> int:
        return STATUS_BY_CODE[self.code]
