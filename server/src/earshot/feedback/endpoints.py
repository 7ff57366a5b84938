import structlog
from fastapi import APIRouter

from earshot.dependencies import ServicesDep, SessionDep
from earshot.errors import ApiError, ErrorCode
from earshot.feedback.repository import add_mail
from earshot.feedback.schemas import FeedbackRequest
from earshot.limits.limiter import HOUR_SECONDS

HOURLY_FEEDBACK_PER_ACCOUNT = 5

router = APIRouter()
logger = structlog.get_logger()


@router.post("/feedback", status_code=204)
async def send_feedback(body: FeedbackRequest, session: SessionDep, services: ServicesDep) -> None:
    """Store a message for the operator. The worker mails it."""
    if not services.settings.is_mail_enabled:
        raise ApiError(ErrorCode.FEEDBACK_DISABLED)
    await services.rate_limiter.consume(
        "feedback", session.user_id, HOURLY_FEEDBACK_PER_ACCOUNT, HOUR_SECONDS
    )
    text = f"{body.message}\n\nApp version: {body.app_version}\n"
    await add_mail(services.engine, "Earshot feedback", text, body.reply_to)
    logger.info("feedback.received", device_id=str(session.device_id))
