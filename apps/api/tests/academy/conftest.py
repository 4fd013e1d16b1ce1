import pytest

from tests.academy.factories import CourseFactory, QuestionFactory


@pytest.fixture
def course(db):
    course = CourseFactory()
    QuestionFactory.create_batch(10, course=course)
    return course
