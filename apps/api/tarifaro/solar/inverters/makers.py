from dataclasses import replace
from datetime import datetime
from enum import StrEnum

import httpx

from tarifaro.solar.inverters.foxess import FoxessClient
from tarifaro.solar.inverters.huawei import HuaweiClient
from tarifaro.solar.inverters.protocol import ClientState, Credentials, InverterClient, PowerFlows
from tarifaro.solar.inverters.responses import Failure, build_error
from tarifaro.solar.inverters.solax import SolaxClient

# What a client raises on a body that is not JSON of the documented shape.
MALFORMED_BODY_ERRORS = (AttributeError, LookupError, TypeError, ValueError)


class Maker(StrEnum):
    HUAWEI = "huawei"
    SOLAX = "solax"
    FOXESS = "foxess"


CLIENT_CLASSES: dict[str, type[InverterClient]] = {
    Maker.HUAWEI: HuaweiClient,
    Maker.SOLAX: SolaxClient,
    Maker.FOXESS: FoxessClient,
}


def read_inverter(
    maker: str, credentials: Credentials, state: ClientState, now: datetime
) -> PowerFlows:
    """Return the latest reading, or raise InverterAuthError or InverterUnreachableError."""
    try:
        flows = CLIENT_CLASSES[maker](credentials, state).fetch_flows(now)
        # A reading dated in the future would not turn stale.
        return replace(flows, ts=min(flows.ts, now))
    except (httpx.HTTPError, *MALFORMED_BODY_ERRORS) as error:
        # The text of the original error can quote a credential.
        message = f"The request to {maker} failed with {type(error).__name__}."
        raise build_error(Failure.UNREACHABLE, message) from None
