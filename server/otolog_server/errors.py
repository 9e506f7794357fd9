"""Errors that the API reports to clients."""

from enum import StrEnum

from starlette.exceptions import HTTPException


class ErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "notFound"
    INVALID_PAIRING_CODE = "invalidPairingCode"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    UPLOAD_INTERRUPTED = "uploadInterrupted"
    SPACE_CHANGED = "spaceChanged"
    CHECKPOINT_UNKNOWN = "checkpointUnknown"
    BODY_TOO_LARGE = "bodyTooLarge"
    FILE_TOO_LARGE = "fileTooLarge"
    STORAGE_FULL = "storageFull"
    INVALID_REQUEST = "invalidRequest"
    INVALID_RECORD = "invalidRecord"
    FILE_MISMATCH = "fileMismatch"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    UNAVAILABLE = "unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.INVALID_PAIRING_CODE: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.UPLOAD_INTERRUPTED: 408,
    ErrorCode.SPACE_CHANGED: 409,
    ErrorCode.CHECKPOINT_UNKNOWN: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.STORAGE_FULL: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_RECORD: 422,
    ErrorCode.FILE_MISMATCH: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.UNAVAILABLE: 503,
}


class ApiError(HTTPException):
    """An expected failure. `message` is sent to the client."""

    def __init__(
        self, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(STATUS_BY_ERROR_CODE[code], message, headers)
        self.code = code
