from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.auth.models import Group
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.views import APIView

from tarifaro.accounts.models import User
from tarifaro.accounts.throttles import AdminLoginThrottle
from tarifaro.accounts.two_factor import consume_code
from tarifaro.core.errors import ApplicationError


class AdminLoginForm(AdminAuthenticationForm):
    """Adds a rate limit and two-step verification to the password sign-in."""

    code = forms.CharField(
        required=False, max_length=40, help_text="Only if two-step verification is on."
    )

    def clean_username(self) -> str:
        return self.cleaned_data["username"].lower()

    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        if not AdminLoginThrottle().allow_request(Request(self.request), APIView()):
            raise forms.ValidationError("Too many attempts. Wait a minute.", "throttled")
        return super().clean()

    def confirm_login_allowed(self, user: AbstractBaseUser) -> None:
        assert isinstance(user, User)
        super().confirm_login_allowed(user)
        if user.two_factor:
            try:
                consume_code(user, self.cleaned_data.get("code", ""), timezone.now())
            except ApplicationError as error:
                raise forms.ValidationError(str(error), error.code) from error


admin.site.login_form = AdminLoginForm
admin.site.login_template = "accounts/admin_login.html"
# Administrators are superusers, and no page assigns a group.
admin.site.unregister(Group)
