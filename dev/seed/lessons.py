from dev.seed.context import SeedContext


async def seed_lessons(context: SeedContext) -> None:
    """Publish each course's lessons.json through the admin API."""
