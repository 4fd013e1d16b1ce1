"""The result at every position of the two sliders, so that moving one needs no request."""

from dataclasses import dataclass

from tarifaro.comparisons.power.changes import PowerChange, PowerChangePricer
from tarifaro.comparisons.power.demand import PeriodDemand, load_demands
from tarifaro.pricing.power import count_exceeded_hours, list_selectable_powers
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot


@dataclass(frozen=True)
class PowerOption:
    power_kw: float
    # Within the option's own period.
    exceeded_hour_count: int
    change: PowerChange


@dataclass(frozen=True)
class PowerOptions:
    """`p1` varies P1 with P2 at `power_p2_kw`, and `p2` varies P2 with P1 at `power_p1_kw`.

    The two savings cannot be added: the tax rate and a virtual battery depend on both powers.
    """

    power_p1_kw: float
    power_p2_kw: float
    p1: list[PowerOption]
    p2: list[PowerOption]


def list_power_options(
    supply: Supply, p1_kw: float, p2_kw: float, prices: PriceSnapshot
) -> PowerOptions:
    p1, p2 = load_demands(supply, prices.today)
    powers_kw = list_selectable_powers(p1.contracted_kw, p2.contracted_kw, p1_kw, p2_kw)
    changes = PowerChangePricer(supply, prices).price_changes(
        [(power_kw, p2_kw) for power_kw in powers_kw]
        + [(p1_kw, power_kw) for power_kw in powers_kw]
    )

    def build_options(demand: PeriodDemand, changes: list[PowerChange]) -> list[PowerOption]:
        counts = count_exceeded_hours(demand.hourly_kw, powers_kw)
        return list(map(PowerOption, powers_kw.tolist(), counts.tolist(), changes))

    return PowerOptions(
        power_p1_kw=p1_kw,
        power_p2_kw=p2_kw,
        p1=build_options(p1, changes[: len(powers_kw)]),
        p2=build_options(p2, changes[len(powers_kw) :]),
    )
