from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from tarifaro.academy.models import (
    PASSING_SCORE,
    Certificate,
    Course,
    CourseProgress,
    Guide,
    Lesson,
    LessonCompletion,
    Question,
)
from tarifaro.accounts.models import User
from tarifaro.core.content import ContentError, parse_document, pop_tables, save_table
from tarifaro.core.errors import ApplicationError, ConflictError

PDF_SIGNATURE = b"%PDF-"
MAX_CERTIFICATE_BYTES = 2 * 1024 * 1024


def complete_lesson(user: User, lesson: Lesson) -> None:
    LessonCompletion.objects.get_or_create(user=user, lesson=lesson)


@transaction.atomic
def store_certificate(
    user: User, course: Course, *, holder_name: str, score: int, file: UploadedFile
) -> Certificate:
    """Store `file` as the user's certificate of `course`, replacing any earlier one."""
    progress = CourseProgress.objects.select_for_update().filter(user=user, course=course).first()
    if not progress or not PASSING_SCORE <= score <= progress.score:
        raise ConflictError("course_not_passed", f"The user has not passed with score {score}.")
    if (file.size or 0) > MAX_CERTIFICATE_BYTES or file.read(len(PDF_SIGNATURE)) != PDF_SIGNATURE:
        raise ApplicationError(
            "certificate_invalid", f"file must be a PDF of at most {MAX_CERTIFICATE_BYTES} bytes."
        )

    Certificate.objects.filter(progress=progress).delete()
    certificate = Certificate(progress=progress, holder_name=holder_name, score=score)
    certificate.file.save(f"{certificate.id}.pdf", file)
    return certificate


@transaction.atomic
def import_academy(content: bytes) -> int:
    """Save the guides and courses of a TOML file and return their count. Deletes nothing."""
    document = parse_document(content, {"guides", "courses"})
    guides, courses = pop_tables(document, "guides"), pop_tables(document, "courses")
    for table in guides:
        save_table(Guide, table)
    for table in courses:
        lessons, questions = pop_tables(table, "lessons"), pop_tables(table, "questions")
        if not lessons or not questions:
            raise ContentError(f"course {table['slug']!r}: lessons and questions are required.")
        course = save_table(Course, table)
        for lesson in lessons:
            save_table(Lesson, lesson, course=course)
        for question in questions:
            save_table(Question, question, course=course)
    return len(guides) + len(courses)
