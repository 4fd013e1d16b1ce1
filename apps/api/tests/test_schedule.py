import pytest
from django.utils.module_loading import import_string

from config.schedule import BEAT_SCHEDULE


@pytest.mark.parametrize("task_name", BEAT_SCHEDULE)
def test_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name
