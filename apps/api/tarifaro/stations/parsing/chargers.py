"""Parses DGT's DATEX II charging point file as a stream."""

import re
from collections import Counter
from collections.abc import Iterator
from datetime import datetime
from typing import IO
from xml.etree.ElementTree import Element

from defusedxml.ElementTree import ParseError, iterparse

from tarifaro.core.errors import ApplicationError
from tarifaro.stations.parsing.opening_hours import ALL_DAY, parse_charger_hours
from tarifaro.stations.parsing.values import (
    clean_municipality,
    clean_text,
    convert_upper_case,
    parse_number,
)
from tarifaro.stations.records import (
    ConnectorGroup,
    ConnectorType,
    OpeningHours,
    Publication,
    StationKind,
    StationRecord,
)

SCHEMA_URL = "http://datex2.eu/schema/3"
NAMESPACES = {
    "com": f"{SCHEMA_URL}/common",
    "egi": f"{SCHEMA_URL}/energyInfrastructure",
    "fac": f"{SCHEMA_URL}/facilities",
    "loc": f"{SCHEMA_URL}/locationReferencing",
    "locx": f"{SCHEMA_URL}/locationExtension",
}
PUBLICATION_TIME_TAG = f"{{{NAMESPACES['com']}}}publicationTime"
SITE_TAG = f"{{{NAMESPACES['egi']}}}energyInfrastructureSite"
CONNECTOR_TYPES = {
    "iec62196T2": ConnectorType.TYPE_2,
    "iec62196T2COMBO": ConnectorType.CCS2,
    "chademo": ConnectorType.CHADEMO,
    "domesticF": ConnectorType.SCHUKO,
}
# The file has typing errors at both ends: 60 W, and 1 MW on a 200 A connector.
MIN_POWER_KW, MAX_POWER_KW = 1, 999
SERIAL_NUMBER = re.compile(r"[^\s\d]*\d\S*")
LEGAL_FORM = re.compile(r",? S\.?[AL]\.?(U\.?)?$", re.IGNORECASE)


def parse_charger_file(stream: IO[bytes]) -> Publication:
    try:
        return Publication(StationKind.EV, [("", site) for site in read_sites(stream)])
    except (LookupError, ParseError, ValueError) as error:
        message = f"Not a DATEX II charging point file: {error}."
        raise ApplicationError("invalid_file", message) from error


def read_sites(stream: IO[bytes]) -> Iterator[StationRecord]:
    published_at = None
    for _, element in iterparse(stream, forbid_dtd=True):
        if element.tag == PUBLICATION_TIME_TAG:
            published_at = datetime.fromisoformat(find_text(element, "."))
        elif element.tag == SITE_TAG:
            if not (published_at and published_at.tzinfo):
                raise ValueError("no publicationTime with a UTC offset precedes the first site")
            yield parse_site(element, published_at)
            element.clear()


def parse_site(site: Element, published_at: datetime) -> StationRecord:
    name = clean_text(find_text(site, "fac:name//com:value"))
    legal_name = clean_text(find_text(site, "fac:operator/fac:name//com:value"))
    operator = convert_upper_case(LEGAL_FORM.sub("", legal_name))
    if not name or SERIAL_NUMBER.fullmatch(name):
        name = operator or name
    address = convert_upper_case(read_address_line(site, 1))
    postcode = find_text(site, ".//locx:postcode")
    return StationRecord(
        kind=StationKind.EV,
        external_id=site.get("id", ""),
        name=convert_upper_case(name) or address,
        operator=operator,
        address=address,
        # The file drops a leading zero.
        postcode=postcode and postcode.zfill(5),
        municipality=clean_municipality(read_address_line(site, 2)),
        lat=parse_number(find_text(site, ".//loc:coordinatesForDisplay/loc:latitude")),
        lon=parse_number(find_text(site, ".//loc:coordinatesForDisplay/loc:longitude")),
        opening_hours=read_opening_hours(site),
        prices=[],
        connectors=read_connectors(site),
        published_at=published_at,
    )


def find_text(element: Element, path: str) -> str:
    return element.findtext(path, "", NAMESPACES).strip()


def read_address_line(site: Element, order: int) -> str:
    """Return the line without its label, such as `Municipio: `."""
    line = find_text(site, f".//locx:addressLine[@order='{order}']//com:value")
    return clean_text(line.split(":", 1)[-1])


def read_opening_hours(site: Element) -> list[OpeningHours]:
    if site.find("fac:operatingHours[@id='24/7']", NAMESPACES) is not None:
        return [OpeningHours(1, 7, [ALL_DAY])]
    return parse_charger_hours(find_text(site, "fac:operatingHours/fac:label"))


def read_connectors(site: Element) -> list[ConnectorGroup]:
    """Group the site's connectors by type and power, highest power first."""
    counts = Counter(map(parse_connector, site.iterfind(".//egi:connector", NAMESPACES)))
    groups = (ConnectorGroup(*connector, count) for connector, count in counts.items())
    return sorted(groups, key=lambda group: (-(group.power_kw or 0), group.type))


def parse_connector(connector: Element) -> tuple[ConnectorType, float | None]:
    type_name = find_text(connector, "egi:connectorType")
    power_kw = parse_number(find_text(connector, "egi:maxPowerAtSocket")) / 1000
    return (
        CONNECTOR_TYPES.get(type_name, ConnectorType.OTHER),
        round(power_kw, 1) if MIN_POWER_KW <= power_kw <= MAX_POWER_KW else None,
    )
