import pytest
from django.apps import apps
from django.contrib import admin
from django.urls import reverse

from tarifaro.accounts.models import User


@pytest.fixture
def post_login(anonymous_client, settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    User.objects.create_superuser("admin@example.com", "password")

    def post_credentials(username="admin@example.com", password="password"):
        form = {"username": username, "password": password}
        return anonymous_client.post("/admin/login/", form, format="multipart")

    return post_credentials


def test_email_case_is_ignored(post_login):
    assert post_login(username="Admin@Example.com").status_code == 302


def test_eleventh_attempt_in_a_minute_is_refused(post_login):
    for _ in range(10):
        post_login(password="wrong")

    assert "Too many attempts" in post_login().text


def test_every_list_page_opens(admin_client):
    paths = [
        reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")
        for model in apps.get_models()
        if admin.site.is_registered(model)
    ]

    assert {admin_client.get(path).status_code for path in paths} == {200}
