from datetime import timedelta
from uuid import UUID

from celery import shared_task

from wagdesk.core.jobs import register_periodic_task
from wagdesk.core.transactions import commit_transaction, rollback_transaction
from wagdesk.imports import jobs


@shared_task
def run_import_job(job_id: str) -> None:
    try:
        jobs.run_job(UUID(job_id))
        commit_transaction()
    except jobs.JobCancelledError:
        rollback_transaction()
    except Exception:
        rollback_transaction()
        jobs.fail_job(UUID(job_id))
        commit_transaction()
        raise


@register_periodic_task(timedelta(minutes=1))
def clean_up_imports() -> None:
    jobs.delete_expired_imports()
    jobs.fail_stalled_jobs()
    commit_transaction()
