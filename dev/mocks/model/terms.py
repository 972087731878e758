"""Reduces Greek and English text to the stems of its content words."""

import re
from functools import lru_cache

import snowballstemmer

from chiron.core.text import normalize_text as fold_text

ENGLISH_STOP_WORDS = """
    a about after again all also am an and any are as at be because been before being between both
    but by can could did do does doing during each explain for from had has have having he her here
    him his how i if in into is it its just kind many may me mean might more most much must my no
    nor not of on once only or other our out over own please s same shall she should so some such t
    tell than that the their them then there these they this those through to too under until up us
    very was we were what when where which while who whom whose why will with would you your
"""
GREEK_STOP_WORDS = """
    αλλά αν ανά από αυτά αυτές αυτή αυτήν αυτής αυτό αυτοί αυτόν αυτός αυτού αυτούς αυτών για γιατί
    δε δεν εάν εγώ εδώ είμαι είναι είχαν είχε εκεί ένα έναν ένας ενός ενώ εξήγησε επειδή επί επίσης
    έχει έχουν έχω ή η ήταν θα και κάθε κάποια κάποιο κάποιος κατά κι μας με μέσα μετά μεταξύ μη μην
    μια μιας μόνο μου μπορεί μπορούν μπορώ να ο οι όλα όλες όλοι όμως οποία οποίες οποίο οποίοι
    οποίος οποίου όπου όπως όσο όταν ότι όχι παρακαλώ περισσότερα πες πιο ποια ποιας ποιες ποιο
    ποιοι ποιον ποιος ποιου ποιους ποιων πολύ πόσα πόσες πόση πόσο πόσοι πόσους πότε που πρέπει πριν
    προς πώς σας σε σημαίνει σου στα στη στην στις στο στον στους τα τη την της τι τις το τον του
    τους των υπό ως
"""

# Superscripts are exponents or footnote marks, and subscripts belong to their word: SpO₂ is SpO2.
WORD_PATTERN = re.compile(r"[^\W_⁰¹²³⁴⁵⁶⁷⁸⁹]+")
SUBSCRIPT_DIGITS = str.maketrans("₀₁₂₃₄₅₆₇₈₉", "0123456789")
GREEK_LETTER_PATTERN = re.compile(r"[α-ω]")
STOP_WORDS = frozenset(fold_text(ENGLISH_STOP_WORDS + GREEK_STOP_WORDS).split())


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    # A stemmer object holds the word in progress, so threads cannot share one.
    language = "greek" if GREEK_LETTER_PATTERN.search(word) else "english"
    return snowballstemmer.stemmer(language).stemWord(word)


def extract_stems(text: str) -> set[str]:
    """Return the distinct stems of the words in `text` that are not stop words."""
    words = WORD_PATTERN.findall(fold_text(text).translate(SUBSCRIPT_DIGITS))
    return {stem_word(word) for word in words if word not in STOP_WORDS}
