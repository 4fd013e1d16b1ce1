from datetime import datetime
from uuid import UUID

from django.db import transaction

from tarifaro.accounts.models import User
from tarifaro.support.mail import SUPPORT_OUTBOX, USER_OUTBOX, send_ticket_mail
from tarifaro.support.models import SupportTicket, TicketStatus


def create_ticket(user: User, *, subject: str, body: str, now: datetime) -> SupportTicket:
    # The subject becomes a mail header, which cannot contain a line break.
    ticket = user.tickets.create(subject=" ".join(subject.split()), body=body, created_at=now)
    transaction.on_commit(lambda: send_ticket_mail(SUPPORT_OUTBOX, ticket.id, now), robust=True)
    return ticket


@transaction.atomic
def answer_ticket(ticket_id: UUID, *, answer: str, status: str, now: datetime) -> None:
    """Save the administrator's edit. The first answer marks an open ticket as answered."""
    ticket = SupportTicket.objects.select_for_update().get(id=ticket_id)
    if answer and not ticket.answer and status == TicketStatus.OPEN:
        status = TicketStatus.ANSWERED
    if answer != ticket.answer:
        ticket.answered_at = now if answer else None
    ticket.answer, ticket.status = answer, status
    ticket.save()
    transaction.on_commit(lambda: send_ticket_mail(USER_OUTBOX, ticket.id, now), robust=True)
