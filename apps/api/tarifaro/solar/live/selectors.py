from dataclasses import dataclass, fields
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from tarifaro.solar.inverters.makers import Maker
from tarifaro.solar.inverters.protocol import PowerFlows
from tarifaro.solar.live.coverage import MAX_READING_INTERVAL, sum_energy_kwh
from tarifaro.solar.models import SolarLink, SolarLinkStatus
from tarifaro.supplies.models import Supply


@dataclass(frozen=True)
class SolarChartPoint:
    """`clock_minute` counts from local midnight. A point without values marks a gap."""

    clock_minute: int
    pv_w: float | None
    load_w: float | None


@dataclass(frozen=True)
class SolarDay:
    """The totals count only the time that the readings cover."""

    date: date
    points: list[SolarChartPoint]
    production_kwh: float | None
    consumption_kwh: float | None


@dataclass(frozen=True)
class SolarLinkState:
    id: UUID
    maker: Maker
    status: SolarLinkStatus
    last_reading: PowerFlows | None
    today: SolarDay


@dataclass(frozen=True)
class SolarLive:
    link: SolarLinkState | None


def get_solar_live(supply: Supply, now: datetime) -> SolarLive:
    link = SolarLink.objects.filter(supply=supply).defer("credentials", "client_state").first()
    if link is None:
        return SolarLive(link=None)
    readings = list_readings(link)
    state = SolarLinkState(
        id=link.id,
        maker=Maker(link.maker),
        status=SolarLinkStatus(link.status),
        last_reading=readings[-1] if readings else None,
        today=summarize_day(readings, supply.zone.time_zone, now),
    )
    return SolarLive(state)


def list_readings(link: SolarLink) -> list[PowerFlows]:
    field_names = [field.name for field in fields(PowerFlows)]
    return [PowerFlows(*row) for row in link.readings.order_by("ts").values_list(*field_names)]


def summarize_day(readings: list[PowerFlows], time_zone: ZoneInfo, now: datetime) -> SolarDay:
    today = now.astimezone(time_zone).date()
    readings = [reading for reading in readings if reading.ts.astimezone(time_zone).date() == today]
    return SolarDay(
        date=today,
        points=list_chart_points(readings, time_zone),
        production_kwh=sum_energy_kwh((reading.ts, reading.pv_w) for reading in readings),
        consumption_kwh=sum_energy_kwh((reading.ts, reading.load_w) for reading in readings),
    )


def list_chart_points(readings: list[PowerFlows], time_zone: ZoneInfo) -> list[SolarChartPoint]:
    points: list[SolarChartPoint] = []
    for index, reading in enumerate(readings):
        local_time = reading.ts.astimezone(time_zone)
        minute = local_time.hour * 60 + local_time.minute
        # The axis shows clock time, so it has no room for the hour that October repeats.
        if points and minute <= points[-1].clock_minute:
            continue
        if points and reading.ts - readings[index - 1].ts > MAX_READING_INTERVAL:
            points.append(SolarChartPoint((points[-1].clock_minute + minute) // 2, None, None))
        points.append(SolarChartPoint(minute, reading.pv_w, reading.load_w))
    return points
