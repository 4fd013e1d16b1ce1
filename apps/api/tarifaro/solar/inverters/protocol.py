from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar, Protocol

from tarifaro.core.errors import ApplicationError

Credentials = dict[str, str]
# What a client keeps between polls, such as a session token. The client updates it in place.
ClientState = dict[str, Any]


@dataclass(frozen=True)
class PowerFlows:
    """One reading at instant `ts`. `grid_w` is positive for import. None is unknown or absent."""

    ts: datetime
    pv_w: float | None
    load_w: float | None
    grid_w: float | None
    battery_pct: float | None

    @property
    def is_empty(self) -> bool:
        return {self.pv_w, self.load_w, self.grid_w, self.battery_pct} == {None}


class InverterAuthError(ApplicationError):
    """The maker refuses the credentials. A retry can lock the owner's account."""


class InverterUnreachableError(ApplicationError):
    """A failure that a later request may not have."""

    status_code = 424


class InverterClient(Protocol):
    credential_names: ClassVar[tuple[str, ...]]

    def __init__(self, credentials: Credentials, state: ClientState) -> None: ...

    def fetch_flows(self, now: datetime) -> PowerFlows: ...
