from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any

from django.utils import timezone

from dev.demo.consumption import HomeProfile, generate_hours
from tarifaro.accounts.models import User
from tarifaro.consumption.models import Source
from tarifaro.consumption.services import store_hours
from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import MADRID
from tarifaro.supplies.services import create_supply
from tarifaro.tariffs.models import Tariff

HISTORY = timedelta(days=400)


def seed_supplies(user: User, now: datetime) -> None:
    def seed_home(profile: HomeProfile, tariff_name: str, power_kw: str, **values: Any) -> None:
        values["power_p1_kw"] = values["power_p2_kw"] = Decimal(power_kw)
        values["current_tariff_id"] = Tariff.objects.get(name=tariff_name).id
        supply = create_supply(user, values, now)
        end = get_day_start(timezone.localdate(now) - timedelta(days=1), MADRID)
        store_hours(supply, generate_hours(profile, end - HISTORY, end), Source.METER, now)

    seed_home(
        HomeProfile(annual_kwh=3100, peak_kw=4.2),
        tariff_name="Plan Online",
        power_kw="5.75",
        alias="Piso",
        cups="ES0021000000000001RK",
        postcode="28012",
    )
    seed_home(
        HomeProfile(annual_kwh=6200, peak_kw=6.5, solar_kwp=4),
        tariff_name="Octopus Solar",
        power_kw="6.9",
        alias="Casa con placas",
        cups="ES0291000000000001DN0F",
        postcode="41013",
        has_solar=True,
        has_electric_vehicle=True,
    )
    seed_home(
        HomeProfile(annual_kwh=850, peak_kw=3),
        tariff_name="Tarifa Clásica",
        power_kw="4.6",
        alias="Casa de la playa",
        cups="ES1234123456789012JY",
        postcode="03700",
        second_home=True,
        seasonal=True,
    )
    gas_values = {
        "kind": "gas",
        "alias": "Gas del piso",
        "cups": "ES0230901000012345JM",
        "postcode": "28012",
        "annual_gas_kwh": 7400,
        "current_tariff_id": Tariff.objects.get(name="Gas Hogar", gas_toll_band="rl2").id,
    }
    create_supply(user, gas_values, now)
