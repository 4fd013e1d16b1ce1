"""A new model goes either in SHARED_MODELS or, with one row, in `create_user_rows`."""

from dataclasses import asdict
from datetime import date

from django.apps import apps
from django.contrib.admin.models import ADDITION, LogEntry
from django.core.files.base import ContentFile

from tarifaro.academy.models import Certificate, CourseProgress, LessonCompletion
from tarifaro.accounts.models import Authenticator, Session, SignInChallenge, SocialIdentity
from tarifaro.alerts.models import SupplyCheck
from tarifaro.bills.models import Bill, BillDraft
from tarifaro.comparisons.models import Comparison
from tarifaro.meters.models import MaximumDemand, MeterLink, MeterMonth
from tarifaro.solar.design.results import SolarDesignSummary
from tarifaro.solar.models import SolarDesign, SolarLink, SolarReading
from tarifaro.stations.models import SavedPlace
from tarifaro.support.models import SupportTicket
from tarifaro.tariffs.models import Tariff
from tests.academy.factories import LessonFactory
from tests.alerts.factories import AlertFactory
from tests.factories import NOW, SupplyFactory, TariffFactory, UserFactory, create_hours

# The value of every credential and hash. An authenticator key must be base32.
SECRET = "SECRETSECRETSECRETSECRETSECRETSE"
SHARED_MODELS = {
    "academy.Course",
    "academy.Guide",
    "academy.Lesson",
    "academy.Question",
    "auth.Group",
    "auth.Permission",
    "contenttypes.ContentType",
    "meters.DatadisLogin",
    "stations.Station",
    "stations.StationProduct",
    "supplies.Postcode",
    "support.FaqEntry",
    "tariffs.MarketPrice",
    "tariffs.Promotion",
    "tariffs.RegulatedRate",
    "tariffs.Supplier",
    "weather.DailyTemperature",
    "weather.WeatherStation",
    # Short-lived credentials and hashes that belong to no account.
    "accounts.EmailCode",
    "accounts.SignInNonce",
    "core.StoredResponse",
    "meters.DatadisQuery",
    "sessions.Session",
}
USER_MODELS = [model for model in apps.get_models() if model._meta.label not in SHARED_MODELS]


def create_user_rows():
    """Create a user who has a row in each of USER_MODELS and a file in each FileField."""
    user = UserFactory(password=SECRET)
    create_account_rows(user)
    create_academy_rows(user)
    tariff = TariffFactory(supplier=None, owner=user)
    supply = SupplyFactory(user=user, current_tariff=tariff)
    create_supply_rows(supply)
    create_meter_rows(supply)
    create_solar_rows(supply)
    return user


def create_account_rows(user):
    Session.objects.create(user=user, refreshed_at=NOW)
    SocialIdentity.objects.create(user=user, provider="google", auth_subject=user.email)
    Authenticator.objects.create(
        user=user, secret=SECRET, recovery_code_hashes=[SECRET], confirmed_at=NOW
    )
    SignInChallenge.objects.create(user=user, token_hash=SECRET + user.id.hex, expires_at=NOW)
    LogEntry.objects.create(user=user, action_flag=ADDITION)
    BillDraft.objects.create(user=user, file=build_file(user), content_type="application/pdf")
    SavedPlace.objects.create(user=user, kind="ev", external_id="1", name="Hotel", lat=40, lon=-3)
    SupportTicket.objects.create(user=user, subject="Asunto", body="Mensaje", created_at=NOW)


def create_academy_rows(user):
    lesson = LessonFactory()
    LessonCompletion.objects.create(user=user, lesson=lesson)
    progress = CourseProgress.objects.create(
        user=user, course=lesson.course, score=80, scored_on=NOW.date()
    )
    Certificate.objects.create(progress=progress, score=80, file=build_file(user))


def create_supply_rows(supply):
    create_hours(supply, day_count=1)
    Comparison.objects.create(supply=supply, run_at=NOW, data_changed_at=NOW)
    AlertFactory(supply=supply, tariff=Tariff.objects.filter(owner=None).first() or TariffFactory())
    SupplyCheck.objects.create(supply=supply, checked_at=NOW)
    Bill.objects.create(
        supply=supply,
        period_start=date(2026, 11, 30),
        period_end=date(2026, 12, 31),
        content_type="application/pdf",
        total_eur=80,
        energy_kwh=300,
        file=build_file(supply.user),
    )


def create_meter_rows(supply):
    link = MeterLink.objects.create(supply=supply, holder_nif=SECRET, requested_at=NOW)
    MeterMonth.objects.create(link=link, month=date(2026, 12, 1), attempted_at=NOW)
    MaximumDemand.objects.create(supply=supply, month=date(2026, 12, 1))


def create_solar_rows(supply):
    link = SolarLink.objects.create(
        supply=supply, maker="huawei", credentials=SECRET, client_state=SECRET, polled_at=NOW
    )
    SolarReading.objects.create(link=link, ts=NOW, pv_w=900)
    summary = SolarDesignSummary(
        production_kwh=4800, baseline_eur=900, saving_eur=450, payback_years=10, is_best_case=False
    )
    SolarDesign.objects.create(
        supply=supply,
        kwp=3,
        tilt=30,
        azimuth=180,
        battery_kwh=0,
        results=asdict(summary),
        calculated_at=NOW,
    )


def build_file(user):
    return ContentFile(str(user.id).encode(), name="document.pdf")
