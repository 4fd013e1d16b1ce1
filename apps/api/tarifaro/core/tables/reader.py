"""Turns a CSV file, an Excel workbook or a ZIP of them into tables of text."""

import csv
import io
import zlib
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError

from tarifaro.core.errors import ApplicationError
from tarifaro.core.tables.limits import check_dimensions, check_size
from tarifaro.core.tables.text import read_text_table
from tarifaro.core.tables.workbook import check_xlsx_dimensions, read_workbook

Table = list[list[str]]

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
TABLE_EXTENSIONS = (".csv", ".tsv", ".txt", ".xls", ".xlsx")
# zipfile raises RuntimeError for an encrypted member or an unsupported compression method.
DECODING_ERRORS = (BadZipFile, CalamineError, csv.Error, EOFError, RuntimeError, zlib.error)


def read_tables(content: bytes) -> list[Table]:
    check_size(len(content))
    try:
        documents = extract_documents(content)
        check_size(sum(get_unpacked_size(document) for document in documents))
        tables = [table for document in documents for table in read_document(document)]
    except DECODING_ERRORS as error:
        raise ApplicationError("file_unreadable", f"Cannot decode the file: {error}") from error
    check_dimensions(sum(len(table) - 1 for table in tables))
    return tables


def extract_documents(content: bytes) -> list[bytes]:
    """Return the table files in a ZIP archive, or `content` itself if it is one document."""
    if not content.startswith(ZIP_SIGNATURE):
        return [content]
    archive = ZipFile(io.BytesIO(content))
    if "xl/workbook.xml" in archive.namelist():
        return [content]
    check_size(get_unpacked_size(content))
    return [
        archive.read(member)
        for member in archive.infolist()
        if member.filename.lower().endswith(TABLE_EXTENSIONS)
        and not member.filename.startswith("__MACOSX/")
    ]


def get_unpacked_size(content: bytes) -> int:
    if not content.startswith(ZIP_SIGNATURE):
        return len(content)
    return sum(member.file_size for member in ZipFile(io.BytesIO(content)).infolist())


def read_document(content: bytes) -> list[Table]:
    if content.startswith(ZIP_SIGNATURE):
        archive = ZipFile(io.BytesIO(content))
        if "xl/workbook.xml" not in archive.namelist():
            raise BadZipFile("a nested archive is not an XLSX workbook")
        check_xlsx_dimensions(archive)
        return read_workbook(content)
    if content.startswith(XLS_SIGNATURE):
        return read_workbook(content)
    return [read_text_table(content)]
