from django import forms
from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.base_user import AbstractBaseUser
from django.utils import timezone

from tarifaro.accounts.models import User
from tarifaro.accounts.two_factor import consume_code
from tarifaro.core.errors import ApplicationError


class TwoFactorLoginForm(AdminAuthenticationForm):
    """Applies an administrator's two-step verification to the password sign-in too."""

    code = forms.CharField(
        required=False, max_length=40, help_text="Only if two-step verification is on."
    )

    def confirm_login_allowed(self, user: AbstractBaseUser) -> None:
        assert isinstance(user, User)
        super().confirm_login_allowed(user)
        if user.two_factor:
            try:
                consume_code(user, self.cleaned_data.get("code", ""), timezone.now())
            except ApplicationError as error:
                raise forms.ValidationError(str(error), error.code) from error


admin.site.login_form = TwoFactorLoginForm
admin.site.login_template = "accounts/admin_login.html"
