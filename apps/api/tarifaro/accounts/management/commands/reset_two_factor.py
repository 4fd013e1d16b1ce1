from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tarifaro.accounts.models import Authenticator


class Command(BaseCommand):
    help = "Turn off two-step verification for a user who lost their authenticator and codes."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        deleted_count, _ = Authenticator.objects.filter(user__email=email.lower()).delete()
        if not deleted_count:
            raise CommandError(f"No account with email {email} has an authenticator.")
        self.stdout.write(f"Two-step verification is off for {email}.")
