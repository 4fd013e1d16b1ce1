import json

STATION = {"indicativo": "8293X", "nombre": "XÀTIVA", "latitud": "385960N", "longitud": "003000W"}
DAY = {"indicativo": "8293X", "fecha": "2026-12-01", "tmed": "4,2", "tmin": "-1,5", "tmax": "9,9"}


def build_file(*records, encoding="utf-8"):
    return json.dumps(records, ensure_ascii=False).encode(encoding)
