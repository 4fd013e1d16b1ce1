import os
import subprocess
import sys

from django.conf import settings
from django.core.management.utils import get_random_secret_key

from dev.logins import DEMO_EMAIL, TEST_CODE
from tests.factories import get_error_code


def test_deploy_check_is_clean():
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        # A leading $ would be read as a reference to another variable.
        "SECRET_KEY": f"key-{get_random_secret_key()}",
    }
    command = [sys.executable, "manage.py", "check", "--deploy"]

    output = subprocess.check_output(command, cwd=settings.BASE_DIR, env=environment, text=True)

    assert output == "System check identified no issues (0 silenced).\n"


def test_production_urls_refuse_the_test_login(anonymous_client):
    anonymous_client.post("/auth/email-codes", {"email": DEMO_EMAIL})

    response = anonymous_client.post("/auth/sessions", {"email": DEMO_EMAIL, "code": TEST_CODE})

    assert get_error_code(response) == "code_incorrect"
