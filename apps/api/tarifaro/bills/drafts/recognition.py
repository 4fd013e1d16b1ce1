import logging
from uuid import UUID

from tarifaro.bills.documents.client import recognize_page
from tarifaro.bills.drafts.storage import serialize_extracted
from tarifaro.bills.extraction.results import BillWarning, ExtractedBill
from tarifaro.bills.extraction.text.bill import read_text_bill
from tarifaro.bills.models import BillDraft
from tarifaro.core.errors import ApplicationError

logger = logging.getLogger(__name__)


def run_recognition(draft_id: UUID) -> None:
    # The user can confirm a draft by hand meanwhile, which deletes it.
    pending = BillDraft.objects.filter(id=draft_id, is_recognizing=True)
    draft = pending.select_related("supply").first()
    if draft is None:
        return
    try:
        content, page_texts = draft.read_file(), []
        for page_index in range(draft.scanned_page_count):
            page_texts.append(recognize_page(content, page_index))
            pending.update(recognized_page_count=page_index + 1)
        bill = read_text_bill("\n".join(page_texts), draft.supply.kind if draft.supply else None)
    except (ApplicationError, OSError) as error:
        logger.warning("Text recognition of draft %s failed: %s", draft_id, error)
        bill = ExtractedBill(warnings=[BillWarning.RECOGNITION_FAILED])
    pending.update(extracted=serialize_extracted(bill), is_recognizing=False)
