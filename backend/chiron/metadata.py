"""The metadata of every table. Foreign keys resolve only once all models are imported."""

import chiron.accounts.models
import chiron.assessments.models
import chiron.auth.models
import chiron.courses.models
import chiron.documents.models
import chiron.labs.models
import chiron.lessons.models
import chiron.media.models
import chiron.notifications.models
import chiron.progress.models
import chiron.tutor.models  # noqa: F401
from chiron.core.models import Base

metadata = Base.metadata
