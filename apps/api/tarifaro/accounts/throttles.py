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
