ENVIRONMENT_DEFAULTS: dict[str, str] = {}
