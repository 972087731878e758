from dev.seed.context import SeedContext


async def seed_history(context: SeedContext) -> None:
    """Give the demo students past weeks of progress."""
