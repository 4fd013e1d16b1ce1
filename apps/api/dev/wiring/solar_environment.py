from dev.wiring import FAKES_URL

ENVIRONMENT_DEFAULTS = {
    "HUAWEI_URL": f"{FAKES_URL}/huawei",
    "SOLAX_URL": f"{FAKES_URL}/solax",
    "FOXESS_URL": f"{FAKES_URL}/foxess",
}
