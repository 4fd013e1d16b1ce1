"""Chooses between the sources of a bill's fields: the QR code first, then the text."""

from dataclasses import fields, replace

from tarifaro.bills.documents.content import DocumentContent
from tarifaro.bills.extraction.qr.bill import read_qr_bill
from tarifaro.bills.extraction.qr.code import parse_qr_code
from tarifaro.bills.extraction.results import BillPrices, BillWarning, ExtractedBill
from tarifaro.bills.extraction.text.bill import read_text_bill

# The 2021 version of the QR code has no unit prices. This is its type for plain fixed prices.
FIXED_CONTRACT_TYPE_2021 = "0"


def read_qr_text(qr_text: str) -> ExtractedBill:
    code = parse_qr_code(qr_text)
    return read_qr_bill(code) if code else ExtractedBill(warnings=[BillWarning.QR_UNRECOGNIZED])


def read_document(content: DocumentContent, preferred_kind: str | None) -> ExtractedBill:
    text_bills = (read_text_bill(text, preferred_kind) for text in content.texts)
    text_bill = max(text_bills, key=count_values, default=ExtractedBill())
    code = parse_qr_code(content.qr_text)
    # The QR code of a combined bill describes its electricity.
    if code is None or text_bill.kind == preferred_kind == "gas":
        return text_bill

    qr_bill = read_qr_bill(code)
    if text_bill.is_complete and not (qr_bill.is_complete or qr_bill.is_adjustment):
        return text_bill
    if code.get_text("tc") == FIXED_CONTRACT_TYPE_2021 and not qr_bill.is_regulated:
        prices = {field.name: getattr(text_bill, field.name) for field in fields(BillPrices)}
        qr_bill = replace(qr_bill, **prices)
    return replace(qr_bill, surplus_price=text_bill.surplus_price)


def count_values(bill: ExtractedBill) -> int:
    return sum(value is not None for value in vars(bill).values())
