from django.conf import settings
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.core.validators import MaxLengthValidator
from django.db import models

from tarifaro.academy.models import LinkedScreen
from tarifaro.core.models import UuidModel

# With the question and the day's prices, an answer must fit Telegram's 4,096 characters.
ANSWER_VALIDATORS = [MaxLengthValidator(2000)]
KEYWORDS_HELP = "Other words that people use for this question. Searched, but never shown."


class FaqCategory(models.TextChoices):
    """In display order."""

    APP = "app"
    TARIFFS = "tariffs"
    BILLS = "bills"
    POWER = "power"
    METER = "meter"
    SOCIAL_DISCOUNT = "social_discount"
    SOLAR = "solar"
    GAS = "gas"
    ACCOUNT = "account"


def get_search_config(locale: str) -> str:
    """Name the text search configuration, which the first migration creates."""
    return f"unaccented_{locale}"


def build_search_field(locale: str) -> models.GeneratedField:
    config = get_search_config(locale)
    return models.GeneratedField(
        expression=SearchVector(f"question_{locale}", config=config, weight="A")
        + SearchVector(f"keywords_{locale}", config=config, weight="B")
        + SearchVector(f"answer_{locale}", config=config, weight="C"),
        output_field=SearchVectorField(),
        db_persist=True,
    )


class FaqEntry(UuidModel):
    slug = models.SlugField(unique=True)
    category = models.CharField(max_length=20, choices=FaqCategory)
    position = models.PositiveSmallIntegerField()
    question_es = models.CharField(max_length=160)
    answer_es = models.TextField(validators=ANSWER_VALIDATORS)
    keywords_es = models.TextField(blank=True, help_text=KEYWORDS_HELP)
    question_en = models.CharField(max_length=160)
    answer_en = models.TextField(validators=ANSWER_VALIDATORS)
    keywords_en = models.TextField(blank=True, help_text=KEYWORDS_HELP)
    screen = models.CharField(
        max_length=20,
        choices=LinkedScreen,
        blank=True,
        help_text="With Prices, the chat assistant adds the day's prices to the answer.",
    )
    search_es = build_search_field("es")
    search_en = build_search_field("en")

    class Meta:
        ordering = ["position", "slug"]
        verbose_name = "FAQ entry"
        verbose_name_plural = "FAQ entries"

    def __str__(self) -> str:
        return self.question_es


class TicketStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(UuidModel):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="tickets"
    )
    subject = models.CharField(max_length=120)
    body = models.TextField(max_length=5000)
    status = models.CharField(max_length=10, choices=TicketStatus, default=TicketStatus.OPEN)
    answer = models.TextField(
        blank=True, help_text="Shown in the app. The first version saved is also emailed."
    )
    created_at = models.DateTimeField()
    answered_at = models.DateTimeField(null=True, editable=False)
    # NULL until the SMTP server accepts the message. See `mail`.
    support_mailed_at = models.DateTimeField(null=True, editable=False)
    user_mailed_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        ordering = ["-created_at"]
        constraints = [
            models.CheckConstraint(
                name="answered_ticket_has_answer",
                condition=~models.Q(status=TicketStatus.ANSWERED, answer=""),
                violation_error_message="answer is required when status is answered.",
            ),
        ]

    def __str__(self) -> str:
        # The admin's change log keeps this text after the user's account is deleted.
        return f"Ticket {self.id}"
