"""The operator's login. Three refused logins lock the account, so a refusal is final."""

import logging
from datetime import datetime, timedelta

import httpx
from django.conf import settings
from django.db import transaction
from django.utils.crypto import salted_hmac
from stdnum.es import nif

from tarifaro.meters.datadis.errors import OperatorLoginError
from tarifaro.meters.models import DatadisLogin

logger = logging.getLogger(__name__)

# Datadis states 24 hours.
TOKEN_LIFETIME = timedelta(hours=23)
MIN_LOGIN_INTERVAL = timedelta(minutes=15)


def is_datadis_configured() -> bool:
    return all([settings.DATADIS_URL, settings.DATADIS_USERNAME, settings.DATADIS_PASSWORD])


def get_operator_nif() -> str:
    return nif.compact(settings.DATADIS_USERNAME)


def get_token(http_client: httpx.Client, now: datetime, rejected_token: str = "") -> str:
    """Return the shared token. Log in first if it has expired or equals `rejected_token`."""
    credentials = f"{settings.DATADIS_URL} {settings.DATADIS_USERNAME} {settings.DATADIS_PASSWORD}"
    credentials_hash = salted_hmac("meters.login", credentials, algorithm="sha256").hexdigest()
    # The row lock makes concurrent workers wait for one login.
    with transaction.atomic(durable=True):
        login, _ = DatadisLogin.objects.select_for_update().get_or_create(pk=credentials_hash)
        age = now - login.attempted_at if login.attempted_at else timedelta.max
        if login.token == rejected_token or age >= TOKEN_LIFETIME:
            login.token = ""
        if not login.token and not login.is_refused and age >= MIN_LOGIN_INTERVAL:
            login.attempted_at = now
            attempt_login(login, http_client)
        login.save()
    if login.is_refused:
        raise OperatorLoginError(
            "Datadis refused DATADIS_USERNAME and DATADIS_PASSWORD. "
            "Correct them, or run reset_datadis_login to send them again."
        )
    if not login.token:
        raise OperatorLoginError(f"The Datadis login is retried after {MIN_LOGIN_INTERVAL}.")
    return login.token


def attempt_login(login: DatadisLogin, http_client: httpx.Client) -> None:
    form = {"username": get_operator_nif(), "password": settings.DATADIS_PASSWORD}
    try:
        response = http_client.post("/nikola-auth/tokens/login", data=form)
    except httpx.HTTPError as error:
        logger.warning("The Datadis login failed with %s.", type(error).__name__)
        return
    login.is_refused = response.status_code in (401, 403) or "Bad credentials" in response.text
    # A maintenance page also has status 200, but a token is a single word.
    if response.is_success and len(response.text.split()) == 1:
        login.token = response.text.strip()
    else:
        logger.warning("The Datadis login returned no token (status %s).", response.status_code)
