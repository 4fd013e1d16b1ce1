from tarifaro.academy.models.choices import ContentIcon, LinkedScreen
from tarifaro.academy.models.content import Course, Guide, Lesson, Question
from tarifaro.academy.models.progress import (
    PASSING_SCORE,
    Certificate,
    CourseProgress,
    LessonCompletion,
)

__all__ = [
    "PASSING_SCORE",
    "Certificate",
    "ContentIcon",
    "Course",
    "CourseProgress",
    "Guide",
    "Lesson",
    "LessonCompletion",
    "LinkedScreen",
    "Question",
]
