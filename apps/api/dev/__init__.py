"""Development entry points, test logins, demo data and fakes. A release omits this package."""

import os

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
