"""Security-relevant events. The signature admits identifiers only."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

import structlog

from earshot.errors import ApiError, ErrorCode
from earshot.operations.metrics import AUDIT_EVENTS

AuditAction = Literal[
    "sign_in.phone",
    "sign_in.resend",
    "sign_in.code",
    "sign_in.password",
    "session.authenticate",
    "session.revoke",
    "session.sign_out",
    "feedback.submit",
]

logger = structlog.get_logger("earshot.audit")


def record_audit_event(
    action: AuditAction, device_id: UUID | None, error: ErrorCode | None = None
) -> None:
    outcome = "denied" if error else "success"
    AUDIT_EVENTS.labels(action, outcome).inc()
    logger.info(action, outcome=outcome, device_id=device_id, error=error)


@contextmanager
def audit_action(action: AuditAction, device_id: UUID | None) -> Iterator[None]:
    """Record whether the block succeeds or raises an `ApiError`."""
    try:
        yield
    except ApiError as error:
        record_audit_event(action, device_id, error.code)
        raise
    record_audit_event(action, device_id)
