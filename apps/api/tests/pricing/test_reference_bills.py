import math
import tomllib
from pathlib import Path

import pytest

from tarifaro.pricing.bill import BillInput, calculate_bill
from tarifaro.pricing.lines import Line, LineCode
from tarifaro.pricing.rates import ElectricityTax, HydrocarbonTax, Taxes
from tarifaro.pricing.zones import IndirectTax

CASES = tomllib.loads((Path(__file__).parent / "reference_bills.toml").read_text())


def build_bill_input(case):
    def build_lines(key, code, price_divisor=1):
        return [
            Line(code, math.prod(quantities), unit_price=price / price_divisor)
            for *quantities, price in case.get(key, [])
        ]

    vat_rate = case["vat_rate"]
    if "hydrocarbon_tax_price" in case:
        excise = HydrocarbonTax(case["hydrocarbon_tax_price"])
    else:
        excise = ElectricityTax(case["electricity_tax_rate"], minimum_eur_per_kwh=0.001)
    return BillInput(
        taxes=Taxes(IndirectTax.VAT, vat_rate, vat_rate, excise),
        import_kwh=case.get("import_kwh", 0),
        fixed_term=[
            *build_lines("daily_power", LineCode.POWER_P1),
            *build_lines("annual_power", LineCode.POWER_P1, price_divisor=365),
            *build_lines("gas_fixed_term", LineCode.GAS_FIXED_TERM),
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
        "excise": amounts.get(LineCode.ELECTRICITY_TAX) or amounts[LineCode.HYDROCARBON_TAX],
        "vat": amounts[LineCode.VAT],
        "total": bill.total_eur,
    } == pytest.approx(case["expected"], abs=case.get("tolerance_eur", 0) + 1e-9)
