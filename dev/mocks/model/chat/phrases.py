"""The only words that the stand-in writes itself. None of them states a clinical fact."""

PHRASES = {
    "en": {
        "no_match": (
            "I found nothing about this in your course material. I am a development stand-in "
            "without general knowledge, so I can only quote that material."
        ),
        "exhausted": "That is everything in this passage. Open the source to read on.",
        "example": "**Example:** {sentence}",
        "slide": "Slide {number} of “{title}” makes these points:",
        "lesson": "These are the key points of “{title}”:",
        "lab": "Here is how to prepare for “{title}”:",
        "question": "The correct answer to question {number} is **{correct_answer}**.",
        "this_week": "Due this week:",
        "overdue": "Overdue:",
        "later": "Coming up later:",
        "nothing_this_week": "Nothing is due for the rest of this week.",
        "no_deadline": "no deadline",
        "time_limit": "time limit {minutes} min",
        "attempts": "attempts used: {used} of {maximum}",
    },
    "el": {
        "no_match": (
            "Δεν βρήκα κάτι σχετικό στο υλικό των μαθημάτων σου. Είμαι δοκιμαστικό υποκατάστατο "
            "του μοντέλου, χωρίς γενικές γνώσεις, και μπορώ μόνο να παραθέτω αυτό το υλικό."
        ),
        "exhausted": "Το απόσπασμα δεν λέει κάτι άλλο. Άνοιξε την πηγή για τη συνέχεια.",
        "example": "**Παράδειγμα:** {sentence}",
        "slide": "Η διαφάνεια {number} της ενότητας «{title}» λέει τα εξής:",
        "lesson": "Αυτά είναι τα βασικά σημεία της ενότητας «{title}»:",
        "lab": "Δες πώς θα προετοιμαστείς για το εργαστήριο «{title}»:",
        "question": "Η σωστή απάντηση στην ερώτηση {number} είναι: **{correct_answer}**.",
        "this_week": "Προθεσμίες αυτής της εβδομάδας:",
        "overdue": "Εκπρόθεσμα:",
        "later": "Ακολουθούν:",
        "nothing_this_week": "Δεν έχεις άλλη προθεσμία αυτή την εβδομάδα.",
        "no_deadline": "χωρίς προθεσμία",
        "time_limit": "όριο χρόνου {minutes}′",
        "attempts": "προσπάθειες: {used} από {maximum}",
    },
}
WEEKDAY_NAMES = {
    "en": ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
    "el": ["Δευτέρα", "Τρίτη", "Τετάρτη", "Πέμπτη", "Παρασκευή", "Σάββατο", "Κυριακή"],
}
MONTH_NAMES = {
    "en": ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"],
    "el": ["Ιαν", "Φεβ", "Μαρ", "Απρ", "Μαΐ", "Ιουν", "Ιουλ", "Αυγ", "Σεπ", "Οκτ", "Νοε", "Δεκ"],
}
