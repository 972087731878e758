import pytest

from tests.progress.factories import NOW


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW)
