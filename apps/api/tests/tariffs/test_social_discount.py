from datetime import date

import pytest

from tarifaro.pricing.social_discount import Applicant
from tarifaro.tariffs.social_discount import assess_applicant


@pytest.fixture
def get_assessment(client, regulated_rates):
    def post_applicant(**values):
        applicant = {"adult_count": 1, "minor_count": 0, "annual_income_eur": 0, **values}
        return client.post("/social-discount/assessments", applicant).json()

    return post_applicant


@pytest.mark.parametrize(
    ("adult_count", "minor_count", "expected"),
    [
        (1, 0, (12600, 1587)),
        (2, 0, (15120, 1587)),
        (1, 1, (25200, 2222)),
        (2, 2, (23520, 2698)),
        (1, 3, (33600, 4761)),
    ],
)
def test_limits_follow_the_household(get_assessment, adult_count, minor_count, expected):
    assessment = get_assessment(adult_count=adult_count, minor_count=minor_count)

    assert (assessment["income_limit_eur"], assessment["annual_limit_kwh"]) == expected


@pytest.mark.parametrize(
    ("income_eur", "circumstances", "expected"),
    [
        (6300, {}, (57.5, "income")),
        (12600, {}, (42.5, "income")),
        (12601, {}, (0, "income_above_limit")),
        (21000, {"has_special_circumstance": True}, (42.5, "income")),
        (90000, {"is_large_family": True}, (42.5, "large_family")),
        (16800, {"is_large_family": True}, (57.5, "large_family")),
        (8400, {"has_minimum_pension": True}, (57.5, "minimum_pension")),
        (13000, {"has_minimum_living_income": True}, (42.5, "minimum_living_income")),
        (0, {"is_main_residence": False}, (0, "not_main_residence")),
    ],
)
def test_household_gets_its_best_category(get_assessment, income_eur, circumstances, expected):
    assessment = get_assessment(annual_income_eur=income_eur, **circumstances)

    assert (assessment["discount_percent"], assessment["reason"]) == expected


def test_percentage_is_the_one_in_force_on_the_day(regulated_rates):
    applicant = Applicant(adult_count=1, minor_count=0, annual_income_eur=12000)

    assert assess_applicant(applicant, date(2027, 2, 1)).discount_percent == 35
