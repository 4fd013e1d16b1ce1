"""Syncs of the whole 24 months, and what the screens then show."""

from datetime import date

from tarifaro.bills.models import Bill
from tests.factories import TariffFactory
from tests.meters.builders import build_hours, get_meter_state


def test_first_sync_reads_24_months_newest_first(datadis, meter, run_scheduler):
    run_scheduler()

    months = datadis.list_requested_months()
    assert (len(months), months[:2], months[-1]) == (24, ["2027/01", "2026/12"], "2025/02")


def test_400_synced_days_rank_the_offers(client, supply, meter, run_scheduler, regulated_rates):
    current, middle, best = (TariffFactory(energy_price_p1=price) for price in (0.2, 0.15, 0.1))
    client.patch(f"/supplies/{supply.id}", {"current_tariff_id": current.id})
    meter.hours = build_hours(date(2025, 12, 3), day_count=400)

    run_scheduler()

    comparison = client.post("/comparisons", {"supply_id": supply.id}).json()
    first, second, *_ = comparison["results"]
    assert supply.hours.count() == 9600
    assert [first["tariff_id"], second["tariff_id"]] == [str(best.id), str(middle.id)]
    assert first["saving_eur"] == round(comparison["current_annual_eur"] - first["annual_eur"], 2)
    # 4,380 kWh x 0.10 EUR, with electricity tax and VAT.
    assert round(first["saving_eur"]) == 557


def test_first_month_of_a_contract_fails_as_a_gap(supply, meter, run_scheduler):
    meter.contract_start = date(2026, 3, 29)
    meter.hours = build_hours(date(2026, 3, 30), day_count=32)

    run_scheduler()

    state = get_meter_state(supply)
    assert supply.hours.count() == 720
    assert (state["status"], state["link"]["problem"]) == ("linked", None)


def test_absent_days_are_shown_as_missing(client, supply, meter, run_scheduler, regulated_rates):
    meter.hours = build_hours(date(2026, 12, 1), 23) + build_hours(date(2026, 12, 26), 6)

    run_scheduler()

    report = client.get("/consumption", {"supply_id": supply.id}).json()["report"]
    assert report["gap_hour_count"] == 48
    assert report["buckets"][23]["hourly_kwh"] == [None] * 24


def test_synced_power_leaves_an_earlier_bill_unchanged(supply, meter, run_scheduler):
    Bill.objects.create(
        supply=supply,
        period_start="2026-05-01",
        period_end="2026-06-01",
        total_eur=70,
        energy_kwh=1,
    )
    stored_bill = Bill.objects.values().get()
    meter.powers_kw = (3.3, 3.3)

    run_scheduler()

    assert Bill.objects.values().get() == stored_bill


def test_comparison_uses_the_synced_power(client, supply, meter, run_scheduler, regulated_rates):
    meter.powers_kw = (3.3, 3.3)
    meter.hours = build_hours(date(2026, 11, 1), day_count=40)

    run_scheduler()

    breakdown = client.get(f"/supplies/{supply.id}/offers/{TariffFactory().id}").json()
    assert {line["code"]: line["quantity"] for line in breakdown["lines"]}["power_p1"] == 132
