from uuid import UUID

from safety_alert.errors import ConflictError, IdConflictError
from safety_alert.models.chat import SenderRole
from safety_alert.models.tips import TipReplyRow, TipRow, TipState
from safety_alert.repositories.tips import lock_tip, lock_tip_reply
from safety_alert.runtime import Transaction
from safety_alert.schemas.outbox import PushContent, PushData
from safety_alert.schemas.tips import ConsoleTip, Tip, TipAnswer, TipQuestion
from safety_alert.services import tips
from safety_alert.services.audit import record_audit_event
from safety_alert.services.message_times import compute_sent_at
from safety_alert.services.outbox import enqueue_user_push
from safety_alert.services.principals import Principal
from safety_alert.services.tip_triage import view_tip

# Replies are embedded in their tip, so their count bounds its size.
MAX_REPLY_COUNT = 200


async def ask_question(
    transaction: Transaction, dispatcher: Principal, tip_id: UUID, question: TipQuestion
) -> ConsoleTip:
    row = tips.require_tip(await lock_tip(transaction.session, tip_id))
    if _has_reply(row, SenderRole.DISPATCHER, question.id):
        return await view_tip(transaction, dispatcher, tip_id)
    await _append_reply(transaction, row, SenderRole.DISPATCHER, question.id, question.text)
    record_audit_event(transaction, dispatcher, "tip.replied", tip_id, {"replyId": question.id})
    if row.user_id is not None:
        push = PushContent(
            title="Security replied to your tip",
            body="Open the app to read the reply.",
            data=PushData(kind="tip", id=tip_id),
            sound="default",
        )
        enqueue_user_push(transaction, row.user_id, push)
    return tips.build_console_tip(row)


async def answer_question(
    transaction: Transaction, employee: Principal, tip_id: UUID, answer: TipAnswer
) -> Tip:
    row = tips.require_own_tip(
        await lock_tip(transaction.session, tip_id), employee, answer.lookup_token
    )
    if not _has_reply(row, SenderRole.USER, answer.id):
        await _append_reply(transaction, row, SenderRole.USER, answer.id, answer.text)
    return tips.build_tip(row)


def _has_reply(row: TipRow, sender_role: SenderRole, reply_id: UUID) -> bool:
    return any(reply.id == reply_id and reply.sender_role is sender_role for reply in row.replies)


async def _append_reply(
    transaction: Transaction, row: TipRow, sender_role: SenderRole, reply_id: UUID, text: str
) -> None:
    if await lock_tip_reply(transaction.session, reply_id) is not None:
        raise IdConflictError(reply_id)
    if row.state is TipState.CLOSED:
        raise ConflictError(f"tip {row.id} is closed", code="tip_closed")
    if len(row.replies) >= MAX_REPLY_COUNT:
        raise ConflictError(
            f"tip {row.id} already has {MAX_REPLY_COUNT} replies", code="too_many_replies"
        )
    sent_at = compute_sent_at(transaction.now, row.replies[-1].sent_at if row.replies else None)
    row.replies.append(
        TipReplyRow(id=reply_id, sender_role=sender_role, text=text, sent_at=sent_at)
    )
    tips.publish_tip_update(transaction, row)
