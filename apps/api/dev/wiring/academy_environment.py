from dev.wiring import FAKES_URL

ENVIRONMENT_DEFAULTS: dict[str, str] = {
    "SUPPORT_EMAIL": "soporte@tarifaro.test",
    "ASSISTANT_URL": f"{FAKES_URL}/telegram",
    "TELEGRAM_WEBHOOK_SECRET": "insecure-secret-for-development",
}
