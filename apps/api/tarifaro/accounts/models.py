from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Lower

from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.fields import EncryptedTextField
from tarifaro.core.models import UuidModel

MIN_ALERT_THRESHOLD_EUR = 1
MAX_ALERT_THRESHOLD_EUR = 1000


class Locale(models.TextChoices):
    SPANISH = "es"
    ENGLISH = "en"


class IdentityProvider(models.TextChoices):
    GOOGLE = "google"
    APPLE = "apple"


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
    alert_threshold_eur = models.PositiveSmallIntegerField(
        default=30,
        validators=[
            MinValueValidator(MIN_ALERT_THRESHOLD_EUR),
            MaxValueValidator(MAX_ALERT_THRESHOLD_EUR),
        ],
    )
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)
    # Set while the account is unreachable and waits for the deletion job.
    deletion_requested_at = models.DateTimeField(null=True, blank=True, db_index=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lower_case", condition=models.Q(email=Lower("email"))
            ),
            build_range_constraint(
                "alert_threshold_eur", MIN_ALERT_THRESHOLD_EUR, MAX_ALERT_THRESHOLD_EUR
            ),
        ]

    @property
    def two_factor(self) -> bool:
        return hasattr(self, "authenticator") and self.authenticator.confirmed_at is not None


class SocialIdentity(models.Model):
    """A provider's account that signs in as `user`. `auth_subject` is its `sub` claim."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="social_identities")
    provider = models.CharField(max_length=10, choices=IdentityProvider)
    auth_subject = models.CharField(max_length=255)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["provider", "auth_subject"], name="social_identity_is_unique"
            ),
        ]

    def __str__(self) -> str:
        return self.provider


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


class Authenticator(AttemptLimitedModel):
    """The TOTP secret of two-step verification. It has no effect until it is confirmed."""

    user = models.OneToOneField(User, on_delete=models.CASCADE)
    secret = EncryptedTextField()
    confirmed_at = models.DateTimeField(null=True)
    # A code of this TOTP time step or an earlier one is a replay.
    last_used_time_step = models.PositiveIntegerField(default=0)
    recovery_code_hashes = ArrayField(models.CharField(max_length=64), default=list)

    def __str__(self) -> str:
        return str(self.user_id)


class OneTimeToken(models.Model):
    """Base of a random token that links two requests of a sign-in. See `one_time_tokens`."""

    token_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.expires_at.isoformat()


class SignInNonce(OneTimeToken):
    """The nonce that a provider's ID token must carry."""


class SignInChallenge(OneTimeToken):
    """Proof that `user` passed the first step of a two-step sign-in."""

    user = models.ForeignKey(User, on_delete=models.CASCADE)
