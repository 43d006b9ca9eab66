"""What staff read and change. Each read is audited, because tips accuse people."""

from uuid import UUID

from safety_alert.models.tips import TipState
from safety_alert.repositories import tips as tip_repository
from safety_alert.runtime import Transaction
from safety_alert.schemas.tips import ConsoleTip, ConsoleTipPage, TipQuery
from safety_alert.services.audit import record_audit_event
from safety_alert.services.principals import Principal
from safety_alert.services.tips import build_console_tip, get_tip, publish_tip_update, require_tip
from safety_alert.services.transitions import require_transition

TRANSITIONS = {
    TipState.SUBMITTED: {TipState.RECEIVED, TipState.IN_REVIEW, TipState.CLOSED},
    TipState.RECEIVED: {TipState.IN_REVIEW, TipState.CLOSED},
    TipState.IN_REVIEW: {TipState.CLOSED},
    TipState.CLOSED: {TipState.IN_REVIEW},
}


async def list_tips(
    transaction: Transaction, dispatcher: Principal, query: TipQuery
) -> ConsoleTipPage:
    page = await tip_repository.list_tips(transaction.session, query)
    tips = [build_console_tip(row) for row in page.items]
    if tips:
        details = {"tipIds": [tip.id for tip in tips]}
        record_audit_event(transaction, dispatcher, "tip.listed", details=details)
    return ConsoleTipPage(items=tips, next_cursor=page.next_cursor)


async def view_tip(transaction: Transaction, dispatcher: Principal, tip_id: UUID) -> ConsoleTip:
    row = await get_tip(transaction, tip_id)
    record_audit_event(transaction, dispatcher, "tip.viewed", tip_id)
    return build_console_tip(row)


async def change_tip_state(
    transaction: Transaction, dispatcher: Principal, tip_id: UUID, state: TipState
) -> ConsoleTip:
    row = require_tip(await tip_repository.lock_tip(transaction.session, tip_id))
    if row.state is state:
        # The response still discloses the tip.
        return await view_tip(transaction, dispatcher, tip_id)
    require_transition(TRANSITIONS, row.state, state)
    details = {"from": row.state, "to": state}
    record_audit_event(transaction, dispatcher, "tip.state_changed", tip_id, details)
    row.state = state
    publish_tip_update(transaction, row)
    return build_console_tip(row)
