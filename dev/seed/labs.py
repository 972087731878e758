from dev.seed.context import SeedContext


async def seed_labs(context: SeedContext) -> None:
    """Connect the labs provider, and include the labs of each course's labs.json."""
