"""Mails each ticket to support, and its answer to the user, once.

The ticket row is the outbox, so neither an SMTP nor a Redis outage loses a message.
"""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from email.utils import parseaddr
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.db.models import Q
from django.urls import reverse

from tarifaro.accounts.models import Locale
from tarifaro.support.models import SupportTicket

logger = logging.getLogger(__name__)

ANSWER_FOOTERS: dict[str, str] = {
    Locale.SPANISH: "Tienes esta respuesta en Tarifaro, en Aprende > Tus consultas.",
    Locale.ENGLISH: "This answer is also in Tarifaro, under Learn > Your messages.",
}


def build_support_message(ticket: SupportTicket) -> EmailMessage:
    admin_path = reverse("admin:support_supportticket_change", args=[ticket.id])
    header = f"From: {ticket.user.email} ({ticket.user.locale})\nAnswer at: {admin_path}"
    return EmailMessage(
        f"[Tarifaro] {ticket.subject}", f"{header}\n\n{ticket.body}", to=[settings.SUPPORT_EMAIL]
    )


def build_user_message(ticket: SupportTicket) -> EmailMessage:
    body = f"{ticket.answer}\n\n{ANSWER_FOOTERS[ticket.user.locale]}"
    return EmailMessage(f"Re: {ticket.subject}", body, to=[ticket.user.email])


@dataclass(frozen=True)
class Outbox:
    pending_filter: Q
    timestamp_field: str
    build_message: Callable[[SupportTicket], EmailMessage]


SUPPORT_OUTBOX = Outbox(Q(support_mailed_at=None), "support_mailed_at", build_support_message)
USER_OUTBOX = Outbox(Q(user_mailed_at=None) & ~Q(answer=""), "user_mailed_at", build_user_message)


def send_pending_mail(now: datetime) -> None:
    for outbox in (SUPPORT_OUTBOX, USER_OUTBOX):
        pending = SupportTicket.objects.filter(outbox.pending_filter).order_by("created_at")
        for ticket_id in pending.values_list("id", flat=True):
            send_ticket_mail(outbox, ticket_id, now)


@transaction.atomic
def send_ticket_mail(outbox: Outbox, ticket_id: UUID, now: datetime) -> None:
    """Send the message unless it was sent or another process is sending it."""
    pending = SupportTicket.objects.filter(outbox.pending_filter, id=ticket_id)
    ticket = pending.select_for_update(skip_locked=True).first()
    if not ticket:
        return
    message = outbox.build_message(ticket)
    # A crash between sending and committing repeats the message. A constant Message-ID lets the
    # mailbox discard the copy.
    domain = parseaddr(settings.DEFAULT_FROM_EMAIL)[1].rpartition("@")[2]
    message.extra_headers["Message-ID"] = f"<{ticket.id}.{outbox.timestamp_field}@{domain}>"
    try:
        message.send()
    except OSError as error:
        # The text of an SMTP error can contain the user's address.
        logger.error("Mail of ticket %s stays pending: %s", ticket.id, type(error).__name__)
    else:
        pending.update(**{outbox.timestamp_field: now})
