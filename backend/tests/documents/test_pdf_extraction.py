from concurrent.futures import ThreadPoolExecutor

import pytest

from chiron.documents.pdf.extraction import (
    MAX_FILE_SIZE_BYTES,
    MAX_PAGE_COUNT,
    PdfRejectedError,
    RejectionReason,
    extract_pages,
)
from tests.documents.pdf_factory import build_pdf


def test_blank_pages_keep_their_index(extract_pdf):
    assert extract_pdf(build_pdf("", "Second.", "", "Fourth.")) == ["", "Second.", "", "Fourth."]


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        pytest.param(build_pdf("Text.", password="secret"), RejectionReason.ENCRYPTED, id="locked"),
        pytest.param(build_pdf("Text.")[:200], RejectionReason.DAMAGED, id="truncated"),
        pytest.param(b"name,email", RejectionReason.DAMAGED, id="not-a-pdf"),
        pytest.param(b"", RejectionReason.DAMAGED, id="empty"),
        pytest.param(build_pdf("", "..."), RejectionReason.NO_TEXT, id="no-text"),
    ],
)
def test_unusable_file_is_rejected_with_its_reason(extract_pdf, content, expected_reason):
    with pytest.raises(PdfRejectedError) as error:
        extract_pdf(content)

    assert error.value.reason == expected_reason


def test_pdf_that_opens_without_a_password_is_read(extract_pdf):
    assert extract_pdf(build_pdf("Text.", password="")) == ["Text."]


def test_pdf_at_the_page_limit_is_read(extract_pdf):
    pages = [""] * (MAX_PAGE_COUNT - 1) + ["Last page."]

    assert extract_pdf(build_pdf(*pages)) == pages


def test_pdf_over_the_page_limit_is_rejected(extract_pdf):
    with pytest.raises(PdfRejectedError, match="3,000 pages"):
        extract_pdf(build_pdf("Text.", *[""] * MAX_PAGE_COUNT))


def test_file_over_the_size_limit_is_rejected(tmp_path):
    path = tmp_path / "large.pdf"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_SIZE_BYTES + 1)

    with pytest.raises(PdfRejectedError, match="200 MB"):
        extract_pages(path)


def test_concurrent_extractions_return_the_same_text(tmp_path):
    pages = [f"Topic {number}." for number in range(30)]
    path = tmp_path / "document.pdf"
    path.write_bytes(build_pdf(*pages))

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(extract_pages, [path] * 8))

    assert results == [pages] * 8
