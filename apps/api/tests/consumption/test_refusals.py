import pytest

from tarifaro.core.errors import ApplicationError
from tests.consumption.files import CUPS, build_csv, build_xlsx, build_zip, parse_hours

FILES = [
    ("monthly_summary", f"CUPS;Fecha;Valle;Llano;Punta\n{CUPS};2026/10;120;61;70".encode()),
    ("cups_mismatch", build_csv("ES1234123456789012JY;01/12/2026;1;0,2;R")),
    ("cups_mismatch", b"CUPS:,ES1234123456789012JY\nFecha,Hora,Consumo\n2026-12-01,1,0.2"),
    ("value_implausible", b"Fecha;Hora;AE_kWh\n01/12/2026;1;0,47\n01/12/2026;2;372"),
    ("value_implausible", build_csv(f"{CUPS};01/12/2026;1;-0,2;R")),
    ("cell_unreadable", build_csv(f"{CUPS};31/11/2026;1;0,2;R")),
    ("cell_unreadable", build_csv(f"{CUPS};01/12/2026;1;nan;R")),
    ("row_has_extra_cells", b"Fecha,Hora,Consumo\n2026-12-01,1,0,25"),
    ("readings_conflict", build_csv(f"{CUPS};01/12/2026;1;1;R", f"{CUPS};01/12/2026;1;2;R")),
    ("readings_conflict", build_csv(f"{CUPS};01/12/2026;25;0,2;R")),
    ("date_order_ambiguous", build_csv(f"{CUPS};12/01/2026;1;1;R", f"{CUPS};12/02/2026;1;1;R")),
    ("date_implausible", build_csv(f"{CUPS};01/12/2027;1;0,2;R")),
    ("no_readings", build_csv()),
    ("columns_not_found", b""),
    ("columns_not_found", b"%PDF-1.7 \x81\x8d\xff"),
    ("file_unreadable", b"PK\x03\x04 truncated"),
    ("file_too_large", build_zip({"large.csv": b"0" * 21 * 1024 * 1024})),
    ("too_many_rows", build_csv(*["1"] * 400_001)),
    ("too_many_rows", build_xlsx([["Fecha"]], extra_cells=["XFD300000"])),
]


@pytest.mark.parametrize(("code", "content"), FILES, ids=[code for code, _ in FILES])
def test_file_is_refused_with_its_cause(code, content):
    with pytest.raises(ApplicationError) as error:
        parse_hours(content)

    assert error.value.code == code
