from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.shortcuts import get_object_or_404

from tarifaro.academy import results
from tarifaro.academy.models import (
    PASSING_SCORE,
    Certificate,
    ContentIcon,
    Course,
    CourseProgress,
    Guide,
    Lesson,
    LessonCompletion,
    LinkedScreen,
)
from tarifaro.academy.texts import estimate_reading_minutes, get_text, parse_blocks
from tarifaro.accounts.models import User


def list_courses(user: User) -> QuerySet[Course]:
    scored_course_ids = CourseProgress.objects.filter(user=user).values("course_id")
    return Course.objects.filter(Q(is_published=True) | Q(id__in=scored_course_ids))


def get_course(user: User, course_id: UUID) -> Course:
    return get_object_or_404(list_courses(user), id=course_id)


def get_lesson(user: User, lesson_id: UUID) -> Lesson:
    return get_object_or_404(Lesson, id=lesson_id, course__in=list_courses(user))


def get_certificate(user: User, certificate_id: UUID) -> Certificate:
    return get_object_or_404(Certificate, id=certificate_id, progress__user=user)


def list_guide_details(locale: str) -> list[results.GuideDetail]:
    return [
        results.GuideDetail(**vars(describe_article(guide, locale)), icon=ContentIcon(guide.icon))
        for guide in Guide.objects.all()
    ]


def list_course_details(user: User, locale: str) -> list[results.CourseDetail]:
    completed_ids = set(LessonCompletion.objects.filter(user=user).values_list("lesson", flat=True))
    best_results = {
        row.course_id: results.BestQuizResult(row.score, row.scored_on, row.is_passed)
        for row in CourseProgress.objects.filter(user=user)
    }
    certificates = {
        row.progress.course_id: describe_certificate(row)
        for row in Certificate.objects.filter(progress__user=user).select_related("progress")
    }
    # An aggregate query ignores Meta.ordering.
    courses = list_courses(user).annotate(question_count=Count("questions"))
    return [
        results.CourseDetail(
            id=course.id,
            title=get_text(course, "title", locale),
            summary=get_text(course, "summary", locale),
            icon=ContentIcon(course.icon),
            lessons=[
                results.LessonDetail(
                    **vars(describe_article(lesson, locale)),
                    is_completed=lesson.id in completed_ids,
                )
                for lesson in course.lessons.all()
            ],
            question_count=course.question_count,
            passing_score=PASSING_SCORE,
            best_result=best_results.get(course.id),
            certificate=certificates.get(course.id),
        )
        for course in courses.order_by("position", "slug").prefetch_related("lessons")
    ]


def describe_article(article: Guide | Lesson, locale: str) -> results.ArticleDetail:
    body = get_text(article, "body", locale)
    return results.ArticleDetail(
        id=article.id,
        title=get_text(article, "title", locale),
        summary=get_text(article, "summary", locale),
        reading_minutes=estimate_reading_minutes(body),
        blocks=parse_blocks(body),
        screen=LinkedScreen(article.screen),
    )


def describe_certificate(certificate: Certificate) -> results.CertificateDetail:
    return results.CertificateDetail(certificate.id, certificate.holder_name, certificate.score)
