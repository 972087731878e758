"""Extracts the text of each physical page of a PDF."""

import threading
from contextlib import closing
from enum import StrEnum
from pathlib import Path

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw

from chiron.documents.pdf.lines import PageLayout, read_page_layout
from chiron.documents.pdf.paragraphs import join_lines
from chiron.documents.pdf.running_lines import remove_running_lines

MAX_FILE_SIZE_BYTES = 200 * 1024 * 1024
MAX_PAGE_COUNT = 3000
# PDFium caches every object that it parses until the document is closed.
PAGES_PER_BATCH = 100
ENCRYPTION_ERROR_CODES = (pdfium_raw.FPDF_ERR_PASSWORD, pdfium_raw.FPDF_ERR_SECURITY)

# PDFium is not thread-safe, even across documents. Reading one at a time also bounds memory.
_pdfium_lock = threading.Lock()


class RejectionReason(StrEnum):
    ENCRYPTED = "The PDF is encrypted. Upload a copy that opens without a password."
    DAMAGED = "The file is damaged or is not a PDF."
    NO_TEXT = "The PDF has no text layer. Run OCR on it and upload it again."
    TOO_LARGE = f"The file is over the limit of {MAX_FILE_SIZE_BYTES // 1024**2} MB."
    TOO_MANY_PAGES = f"The PDF is over the limit of {MAX_PAGE_COUNT:,} pages."


class PdfRejectedError(Exception):
    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(reason.value)
        self.reason = reason


def extract_pages(path: Path) -> list[str]:
    """Return one string for each physical page, empty if the page has no text.

    Raises PdfRejectedError if the file cannot be indexed.
    """
    if path.stat().st_size > MAX_FILE_SIZE_BYTES:
        raise PdfRejectedError(RejectionReason.TOO_LARGE)
    try:
        with _pdfium_lock:
            layouts = _read_layouts(path)
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in ENCRYPTION_ERROR_CODES
        reason = RejectionReason.ENCRYPTED if is_encrypted else RejectionReason.DAMAGED
        raise PdfRejectedError(reason) from error

    texts = (join_lines(lines) for lines in remove_running_lines(layouts))
    pages = [text if any(map(str.isalnum, text)) else "" for text in texts]
    if not any(pages):
        raise PdfRejectedError(RejectionReason.NO_TEXT)
    return pages


def _read_layouts(path: Path) -> list[PageLayout]:
    with pdfium.PdfDocument(path) as document:
        page_count = len(document)
    if page_count > MAX_PAGE_COUNT:
        raise PdfRejectedError(RejectionReason.TOO_MANY_PAGES)

    layouts = []
    for start in range(0, page_count, PAGES_PER_BATCH):
        with pdfium.PdfDocument(path) as document:
            for page_index in range(start, min(start + PAGES_PER_BATCH, page_count)):
                with closing(document[page_index]) as page:
                    layouts.append(read_page_layout(page))
    return layouts
