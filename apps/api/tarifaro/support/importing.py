from django.db import transaction

from tarifaro.core.content import parse_document, pop_tables, save_table
from tarifaro.support.models import FaqEntry


@transaction.atomic
def import_faq(content: bytes) -> int:
    """Save the entries of a TOML file and return their count. Deletes nothing."""
    tables = pop_tables(parse_document(content, {"entries"}), "entries")
    for table in tables:
        save_table(FaqEntry, table)
    return len(tables)
