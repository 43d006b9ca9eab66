from datetime import datetime
from http import HTTPStatus

from fastapi import APIRouter
from pydantic import Field

from dev.server.clock import AdjustableClock
from dev.server.mail_sink import Mail, MailSink
from safety_alert.jobs.scheduler import run_all_jobs
from safety_alert.routers.dependencies import CurrentRuntime
from safety_alert.schemas.base import ApiModel, ItemList

MAX_ADVANCE_SECONDS = 10 * 365 * 24 * 3600


class ClockAdvance(ApiModel):
    seconds: float = Field(ge=0, le=MAX_ADVANCE_SECONDS)


class ClockReading(ApiModel):
    now: datetime


def create_development_router(clock: AdjustableClock, mail_sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/clock/advance")
    async def advance_clock(runtime: CurrentRuntime, advance: ClockAdvance) -> ClockReading:
        clock.advance_time(advance.seconds)
        await run_all_jobs(runtime)
        return ClockReading(now=clock.get_time())

    @router.post("/clock/reset")
    async def reset_clock() -> ClockReading:
        clock.reset_time()
        return ClockReading(now=clock.get_time())

    @router.get("/mail")
    async def list_mails() -> ItemList[Mail]:
        return ItemList[Mail](items=mail_sink.mails)

    @router.delete("/mail", status_code=HTTPStatus.NO_CONTENT)
    async def delete_mails() -> None:
        mail_sink.mails.clear()

    return router
