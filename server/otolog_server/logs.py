"""JSON logs, one object per line. They hold no token, name or note."""

import logging
import sys
import traceback

import structlog
from structlog.typing import Processor


def configure_logging() -> None:
    """Send structlog's and the libraries' records to stdout."""
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[
            *processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                structlog.processors.JSONRenderer(default=str),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.getLogger("alembic.runtime.plugins").setLevel(logging.WARNING)


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return log fields for `error`, without its message, which can quote a record."""
    return {
        "error_type": type(error).__name__,
        "cause_type": type(error.__cause__).__name__ if error.__cause__ else None,
        "stack_frames": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
