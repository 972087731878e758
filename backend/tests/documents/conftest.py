import pytest

from chiron.documents.pdf.extraction import extract_pages


@pytest.fixture
def extract_pdf(tmp_path):
    def extract_pdf(content):
        path = tmp_path / "document.pdf"
        path.write_bytes(content)
        return extract_pages(path)

    return extract_pdf
