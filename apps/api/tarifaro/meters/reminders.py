"""Emails the user once when a link is about to end, and once when it has closed."""

import logging
from datetime import datetime, timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from tarifaro.accounts.models import Locale
from tarifaro.meters.models import MeterLink
from tarifaro.supplies.models import MeterStatus

logger = logging.getLogger(__name__)

RENEWAL_PERIOD = timedelta(days=30)
# Subject and body by meter status and locale.
MESSAGES: dict[tuple[str, str], tuple[str, str]] = {
    (MeterStatus.LINKED, Locale.SPANISH): (
        "Renueva la conexión de tu contador",
        "Tu autorización de Datadis para «{alias}» termina el {end_date}. Para seguir recibiendo "
        "tu consumo, abre el suministro en Tarifaro y renuévala desde la pestaña Consumo.",
    ),
    (MeterStatus.LINKED, Locale.ENGLISH): (
        "Renew your meter connection",
        "Your Datadis authorisation for “{alias}” ends on {end_date}. To keep your consumption "
        "coming in, open the supply in Tarifaro and renew it from the Usage tab.",
    ),
    (MeterStatus.ERROR, Locale.SPANISH): (
        "Tu contador se ha desconectado",
        "Datadis ya no nos deja leer el consumo de «{alias}». Para autorizarnos de nuevo, abre el "
        "suministro en Tarifaro y ve a la pestaña Consumo.",
    ),
    (MeterStatus.ERROR, Locale.ENGLISH): (
        "Your meter has been disconnected",
        "Datadis no longer lets us read the consumption of “{alias}”. To authorise us again, open "
        "the supply in Tarifaro and go to the Usage tab.",
    ),
    (MeterStatus.NONE, Locale.SPANISH): (
        "No hemos podido conectar tu contador",
        "Tu solicitud para «{alias}» ha caducado sin que viéramos la autorización en Datadis. "
        "Puedes empezar de nuevo en Tarifaro, desde la pestaña Consumo del suministro.",
    ),
    (MeterStatus.NONE, Locale.ENGLISH): (
        "We could not connect your meter",
        "Your request for “{alias}” expired before the authorisation appeared in Datadis. "
        "You can start again in Tarifaro, from the supply's Usage tab.",
    ),
}


def send_due_reminders(now: datetime) -> None:
    """A reminder that SMTP refuses stays due for the next call."""
    is_ending = Q(authorization_end__lte=timezone.localdate(now) + RENEWAL_PERIOD)
    due_links = MeterLink.objects.filter(is_ending | Q(next_run_at=None), reminded_at=None)
    for link in due_links.select_related("supply__user"):
        try:
            with transaction.atomic():
                if due_links.filter(id=link.id).update(reminded_at=now):
                    send_reminder(link)
        except OSError as error:
            logger.error("The reminder of meter link %s raised %s.", link.id, type(error).__name__)


def send_reminder(link: MeterLink) -> None:
    supply = link.supply
    subject, body = MESSAGES[supply.meter_status, supply.user.locale]
    end_date = link.authorization_end and f"{link.authorization_end:%d/%m/%Y}"
    send_mail(
        subject, body.format(alias=supply.alias, end_date=end_date), None, [supply.user.email]
    )
