"""Files under MEDIA_ROOT. The functions that write are blocking."""

import os
import shutil
from pathlib import Path
from typing import BinaryIO

from chiron.core.settings import get_settings


def get_file_path(key: str) -> Path:
    return get_settings().media_root / key[:2] / key


def write_file(key: str, source: BinaryIO) -> None:
    path = get_file_path(key)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as destination:
        shutil.copyfileobj(source, destination)
        destination.flush()
        # The row that names this file is committed next, and must not outlast it in a crash.
        os.fsync(destination.fileno())


def delete_file(key: str) -> None:
    get_file_path(key).unlink(missing_ok=True)
