from dev.seed.context import SeedContext


async def seed_assessments(context: SeedContext) -> None:
    """Publish each course's assessments.json through the admin API."""
