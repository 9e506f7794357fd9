from typing import Literal

from otolog_server.errors import ErrorCode
from otolog_server.schemas.base import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok"]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    """A description for developers."""
    record_indexes: list[int] | None = None
    """With `invalidRecord`: the index in `records` of every invalid record."""
