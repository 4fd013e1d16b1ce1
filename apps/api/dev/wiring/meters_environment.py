from dev.fakes.datadis import OPERATOR_NIF, OPERATOR_PASSWORD
from dev.wiring import FAKES_URL

ENVIRONMENT_DEFAULTS: dict[str, str] = {
    "DATADIS_URL": f"{FAKES_URL}/datadis/",
    "DATADIS_USERNAME": OPERATOR_NIF,
    "DATADIS_PASSWORD": OPERATOR_PASSWORD,
}
