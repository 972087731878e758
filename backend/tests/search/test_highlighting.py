import unicodedata
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.core.text import normalize_text
from chiron.search.highlighting import extract_snippet, find_match_spans, split_into_segments

# A small alphabet makes matches likely. Its characters normalize to zero, one and two characters.
texts = st.text("sSßςΣιΐΊﬁf😀 \u0301", max_size=20)
queries = st.text("sσιf😀", min_size=1, max_size=3)


def mark_matches(text, query):
    segments = split_into_segments(text, normalize_text(query))
    return "".join(f"[{item.text}]" if item.is_match else item.text for item in segments)


@pytest.mark.parametrize(
    ("text", "query", "expected"),
    [
        ("Pulse and pulse", "PULSE", "[Pulse] and [pulse]"),
        ("καρδια\u0301ς", "καρδια", "[καρδια\u0301]ς"),
        ("Straße ﬁbre", "fib", "Straße [ﬁb]re"),
        ("🫀 heart", "heart", "🫀 [heart]"),
        ("abab", "ab", "[abab]"),
        ("1x5 or 1.5", "1.5", "1x5 or [1.5]"),
    ],
)
def test_matches_are_marked_in_the_original_text(text, query, expected):
    assert mark_matches(text, query) == expected


@given(texts, queries)
def test_segments_concatenate_to_the_text(text, query):
    assert "".join(segment.text for segment in split_into_segments(text, query)) == text


@given(texts, queries)
def test_segment_is_a_match_exactly_when_it_contains_the_query(text, query):
    segments = split_into_segments(text, query)

    assert all(item.is_match == (query in normalize_text(item.text)) for item in segments)


@given(texts, queries)
def test_offsets_increase_strictly(text, query):
    offsets = [offset for span in find_match_spans(text, query) for offset in span]

    assert all(previous < current for previous, current in pairwise(offsets))


@given(texts, queries)
def test_no_offset_separates_an_accent_from_its_letter(text, query):
    later_segments = split_into_segments(text, query)[1:]

    assert not any(unicodedata.combining(segment.text[0]) for segment in later_segments)


@given(st.text(), st.text().filter(normalize_text), st.text())
def test_any_substring_is_found(prefix, substring, suffix):
    assert find_match_spans(prefix + substring + suffix, normalize_text(substring))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Take the pulse now.", "Take the pulse now."),
        ("Seat the patient comfortably, then take the pulse.", "…then take the pulse."),
        ("Pulse" + " oximetry" * 20, "Pulse" + " oximetry" * 8 + "…"),
    ],
)
def test_snippet_keeps_whole_words_around_the_match(text, expected):
    assert extract_snippet(text, "pulse") == expected
