import pytest

from tests.factories import create_media_file
from tests.lessons.factories import create_lesson


@pytest.fixture
async def lesson(course):
    """A published lesson of three slides."""
    return await create_lesson(course)


@pytest.fixture
async def image_key(institution):
    return (await create_media_file(institution.id)).key


@pytest.fixture
async def narration_key(institution):
    return (await create_media_file(institution.id, extension=".m4a")).key
