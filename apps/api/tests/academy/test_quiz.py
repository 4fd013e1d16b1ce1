from datetime import timedelta

import pytest

from tests.academy.factories import build_answers, submit_quiz
from tests.factories import NOW, UserFactory, create_client, get_error_code


def test_questions_are_sent_without_answers(client, course):
    question = client.get(f"/courses/{course.id}/questions").json()[0]

    assert question.keys() == {"id", "text", "options"}


def test_score_of_60_fails(client, course):
    result = submit_quiz(client, course, correct_count=6).json()

    assert (result["score"], result["is_passed"]) == (60, False)


def test_score_of_70_passes(client, course):
    result = submit_quiz(client, course, correct_count=7).json()

    assert (result["score"], result["is_passed"]) == (70, True)


def test_only_wrong_answers_are_explained(client, course):
    result = submit_quiz(client, course, correct_count=9).json()

    assert result["mistakes"] == [
        {
            "question_id": str(course.questions.last().id),
            "question": "¿Qué periodo es el domingo?",
            "chosen_option": "Punta",
            "correct_option": "Valle",
            "explanation": "El fin de semana es valle.",
        }
    ]


def test_better_retry_replaces_the_score(client, course):
    submit_quiz(client, course, correct_count=6)

    submit_quiz(client, course, correct_count=9)

    assert client.get("/courses").json()[0]["best_result"]["score"] == 90


def test_worse_retry_keeps_the_score_and_its_date(user, course, time_machine):
    submit_quiz(create_client(user), course, correct_count=8)
    time_machine.move_to(NOW + timedelta(days=1))
    client = create_client(user)

    submit_quiz(client, course, correct_count=3)

    best_result = client.get("/courses").json()[0]["best_result"]
    assert best_result == {"score": 80, "scored_on": "2027-01-08", "is_passed": True}


def test_score_is_private(client, course):
    submit_quiz(create_client(UserFactory()), course, correct_count=8)

    assert client.get("/courses").json()[0]["best_result"] is None


@pytest.mark.parametrize(
    "change_answers",
    [
        pytest.param(lambda answers: answers[1:], id="missing"),
        pytest.param(lambda answers: answers[:1] * 10, id="repeated"),
        pytest.param(lambda answers: [*answers, answers[0]], id="extra"),
        pytest.param(lambda answers: [answers[0] | {"option_index": 2}, *answers[1:]], id="high"),
        pytest.param(lambda answers: [answers[0] | {"option_index": -1}, *answers[1:]], id="low"),
    ],
)
def test_answers_that_do_not_match_the_quiz_are_refused(client, course, change_answers):
    answers = change_answers(build_answers(course, correct_count=10))

    response = client.post(f"/courses/{course.id}/attempts", {"answers": answers})

    assert get_error_code(response) == "quiz_answers_mismatch"
