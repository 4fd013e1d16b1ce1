from django.db.models.fields.files import FieldFile
from django.http import HttpResponse

PRIVATE_HEADERS = {"Cache-Control": "private, no-store"}


def build_attachment_headers(file_name: str) -> dict[str, str]:
    return PRIVATE_HEADERS | {"Content-Disposition": f'attachment; filename="{file_name}"'}


def build_file_response(file: FieldFile, content_type: str, file_name: str) -> HttpResponse:
    with file.open("rb"):
        return HttpResponse(file.read(), content_type, headers=build_attachment_headers(file_name))
