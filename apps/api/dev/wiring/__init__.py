import os

# The development API also serves the fake outside services, under /fakes.
FAKES_URL = os.environ.get("DEV_API_URL", "http://127.0.0.1:8000") + "/fakes"
