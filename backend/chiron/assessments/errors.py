from chiron.core.errors import ConflictError


class AssessmentNotOpenError(ConflictError):
    code = "assessment_not_open"


class AssessmentClosedError(ConflictError):
    code = "assessment_closed"


class NoAttemptsLeftError(ConflictError):
    code = "no_attempts_left"


class AttemptClosedError(ConflictError):
    code = "attempt_closed"


class AssessmentHasAttemptsError(ConflictError):
    code = "assessment_has_attempts"
