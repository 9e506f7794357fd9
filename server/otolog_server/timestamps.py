"""UTC timestamps with millisecond precision."""

from datetime import UTC, datetime


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def format_timestamp(value: datetime) -> str:
    """Return `value` in the format `2027-01-10T09:00:00.000Z`."""
    text = value.astimezone(UTC).isoformat(timespec="milliseconds")
    return text.replace("+00:00", "Z")
