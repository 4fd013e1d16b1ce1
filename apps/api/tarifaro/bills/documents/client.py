"""Runs the commands of `__main__` in a child process."""

import json
import logging
import subprocess
import sys

from django.conf import settings

from tarifaro.bills.documents.content import REFUSAL_EXIT_CODE, DocumentContent
from tarifaro.core.errors import ApplicationError

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 20
RECOGNITION_TIMEOUT_SECONDS = 150


def inspect_document(content: bytes) -> DocumentContent:
    """Check the file's type and limits, and read its QR code and its text layer."""
    return DocumentContent(**json.loads(run_command(["inspect"], content, REQUEST_TIMEOUT_SECONDS)))


def recognize_page(content: bytes, page_index: int) -> str:
    arguments = ["recognize", str(page_index)]
    return run_command(arguments, content, RECOGNITION_TIMEOUT_SECONDS).decode()


def render_page_jpeg(content: bytes, page_index: int) -> bytes:
    return run_command(["render", str(page_index)], content, REQUEST_TIMEOUT_SECONDS)


def run_command(arguments: list[str], content: bytes, timeout_seconds: int) -> bytes:
    try:
        process = subprocess.run(
            [sys.executable, "-m", "tarifaro.bills.documents", *arguments],
            input=content,
            capture_output=True,
            cwd=settings.BASE_DIR,
            timeout=timeout_seconds,
        )
    except subprocess.TimeoutExpired as error:
        message = f"{arguments[0]} did not finish in {timeout_seconds} seconds."
        raise ApplicationError("bill_file_timeout", message) from error
    if process.returncode == REFUSAL_EXIT_CODE:
        raise ApplicationError(**json.loads(process.stdout))
    if process.returncode != 0:
        message = f"{arguments[0]} exited with code {process.returncode}."
        logger.error("%s %s", message, process.stderr.decode(errors="replace")[-2000:])
        raise ApplicationError("bill_file_damaged", message)
    return process.stdout
