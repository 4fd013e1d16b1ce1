from pathlib import Path

import pytest
from django.core.management import call_command

import tarifaro.support

DATA_DIRECTORY = Path(tarifaro.support.__file__).parent / "data"


@pytest.fixture
def faq(db):
    """Two categories of the bundled FAQ."""
    paths = [DATA_DIRECTORY / name for name in ("faq-tariffs.toml", "faq-social-discount.toml")]
    call_command("import_faq", *paths)
