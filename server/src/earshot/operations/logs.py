"""JSON logs that hold identifiers and no content.

Exception messages and the arguments of library log calls can quote a post, a phone number or a
token, so neither is written.
"""

import logging
import re
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from earshot.operations.metrics import LOG_EVENTS


def _count_event(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    LOG_EVENTS.labels(event["event"], event.get("error", "")).inc()
    return event


def _describe_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the exception's type and stack."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exception"] = _describe_error(error)
    return event


def _describe_error(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "type": type(error).__name__,
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [_describe_error(member) for member in error.exceptions]
    return description


def _drop_message_arguments(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Keep only the template of a library's message.

    asyncio formats its own messages, with values after a parenthesis or on later lines.
    """
    record: logging.LogRecord = event["_record"]
    event["event"] = re.split(r"\n|(?<!%)\(", str(record.msg), maxsplit=1)[0]
    return event


def configure_logging() -> None:
    """Write Earshot's events, and libraries' warnings and errors, to stdout as JSON lines."""
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        _describe_exception,
    ]
    structlog.configure(
        processors=[
            _count_event,
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[_drop_message_arguments, *shared_processors],
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(default=str),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("earshot").setLevel(logging.INFO)
