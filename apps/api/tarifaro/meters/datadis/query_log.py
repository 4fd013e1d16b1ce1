"""The 24-hour rule: Datadis refuses a repeated query, even one that failed or timed out."""

from datetime import datetime, timedelta

from django.utils.crypto import salted_hmac

from tarifaro.meters.models import DatadisQuery

# The margin covers the request's latency and a difference between the clocks.
QUERY_INTERVAL = timedelta(hours=24, minutes=5)


def claim_query(query_key: str, now: datetime) -> bool:
    """Record a query before it is sent. Return False if it was sent within QUERY_INTERVAL."""
    DatadisQuery.objects.filter(sent_at__lte=now - QUERY_INTERVAL).delete()
    query_hash = salted_hmac("meters.query", query_key, algorithm="sha256").hexdigest()
    _, is_new = DatadisQuery.objects.get_or_create(pk=query_hash, defaults={"sent_at": now})
    return is_new
