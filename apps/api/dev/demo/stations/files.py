"""Writes files in the ministry's and DGT's formats."""

import json
from collections.abc import Iterable, Iterator, Sequence
from xml.sax.saxutils import escape

from tarifaro.stations.parsing.chargers import NAMESPACES, SCHEMA_URL


def build_fuel_row(values: dict[str, str]) -> dict[str, str]:
    defaults = {
        "IDEESS": "1",
        "Rótulo": "PETROFARO",
        "Dirección": "CALLE DEL FARO, 1",
        "C.P.": "28012",
        "Municipio": "Madrid",
        "IDProvincia": "28",
        "Horario": "L-D: 24H",
        "Latitud": "40,400000",
        "Longitud (WGS84)": "-3,700000",
        "Precio Gasolina 95 E5": "1,599",
        "Precio Gasoleo A": "",
    }
    return defaults | values


def build_fuel_file(rows: list[dict[str, str]], local_time: str = "08/01/2027 9:05:41") -> bytes:
    document = {"Fecha": local_time, "ListaEESSPrecio": rows, "ResultadoConsulta": "OK"}
    return json.dumps(document, ensure_ascii=False).encode()


def build_text(tag: str, text: str) -> str:
    return (
        f'<{tag}><com:values><com:value lang="es">{escape(text)}</com:value></com:values></{tag}>'
    )


def build_site(
    *,
    site_id: str = "A1",
    name: str = "Parking del Faro",
    operator: str = "VOLTIA, S.L.",
    address: str = "Calle del Faro, 1",
    postcode: str = "28012",
    municipality: str = "Madrid",
    lat: float | str = 40.4,
    lon: float | str = -3.7,
    hours: str = "",
    connectors: Sequence[tuple[str, float]] = (("iec62196T2", 22000.0),),
) -> str:
    """`connectors` are DATEX II types with their watts. Empty `hours` mean always open."""
    refill_points = "".join(build_refill_point(*connector) for connector in connectors)
    return f"""
    <egi:energyInfrastructureSite id="{site_id}" version="">
      {build_text("fac:name", name)}
      <fac:operatingHours id="{"Horario habitual" if hours else "24/7"}" version="">
        <fac:label>{hours}</fac:label>
      </fac:operatingHours>
      <fac:locationReference>
        <loc:_locationReferenceExtension><loc:facilityLocation><locx:address>
          <locx:postcode>{postcode}</locx:postcode>
          <locx:addressLine order="1">
            {build_text("locx:text", f"Dirección: {address}")}
          </locx:addressLine>
          <locx:addressLine order="2">
            {build_text("locx:text", f"Municipio: {municipality}")}
          </locx:addressLine>
        </locx:address></loc:facilityLocation></loc:_locationReferenceExtension>
        <loc:coordinatesForDisplay>
          <loc:latitude>{lat}</loc:latitude><loc:longitude>{lon}</loc:longitude>
        </loc:coordinatesForDisplay>
      </fac:locationReference>
      <fac:operator>{build_text("fac:name", operator)}</fac:operator>
      <egi:energyInfrastructureStation>{refill_points}</egi:energyInfrastructureStation>
    </egi:energyInfrastructureSite>"""


def build_refill_point(connector_type: str, power_w: float) -> str:
    return f"""
        <egi:refillPoint>
          {build_text("fac:name", "ES*000*E000001")}
          <egi:connector>
            <egi:connectorType>{connector_type}</egi:connectorType>
            <egi:chargingMode>mode3AC3p</egi:chargingMode>
            <egi:connectorFormat>socket</egi:connectorFormat>
            <egi:maxPowerAtSocket>{power_w}</egi:maxPowerAtSocket>
          </egi:connector>
        </egi:refillPoint>"""


def generate_charger_file(
    sites: Iterable[str], publication_time: str = "2027-01-08T10:16:18.000+01:00"
) -> Iterator[bytes]:
    namespaces = " ".join(f'xmlns:{prefix}="{url}"' for prefix, url in NAMESPACES.items())
    yield f"""<?xml version="1.0" encoding="UTF-8"?>
    <d2:payload xmlns:d2="{SCHEMA_URL}/d2Payload" {namespaces}>
    <com:publicationTime>{publication_time}</com:publicationTime>
    <egi:energyInfrastructureTable>""".encode()
    yield from (site.encode() for site in sites)
    yield b"</egi:energyInfrastructureTable></d2:payload>"
