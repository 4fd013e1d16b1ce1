from dataclasses import dataclass
from datetime import date

from tarifaro.pricing.social_discount import (
    Applicant,
    DiscountCategory,
    EligibilityReason,
    assess_eligibility,
    calculate_income_limit,
    get_annual_limit_kwh,
)
from tarifaro.tariffs.models import RateCode
from tarifaro.tariffs.rates import SOCIAL_DISCOUNT_CODES, RateTable, load_rates


@dataclass(frozen=True)
class Assessment:
    category: DiscountCategory | None
    reason: EligibilityReason
    income_limit_eur: float
    annual_limit_kwh: int
    discount_percent: float
    percent_valid_to: date | None


def assess_applicant(applicant: Applicant, today: date) -> Assessment:
    table = RateTable(load_rates(today), today)
    iprem_eur = table.get_value(RateCode.IPREM)
    eligibility = assess_eligibility(applicant, iprem_eur)
    rate_code = SOCIAL_DISCOUNT_CODES[eligibility.category] if eligibility.category else None
    return Assessment(
        category=eligibility.category,
        reason=eligibility.reason,
        income_limit_eur=calculate_income_limit(applicant, iprem_eur),
        annual_limit_kwh=get_annual_limit_kwh(applicant),
        discount_percent=round(100 * table.get_value(rate_code), 2) if rate_code else 0,
        percent_valid_to=table.rates[rate_code].valid_to if rate_code else None,
    )
