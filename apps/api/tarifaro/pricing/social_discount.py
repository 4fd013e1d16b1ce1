"""Eligibility for the social discount (RD 897/2017, articles 3 and 6 and annex I)."""

from dataclasses import dataclass
from enum import StrEnum


class DiscountCategory(StrEnum):
    VULNERABLE = "vulnerable"
    SEVERELY_VULNERABLE = "severely_vulnerable"


class EligibilityReason(StrEnum):
    INCOME = "income"
    LARGE_FAMILY = "large_family"
    MINIMUM_PENSION = "minimum_pension"
    MINIMUM_LIVING_INCOME = "minimum_living_income"
    INCOME_ABOVE_LIMIT = "income_above_limit"
    NOT_MAIN_RESIDENCE = "not_main_residence"


ANNUAL_LIMITS_KWH = (1587, 2222, 2698, 4761)


@dataclass(frozen=True, kw_only=True)
class Applicant:
    adult_count: int
    minor_count: int
    annual_income_eur: float
    is_main_residence: bool = True
    has_special_circumstance: bool = False
    is_large_family: bool = False
    # Every earner has the minimum pension, and other income is at most 500 EUR a year.
    has_minimum_pension: bool = False
    has_minimum_living_income: bool = False


@dataclass(frozen=True)
class Eligibility:
    category: DiscountCategory | None
    reason: EligibilityReason


def calculate_income_limit(applicant: Applicant, iprem_eur: float) -> float:
    is_single_parent = applicant.adult_count == 1 and applicant.minor_count > 0
    multiplier = 1.5 + 0.3 * (applicant.adult_count - 1) + 0.5 * applicant.minor_count
    if applicant.has_special_circumstance or is_single_parent:
        multiplier += 1
    return round(iprem_eur * multiplier, 2)


def assess_eligibility(applicant: Applicant, iprem_eur: float) -> Eligibility:
    if not applicant.is_main_residence:
        return Eligibility(None, EligibilityReason.NOT_MAIN_RESIDENCE)

    income_eur, limit_eur = (
        applicant.annual_income_eur,
        calculate_income_limit(applicant, iprem_eur),
    )
    # Each reason that applies, with the income up to which the household is severely vulnerable.
    severe_limits_eur = {}
    if income_eur <= limit_eur:
        severe_limits_eur[EligibilityReason.INCOME] = limit_eur / 2
    if applicant.is_large_family:
        severe_limits_eur[EligibilityReason.LARGE_FAMILY] = 2 * iprem_eur
    if applicant.has_minimum_pension:
        severe_limits_eur[EligibilityReason.MINIMUM_PENSION] = iprem_eur
    if applicant.has_minimum_living_income:
        severe_limits_eur[EligibilityReason.MINIMUM_LIVING_INCOME] = limit_eur / 2

    for reason, severe_limit_eur in severe_limits_eur.items():
        if income_eur <= severe_limit_eur:
            return Eligibility(DiscountCategory.SEVERELY_VULNERABLE, reason)
    if severe_limits_eur:
        return Eligibility(DiscountCategory.VULNERABLE, next(iter(severe_limits_eur)))
    return Eligibility(None, EligibilityReason.INCOME_ABOVE_LIMIT)


def get_annual_limit_kwh(applicant: Applicant) -> int:
    """Return the kWh a year to which the discount applies."""
    member_count = applicant.adult_count + applicant.minor_count
    if member_count >= 5 or applicant.minor_count >= 3 or applicant.is_large_family:
        return ANNUAL_LIMITS_KWH[3]
    if member_count == 4 or applicant.minor_count == 2:
        return ANNUAL_LIMITS_KWH[2]
    if member_count == 3 or applicant.minor_count == 1 or applicant.has_minimum_pension:
        return ANNUAL_LIMITS_KWH[1]
    return ANNUAL_LIMITS_KWH[0]
