from datetime import datetime, timedelta

from django.core.management import call_command

from tarifaro.academy.models import Lesson
from tarifaro.academy.services import complete_lesson
from tarifaro.accounts.models import User
from tarifaro.support.models import TicketStatus


def seed_academy(user: User) -> None:
    call_command("import_academy")
    for lesson in Lesson.objects.filter(course__slug="bill")[:2]:
        complete_lesson(user, lesson)


def seed_support(user: User, now: datetime) -> None:
    call_command("import_faq")
    created_at, answered_at = now - timedelta(days=6), now - timedelta(days=5)
    user.tickets.create(
        subject="Me faltan dos días de consumo",
        body="Tengo el contador conectado, pero no veo ni ayer ni anteayer. ¿He hecho algo mal?",
        status=TicketStatus.ANSWERED,
        answer=(
            "Está todo bien. Tu distribuidora publica las lecturas con uno o dos días de retraso, "
            "y aparecerán solas en cuanto las tenga."
        ),
        created_at=created_at,
        support_mailed_at=created_at,
        answered_at=answered_at,
        user_mailed_at=answered_at,
    )
