"""Clinical units and their English and Greek spellings."""

import re

SPELLINGS_BY_UNIT = {
    "kg": r"kgs?|kilo(?:gram(?:me)?)?s?|κιλ(?:ό|ά|ού|ών)|χιλιόγραμμ\w+",
    "g": r"gr?|gram(?:me)?s?|γρ|γραμμ[άα]ρ\w+",
    "mg": r"mgs?|milligram(?:me)?s?|χιλιοστ[όο]γρ[άα]μμ\w+",
    "mcg": r"[µμu]g|mcgs?|microgram(?:me)?s?|μικρογραμμ[άα]ρ\w+",
    "ng": r"ng|nanogram(?:me)?s?|νανογραμμ[άα]ρ\w+",
    "L": r"l|lit(?:re|er)s?|λίτρ\w+",
    "dL": r"dl|decilit(?:re|er)s?",
    "mL": r"mls?|cc|millilit(?:re|er)s?|χιλιοστ[όο]λ[ίι]τρ\w+",
    "mcL": r"[µμu]l|mcl|microlit(?:re|er)s?",
    "mmol": r"mmol|millimoles?",
    "mcmol": r"[µμu]mol|micromol(?:es?)?",
    "mEq": r"meq|milliequivalents?",
    "mOsm": r"mosm(?:ol)?",
    "IU": r"iu|i\.u\.|u|(?:international )?units?|(?:διεθν\w+ )?μονάδ(?:α|ας|ες|ων)",
    "mIU": r"miu|milliunits?",
    "million IU": r"million (?:iu|units)|εκατομμύρια (?:iu|μονάδες)",
    "CFU": r"cfu",
    "mmHg": r"mm ?hg",
    "cmH2O": r"cm ?h[2₂]o",
    "kPa": r"kpa",
    "°C": r"[°º] ?c|℃|degrees (?:celsius|c)|βαθμ\w+ κελσίου",
    "°F": r"[°º] ?f|℉|degrees (?:fahrenheit|f)",
    "%": r"%|per ?cent|τοις εκατό",
    "cm": r"cm|centimet(?:re|er)s?|εκατοστ(?:ό|ά|ού|ών)",
    "mm": r"mm|millimet(?:re|er)s?|χιλιοστ(?:ό|ά|ού|ών)",
    "m²": r"m[2²]",
    "mV": r"mv",
    "kcal": r"kcal",
    "J": r"j|joules?",
    "drop": r"gtts?|drops?|σταγόν\w+",
    "tablet": r"tablets?|δισκί\w+",
    "dose": r"doses?|δόσ(?:η|ης|εις|εων)",
    "count": r"beats?|breaths?|παλμ(?:οί|ούς|ών)|σφύξε(?:ις|ων)|αναπνο(?:ές|ών)",
    "count/min": r"bpm|/ ?min",
    "count/L": r"/ ?l",
    "s": r"s|secs?|seconds?|δευτερ[όο]λ[έε]πτ\w+",
    "ms": r"ms|milliseconds?",
    "min": r"mins?|minutes?|λεπτ(?:ό|ά|ού|ών)",
    "h": r"h|hrs?|hours?|hourly|ώρ(?:α|ας|ες)|ωρών",
    "day": r"d|days?|η?μέρ(?:α|ας|ες)|ημερών",
    "week": r"weeks?|εβδομάδ\w+",
}

# "-x" keeps the spellings' spaces in a verbose pattern. The lookahead requires the end of a word.
UNIT = rf"(?-x:{'|'.join(SPELLINGS_BY_UNIT.values())})(?![a-zΆ-ώ\d])"
PATTERNS_BY_UNIT = {
    unit: re.compile(spellings, re.IGNORECASE) for unit, spellings in SPELLINGS_BY_UNIT.items()
}


def normalize_unit(spelling: str) -> str:
    """Return the canonical name of `spelling`, which must match UNIT."""
    return next(unit for unit, pattern in PATTERNS_BY_UNIT.items() if pattern.fullmatch(spelling))
