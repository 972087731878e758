"""The demo institutions, course ids and test logins, which the identity stand-in reads too."""

import json
from pathlib import Path
from uuid import UUID

SEED_DIRECTORY = Path(__file__).parent
ASSETS_DIRECTORY = SEED_DIRECTORY / "assets"
CONTENT_DIRECTORY = SEED_DIRECTORY / "content"

DEFINITIONS = json.loads((SEED_DIRECTORY / "demo.json").read_bytes())
INSTITUTIONS = DEFINITIONS["institutions"]
LOGINS = DEFINITIONS["logins"]
# The app derives a course's icon and colour from its id, so these ids were chosen to suit.
COURSE_IDS = DEFINITIONS["courseIds"]

DEMO_INSTITUTION_ID = UUID(INSTITUTIONS["demo"]["id"])
CLOSED_INSTITUTION_ID = UUID(INSTITUTIONS["closed"]["id"])
