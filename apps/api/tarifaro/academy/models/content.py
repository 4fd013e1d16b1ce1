from django.contrib.postgres.fields import ArrayField
from django.db import models

from tarifaro.academy.models.choices import ContentIcon, LinkedScreen
from tarifaro.core.models import UuidModel

BODY_HELP = (
    "One paragraph per line. Prefixes: '# ' heading, '- ' bullet, '1. ' step, '> ' tip, "
    "'= ' example, '[periods] ' caption of the period timetable."
)


class TitledModel(UuidModel):
    slug = models.SlugField(unique=True)
    position = models.PositiveSmallIntegerField()
    title_es = models.CharField(max_length=80)
    title_en = models.CharField(max_length=80)
    summary_es = models.CharField(max_length=160)
    summary_en = models.CharField(max_length=160)

    class Meta:
        abstract = True
        ordering = ["position", "slug"]

    def __str__(self) -> str:
        return self.title_es


class Article(TitledModel):
    body_es = models.TextField(help_text=BODY_HELP)
    body_en = models.TextField(help_text=BODY_HELP)
    screen = models.CharField(max_length=20, choices=LinkedScreen)

    class Meta(TitledModel.Meta):
        abstract = True


class Guide(Article):
    icon = models.CharField(max_length=20, choices=ContentIcon)


class Course(TitledModel):
    icon = models.CharField(max_length=20, choices=ContentIcon)
    is_published = models.BooleanField(
        default=True, help_text="If unset, only the users who took its quiz see the course."
    )


class Lesson(Article):
    course = models.ForeignKey(Course, on_delete=models.CASCADE, related_name="lessons")


class Question(UuidModel):
    course = models.ForeignKey(Course, on_delete=models.CASCADE, related_name="questions")
    slug = models.SlugField(unique=True)
    position = models.PositiveSmallIntegerField()
    text_es = models.CharField(max_length=200)
    text_en = models.CharField(max_length=200)
    options_es = ArrayField(models.CharField(max_length=120), help_text="One per line.")
    options_en = ArrayField(models.CharField(max_length=120), help_text="In the same order.")
    correct_index = models.PositiveSmallIntegerField(help_text="0 is the first option.")
    explanation_es = models.TextField()
    explanation_en = models.TextField()

    class Meta:
        ordering = ["position", "slug"]
        constraints = [
            models.CheckConstraint(
                name="question_option_counts_match",
                condition=models.Q(options_es__len=models.F("options_en__len")),
                violation_error_message="options_es and options_en must have the same length.",
            ),
            models.CheckConstraint(
                name="question_correct_index_in_range",
                condition=models.Q(options_es__len__gt=models.F("correct_index")),
                violation_error_message="correct_index must be less than the option count.",
            ),
        ]

    def __str__(self) -> str:
        return self.text_es
