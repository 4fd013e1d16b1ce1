import hashlib

from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from tarifaro.accounts.serializers import EmailCodeSerializer
from tarifaro.core.validation import validate_input


class RecipientThrottle(SimpleRateThrottle):
    """Limits the codes sent to one address, whichever client asks for them."""

    scope = "email_codes"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        email = validate_input(EmailCodeSerializer, request.data)["email"]
        return f"throttle_{self.scope}_{hashlib.sha256(email.encode()).hexdigest()}"


class AdminLoginThrottle(SimpleRateThrottle):
    """Limits the passwords that one client address sends to the Django admin."""

    rate = "10/min"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle_admin_login_{self.get_ident(request)}"
