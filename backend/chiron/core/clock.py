from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def clamp_to_present(device_time: datetime | None) -> datetime:
    """Return the time of a queued write. A device clock may run fast, so it is capped at now."""
    now = get_current_time()
    return min(device_time or now, now)
