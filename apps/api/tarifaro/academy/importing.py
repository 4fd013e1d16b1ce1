from django.db import transaction

from tarifaro.academy.models import Course, Guide, Lesson, Question
from tarifaro.core.content import ContentError, parse_document, pop_tables, save_table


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
