"""The HTML pages of the hosted login."""

from collections.abc import Sequence
from pathlib import Path
from typing import Literal

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from fastapi.templating import Jinja2Templates

from chiron.accounts.models import Institution
from chiron.core.text import Locale, parse_locale

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"

# (heading, description) by page and locale.
PAGE_TEXTS = {
    "institutions": {
        "en": ("Choose your institution", "Sign in with the account that it gave you."),
        "el": ("Επίλεξε το ίδρυμά σου", "Συνδέσου με τον λογαριασμό που σου έδωσε."),
    },
    "no_institutions": {
        "en": ("Sign-in is not ready yet", "Contact your institution to get access to Chiron."),
        "el": (
            "Η σύνδεση δεν είναι ακόμη έτοιμη",
            "Επικοινώνησε με το ίδρυμά σου για να αποκτήσεις πρόσβαση στο Chiron.",
        ),
    },
    "invalid_link": {
        "en": ("This sign-in link is not valid", "Close this page and sign in from the app."),
        "el": (
            "Αυτός ο σύνδεσμος δεν είναι έγκυρος",
            "Κλείσε τη σελίδα και συνδέσου από την εφαρμογή.",
        ),
    },
    "expired": {
        "en": ("This sign-in has expired", "Close this page and sign in again from the app."),
        "el": ("Η σύνδεση έληξε", "Κλείσε τη σελίδα και συνδέσου ξανά από την εφαρμογή."),
    },
}

router = APIRouter(include_in_schema=False)
templates = Jinja2Templates(TEMPLATE_DIRECTORY)


@router.get("/fonts/inter-{weight}.woff")
async def download_font(weight: Literal["400", "700"]) -> FileResponse:
    return FileResponse(TEMPLATE_DIRECTORY / "fonts" / f"inter-{weight}.woff")


def choose_page_locale(request: Request) -> Locale:
    app_locale = parse_locale(request.query_params.get("ui_locales", ""))
    return app_locale or parse_locale(request.headers.get("Accept-Language", "")) or "en"


def render_page(
    request: Request, page_name: str, institutions: Sequence[Institution], status_code: int
) -> Response:
    locale = choose_page_locale(request)
    heading, description = PAGE_TEXTS[page_name][locale]
    context = {
        "locale": locale,
        "heading": heading,
        "description": description,
        "institutions": institutions,
    }
    return templates.TemplateResponse(request, "login.html", context, status_code)


def render_institution_list(request: Request, institutions: Sequence[Institution]) -> Response:
    return render_page(request, "institutions", institutions, status_code=200)


def render_error_page(
    request: Request, page_name: Literal["no_institutions", "invalid_link", "expired"]
) -> Response:
    return render_page(request, page_name, [], status_code=400)
