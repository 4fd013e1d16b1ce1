import math
import tomllib
from pathlib import Path

import pytest

from tarifaro.pricing.bill import BillInput, Taxes, calculate_bill
from tarifaro.pricing.lines import Line, LineCode
from tarifaro.pricing.zones import IndirectTax

CASES = tomllib.loads((Path(__file__).parent / "reference_bills.toml").read_text())


def build_bill_input(case):
    def build_lines(key, code, price_divisor=1):
        return [
            Line(code, math.prod(quantities), unit_price=price / price_divisor)
            for *quantities, price in case.get(key, [])
        ]

    vat_rate = case["vat_rate"]
    return BillInput(
        taxes=Taxes(IndirectTax.VAT, vat_rate, vat_rate, case["electricity_tax_rate"], 0.001),
        import_kwh=case.get("import_kwh", 0),
        fixed_term=[
            *build_lines("daily_power", LineCode.POWER_P1),
            *build_lines("annual_power", LineCode.POWER_P1, price_divisor=365),
        ],
        energy=build_lines("energy", LineCode.ENERGY),
        surcharges=build_lines("surcharges", LineCode.SURCHARGE),
        energy_discount_rates=case.get("discount_rates", []),
        surplus=build_lines("surplus", LineCode.SURPLUS),
        social_financing=build_lines("social_financing", LineCode.SOCIAL_FINANCING),
        services=[
            *build_lines("meter_rental", LineCode.METER_RENTAL),
            *build_lines("fees", LineCode.SUPPLIER_FEE),
        ],
    )


@pytest.mark.parametrize("case", CASES.values(), ids=CASES.keys())
def test_reference_bill_is_reproduced_to_the_cent(case):
    bill = calculate_bill(build_bill_input(case))

    amounts = {line.code: line.amount_eur for line in bill.lines}
    assert {
        "excise": amounts[LineCode.ELECTRICITY_TAX],
        "vat": amounts[LineCode.VAT],
        "total": bill.total_eur,
    } == case["expected"]
