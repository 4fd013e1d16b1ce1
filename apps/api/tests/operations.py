import yaml
from django.conf import settings

SCHEMA_PATH = settings.BASE_DIR / "openapi.yaml"
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in yaml.safe_load(SCHEMA_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}
