"""Celery configuration and the schedule of periodic tasks."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def register_periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Declare a Celery task that beat starts every `interval`."""

    def decorate_function(function: Callable[[], None]) -> "Task[[], None]":
        task_name = f"{function.__module__}.{function.__name__}"
        BEAT_SCHEDULE[task_name] = {"task": task_name, "schedule": interval}
        return shared_task(name=task_name)(function)

    return decorate_function


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"], beat_schedule=BEAT_SCHEDULE, task_ignore_result=True
    )
    celery.conf.update(app.config.get("CELERY", {}))
    celery.set_default()
    app.extensions["celery"] = celery
