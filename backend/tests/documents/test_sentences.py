import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.documents.sentences import split_sentences


@pytest.mark.parametrize(
    "sentences",
    [
        ["Give 0.5 mg.", "Is it safe?", "Yes!"],
        ["The antidote is vitamin K.", "Give it slowly."],
        ["Check the dose.", "5 mg is usual.", "pH is 7.4."],
        ["Avoid NSAIDs (e.g. Ibuprofen).", "See Fig. 2 and Smith et al. 2020."],
        ["E. coli is common.", "Treat it."],
        ["1. Wash your hands.", "Dry them."],
        ["Figure 3. The cuff.", "Note its size."],
        ["She said “Stop.”", "He stopped.¹²", "It ended."],
        ["Check sodium; Potassium follows."],
        ["Τι είναι ο σφυγμός;", "Είναι ένα κύμα."],
        ["Δώσε 5.000 IU, π.χ. Ηπαρίνη (βλ. Πίνακα 2).", "Έλεγξε το aPTT."],
    ],
    ids=lambda sentences: sentences[0],
)
def test_text_is_split_only_at_sentence_boundaries(sentences):
    assert split_sentences(" ".join(sentences)) == sentences


def test_newline_ends_a_sentence():
    assert split_sentences("Warfarin\n\n • check the INR \n") == ["Warfarin", "• check the INR"]


@given(st.text(alphabet="aBκΩ1.;?) \n"))
def test_splitting_preserves_every_word_in_order(text):
    assert " ".join(split_sentences(text)).split() == text.split()
