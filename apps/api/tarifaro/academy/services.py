from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from tarifaro.academy.models import (
    PASSING_SCORE,
    Certificate,
    Course,
    CourseProgress,
    Lesson,
    LessonCompletion,
)
from tarifaro.accounts.models import User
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
