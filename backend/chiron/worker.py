"""The background processes: `python -m chiron.worker [--scheduler]`."""

from typing import Annotated

import typer
from celery.signals import setup_logging

from chiron.core.logs import configure_logging
from chiron.core.settings import get_settings
from chiron.core.tasks import celery_app, start_task_loop

TASK_MODULES = [
    "chiron.accounts.tasks",
    "chiron.assessments.tasks",
    "chiron.auth.tasks",
    "chiron.documents.tasks",
    "chiron.labs.tasks",
    "chiron.media.tasks",
    "chiron.notifications.tasks",
    "chiron.tutor.tasks",
]


def main(
    scheduler: Annotated[
        bool,
        typer.Option("--scheduler", help="Enqueue the periodic tasks instead of running tasks."),
    ] = False,
    concurrency: Annotated[int, typer.Option(min=1, help="Tasks that run at once.")] = 8,
) -> None:
    get_settings()
    setup_logging.connect(lambda **_: configure_logging(), weak=False)
    for module_name in TASK_MODULES:
        celery_app.loader.import_task_module(module_name)
    if scheduler:
        celery_app.Beat(scheduler="celery.beat:Scheduler", quiet=True).run()
    else:
        start_task_loop()
        celery_app.Worker(pool="threads", concurrency=concurrency, quiet=True).start()


if __name__ == "__main__":
    typer.run(main)
