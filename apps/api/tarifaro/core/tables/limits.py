from tarifaro.core.errors import ApplicationError

MAX_SIZE_MB = 20
MAX_ROW_COUNT = 400_000
MAX_CELL_COUNT = 20 * MAX_ROW_COUNT


def check_size(byte_count: int) -> None:
    if byte_count > MAX_SIZE_MB * 1024 * 1024:
        raise ApplicationError(
            "file_too_large",
            f"The content has {byte_count} bytes; the limit is {MAX_SIZE_MB} MB.",
            max_size_mb=MAX_SIZE_MB,
        )


def check_dimensions(row_count: int, column_count: int = 1) -> None:
    if row_count > MAX_ROW_COUNT or row_count * column_count > MAX_CELL_COUNT:
        raise ApplicationError(
            "too_many_rows",
            f"The content exceeds {MAX_ROW_COUNT} rows or {MAX_CELL_COUNT} cells.",
            max_row_count=MAX_ROW_COUNT,
        )
