"""The base model and the field types that schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from otolog_server.timestamps import format_timestamp

UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
RFC_3339_PATTERN = r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$"
CANONICAL_TIMESTAMP_LENGTH = len("2027-01-10T09:00:00.000Z")
DATE_TIME_SCHEMA = WithJsonSchema({"type": "string", "format": "date-time"})


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
    )


def normalize_timestamp(text: str) -> str:
    """Convert the RFC 3339 timestamp `text` to UTC with milliseconds."""
    value = datetime.fromisoformat(text)
    if len(text) == CANONICAL_TIMESTAMP_LENGTH and value.tzinfo is UTC:
        return text
    try:
        return format_timestamp(value)
    except OverflowError:
        raise ValueError("UTC year must be between 1 and 9999") from None


# The ids and timestamps of records stay strings. Their canonical formats sort like
# their values, and a push does not pay for converting thousands of them twice.
UuidText = Annotated[
    str,
    StringConstraints(pattern=UUID_PATTERN, to_lower=True),
    WithJsonSchema({"type": "string", "format": "uuid"}),
]
TimestampText = Annotated[
    str,
    Field(pattern=RFC_3339_PATTERN),
    AfterValidator(normalize_timestamp),
    DATE_TIME_SCHEMA,
]
Timestamp = Annotated[datetime, PlainSerializer(format_timestamp), DATE_TIME_SCHEMA]

# PostgreSQL cannot store NUL. Pydantic itself rejects lone surrogates.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
