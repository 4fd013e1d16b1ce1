from uuid import UUID

from django.conf import settings
from django.db import models

from tarifaro.academy.models.content import Course, Lesson
from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.files import build_user_file_path
from tarifaro.core.models import UuidModel

PASSING_SCORE = 70


class LessonCompletion(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    lesson = models.ForeignKey(Lesson, on_delete=models.CASCADE)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "lesson"], name="lesson_completion_is_unique"),
        ]

    def __str__(self) -> str:
        return str(self.lesson_id)


class CourseProgress(models.Model):
    """A user's best quiz score in a course, as a percentage."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    # Deleting a course in the admin must not delete users' certificates.
    course = models.ForeignKey(Course, on_delete=models.PROTECT)
    score = models.PositiveSmallIntegerField()
    scored_on = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "course"], name="course_progress_is_unique"),
            build_range_constraint("score", 0, 100),
        ]

    def __str__(self) -> str:
        return f"{self.score}%"

    @property
    def is_passed(self) -> bool:
        return self.score >= PASSING_SCORE


class Certificate(UuidModel):
    """The PDF that the app printed, with the name and the score that it shows."""

    progress = models.OneToOneField(CourseProgress, on_delete=models.CASCADE)
    holder_name = models.CharField(max_length=80)
    score = models.PositiveSmallIntegerField()
    file = models.FileField(upload_to=build_user_file_path)

    class Meta:
        constraints = [build_range_constraint("score", PASSING_SCORE, 100)]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def user_id(self) -> UUID:
        return self.progress.user_id
