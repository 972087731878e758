"""Looks up an answer's clinical values in the course text that it is based on."""

from collections.abc import Iterable

from chiron.core.text import Locale
from chiron.tutor.dose_check.numbers import detect_locale
from chiron.tutor.dose_check.quantities import Quantity, find_quantities


def find_unverified_values(
    answer_text: str, *, reference_texts: Iterable[str], default_locale: Locale
) -> list[str]:
    """Return the quantities, as the answer writes them, that no reference text holds.

    Units are never converted: a correct conversion is still a value that the student must check.
    """

    def read_quantities(text: str) -> list[Quantity]:
        return find_quantities(text, detect_locale(text, default=default_locale))

    known_values = {
        (amount, unit)
        for text in reference_texts
        for quantity in read_quantities(text)
        for amount in quantity.amounts
        for unit in (quantity.unit, quantity.base_unit)
    }
    unverified_values = (
        quantity.text
        for quantity in read_quantities(answer_text)
        if any((amount, quantity.unit) not in known_values for amount in quantity.amounts)
    )
    return list(dict.fromkeys(unverified_values))
