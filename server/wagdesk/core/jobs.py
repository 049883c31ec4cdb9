"""Celery configuration and the schedule of periodic tasks."""

import ssl
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask, g

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
BROKER_TIMEOUT_SEC = 5
# Redis hands out an unacknowledged task again after this time, so every task must be safe to repeat.
VISIBILITY_TIMEOUT_SEC = 120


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
                g.request_id = self.request.id
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        build_broker_config(app.config["REDIS_URL"]),
        beat_schedule=BEAT_SCHEDULE,
        task_ignore_result=True,
        # A task is acknowledged when it ends, so that it runs again if its worker is killed.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    celery.conf.update(app.config.get("CELERY", {}))
    celery.set_default()
    app.extensions["celery"] = celery


def build_broker_config(redis_url: str | None) -> dict[str, Any]:
    """Without `redis_url`, tasks run in the calling process instead of going to Celery's default broker."""
    if not redis_url:
        return {"broker_url": "memory://localhost/", "task_always_eager": True}
    return {
        "broker_url": redis_url,
        "broker_transport": "wagdesk.core.redis_transport:RedisTransport",
        "broker_use_ssl": {"ssl_cert_reqs": ssl.CERT_REQUIRED} if redis_url.startswith("rediss:") else None,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            # A publisher connects once. The worker reconnects by `broker_connection_max_retries`.
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SEC,
            "socket_timeout": BROKER_TIMEOUT_SEC,
            "visibility_timeout": VISIBILITY_TIMEOUT_SEC,
        },
    }
