import unicodedata
from typing import Literal

Locale = Literal["el", "en"]
LOCALES: tuple[Locale, ...] = ("el", "en")


def parse_locale(language_tags: str) -> Locale | None:
    """Return the locale of the first tag in `language_tags` ("el-GR,en"), if it is supported."""
    return next((locale for locale in LOCALES if language_tags.lower().startswith(locale)), None)


def normalize_text(text: str) -> str:
    """Fold case, accents and the Greek final sigma, for substring search."""
    decomposed = unicodedata.normalize("NFD", text)
    return "".join(char for char in decomposed if not unicodedata.combining(char)).casefold()
