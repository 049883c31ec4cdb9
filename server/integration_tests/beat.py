"""The production schedule with each minute shortened to three seconds."""

from wagdesk.worker import celery

for entry in celery.conf.beat_schedule.values():
    entry["schedule"] /= 20
