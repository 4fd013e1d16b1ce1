from typing import Any, cast

import psycopg
import redis
from django.conf import settings
from django.core.cache import cache
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from django.utils import timezone
from django_redis.cache import RedisCache
from psycopg import sql

from dev.demo.seed import refresh_dated_data, seed_database
from tarifaro.tariffs.models import RegulatedRate


class Command(BaseCommand):
    help = "Create the development database if it is missing, migrate it and seed it once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="Drop the database and cache first."
        )

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        check_redis()
        create_database(reset=reset)
        if reset:
            # The fake Datadis keeps its 24-hour query log in the cache.
            cast(RedisCache, cache).delete_pattern("*")
        call_command("migrate", verbosity=0)
        if not RegulatedRate.objects.exists():
            seed_database(timezone.now())
        refresh_dated_data(timezone.now())


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable; start it or set REDIS_URL. {error}") from error


def create_database(*, reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters.update(dbname="postgres", autocommit=True, connect_timeout=3)
    try:
        server = psycopg.connect(**parameters)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        message = f"PostgreSQL is unreachable; start it or set DATABASE_URL. {reason}"
        raise CommandError(message) from error
    with server:
        if reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            server.execute(statement.format(sql.Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
