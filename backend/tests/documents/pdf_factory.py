"""Generates the PDFs that the tests read."""

from dataclasses import dataclass
from io import BytesIO

from fpdf import FPDF
from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject, NameObject

HEADER_Y = 40
BODY_Y = 200
FOOTER_Y = 810
LINE_HEIGHT = 14


@dataclass
class Text:
    """A run of text on an A4 page, in points from the top left. `x=None` continues the last run."""

    content: str
    y: float = BODY_Y
    x: float | None = 72
    size: float = 11
    font: str = "helvetica"
    style: str = ""


def build_pdf(*pages, password=None):
    """Return a PDF. Each page is a list of Text runs, or a string of body lines."""
    pdf = FPDF(unit="pt")
    pdf.core_fonts_encoding = "windows-1252"
    if password is not None:
        pdf.set_encryption(owner_password="owner", user_password=password)
    for page in pages:
        pdf.add_page()
        next_x = 0
        for run in stack_lines(page.splitlines()) if isinstance(page, str) else page:
            x = next_x if run.x is None else run.x
            pdf.set_font(run.font, run.style, run.size)
            pdf.text(x, run.y, run.content)
            next_x = x + pdf.get_string_width(run.content)
    return bytes(pdf.output())


def stack_lines(lines, y=BODY_Y, **options):
    return [Text(line, y=y + index * LINE_HEIGHT, **options) for index, line in enumerate(lines)]


def build_superscript(content):
    return Text(content, x=None, y=BODY_Y - 4, size=7)


def set_unicode_map(pdf, *, font_name, mapping):
    """Make the font report each character in `mapping` as its value, as an embedded font can."""
    writer = PdfWriter(clone_from=BytesIO(pdf))
    entries = " ".join(
        f"<{ord(source):02x}> <{target.encode('utf-16-be').hex()}>"
        for source, target in mapping.items()
    )
    unicode_map = DecodedStreamObject()
    unicode_map.set_data(f"{len(mapping)} beginbfchar {entries} endbfchar".encode())
    for font in writer.pages[0]["/Resources"]["/Font"].values():
        if font["/BaseFont"] == f"/{font_name}":
            # Assigning `indirect_reference` makes `clone` register the stream with the writer.
            unicode_map.indirect_reference = None
            reference = unicode_map.clone(writer).indirect_reference
            font.get_object()[NameObject("/ToUnicode")] = reference
    return write_pdf(writer)


def rotate_pdf(pdf):
    writer = PdfWriter(clone_from=BytesIO(pdf))
    writer.pages[0].rotate(90).transfer_rotation_to_content()
    writer.pages[0].rotate(270)
    return write_pdf(writer)


def write_pdf(writer):
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
