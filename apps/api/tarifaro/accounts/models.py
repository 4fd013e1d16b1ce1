from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower

from tarifaro.core.models import UuidModel


class Locale(models.TextChoices):
    SPANISH = "es"
    ENGLISH = "en"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=email.lower(), is_staff=True, is_superuser=True, **fields)
        user.set_password(password)
        user.save()
        return user


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    """A household account. Only administrators have a password, for the Django admin."""

    email = models.EmailField(unique=True)
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.SPANISH)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lower_case", condition=models.Q(email=Lower("email"))
            ),
        ]


class AttemptLimitedModel(models.Model):
    """Base of a credential that locks after repeated wrong codes. See `attempts`."""

    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)

    class Meta:
        abstract = True


class EmailCode(AttemptLimitedModel):
    """The pending sign-in code of an address. A new code keeps the row, and so the lock."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email


class Session(UuidModel):
    """A signed-in device. Deleting the row revokes its access and refresh tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    rotation_count = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)
