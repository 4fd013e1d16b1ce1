from django.apps import AppConfig

from tarifaro.core.files import connect_file_deletion


class CoreConfig(AppConfig):
    name = "tarifaro.core"

    def ready(self) -> None:
        connect_file_deletion()
