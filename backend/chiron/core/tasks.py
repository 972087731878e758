"""Celery setup. A task is an async function with string arguments; PostgreSQL holds its state."""

import asyncio
import logging
import threading
from collections.abc import Callable, Coroutine
from datetime import timedelta
from typing import Any, TypeVar

from celery import Celery, Task
from kombu.exceptions import OperationalError

from chiron.core.logs import request_id
from chiron.core.settings import get_settings

logger = logging.getLogger(__name__)

TaskFunction = Callable[..., Coroutine[Any, Any, None]]
RegisteredFunction = TypeVar("RegisteredFunction", bound=TaskFunction)

beat_schedule: dict[str, dict[str, Any]] = {}


def build_celery_config() -> dict[str, Any]:
    settings = get_settings()
    return {
        "beat_schedule": beat_schedule,
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": 1,
            "socket_timeout": 5,
            "max_retries": 0,
        },
        "broker_connection_max_retries": None,
        "broker_connection_retry_on_startup": True,
        "task_publish_retry_policy": {"max_retries": 1, "interval_start": 0},
        "task_ignore_result": True,
        "worker_enable_remote_control": False,
    }


celery_app = Celery("chiron")
celery_app.add_defaults(build_celery_config)

# Every pool thread submits to this loop, so that a worker has one set of connection pools.
task_loop = asyncio.new_event_loop()


def start_task_loop() -> None:
    threading.Thread(target=task_loop.run_forever, name="task-loop", daemon=True).start()


def get_task_name(function: TaskFunction) -> str:
    return f"{function.__module__}.{function.__name__}"


def register_task(
    *, interval: timedelta | None = None
) -> Callable[[RegisteredFunction], RegisteredFunction]:
    """Make a function available to workers, and schedule it if `interval` is given.

    Tasks share one event loop, so blocking work belongs in `asyncio.to_thread`.
    """

    def register_function(function: RegisteredFunction) -> RegisteredFunction:
        def run_task(task: Task, *args: str) -> None:
            request_id.set(task.request.id)
            asyncio.run_coroutine_threadsafe(function(*args), task_loop).result()

        task_name = get_task_name(function)
        celery_app.task(run_task, name=task_name, bind=True)
        if interval is not None:
            beat_schedule[task_name] = {
                "task": task_name,
                "schedule": interval,
                # A run that waited longer than its interval is superseded by the next one.
                "options": {"expires": interval.total_seconds()},
            }
        return function

    return register_function


async def enqueue_task(function: TaskFunction, *args: str) -> None:
    """Ask a worker to run `function(*args)`.

    A broker outage is only logged: a scheduled task finds the pending row that the caller stored.
    """
    task_name = get_task_name(function)
    try:
        await asyncio.to_thread(celery_app.send_task, task_name, args)
    except OperationalError:
        logger.warning("Broker unreachable; task %s was not enqueued.", task_name)
