from django.core.files.base import ContentFile

from tarifaro.accounts.models import User
from tarifaro.bills.documents.client import inspect_document
from tarifaro.bills.documents.content import FILE_EXTENSIONS
from tarifaro.bills.drafts.storage import serialize_extracted
from tarifaro.bills.extraction.reader import read_document, read_qr_text
from tarifaro.bills.models import BillDraft
from tarifaro.bills.tasks import recognize_draft
from tarifaro.core.queueing import queue_on_commit
from tarifaro.supplies.models import Supply


def create_draft_from_qr_text(user: User, supply: Supply | None, qr_text: str) -> BillDraft:
    extracted = serialize_extracted(read_qr_text(qr_text))
    return BillDraft.objects.create(user=user, supply=supply, extracted=extracted)


def create_draft_from_file(user: User, supply: Supply | None, content: bytes) -> BillDraft:
    """Read the QR code and the text layer now, and leave text recognition to a worker."""
    document = inspect_document(content)
    bill = read_document(document, supply.kind if supply else None)
    draft = BillDraft(
        user=user,
        supply=supply,
        content_type=document.content_type,
        page_count=document.page_count,
        extracted=serialize_extracted(bill),
        # A scan can have a text layer too, with only a stamp or unmapped glyphs.
        is_recognizing=not (bill.cups or bill.period_end or bill.warnings),
    )
    draft.file.save(f"{draft.id}.{FILE_EXTENSIONS[draft.content_type]}", ContentFile(content))
    if draft.is_recognizing:
        queue_on_commit(recognize_draft, draft.id)
    return draft
