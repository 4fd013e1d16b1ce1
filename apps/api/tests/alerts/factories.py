import factory

from tarifaro.alerts.models import Alert
from tests.factories import NOW, SupplyFactory, TariffFactory


class AlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Alert

    supply = factory.SubFactory(SupplyFactory)
    tariff = factory.SubFactory(TariffFactory)
    saving_eur = 45
    current_annual_eur = 900
    sent_at = NOW
