"""Attempt limits for every PIN, password and last-4 check."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from wagdesk.auth.models import Lockout
from wagdesk.core.database import db
from wagdesk.core.errors import ApiError, LockedError, UnauthorizedError
from wagdesk.core.local_time import get_now
from wagdesk.core.transactions import commit_transaction

ResultT = TypeVar("ResultT")

# Failures below a policy's limit are forgotten this long after the latest one.
FAILURE_RETENTION = timedelta(minutes=30)


@dataclass(frozen=True)
class LockoutPolicy:
    name: str
    max_failures: int
    duration: timedelta
    failure_message: str


OWNER_LAST_FOUR = LockoutPolicy("owner_last_four", 3, timedelta(minutes=5), "That didn't match.")
STAFF_PAD = LockoutPolicy("staff_pad", 5, timedelta(minutes=2), "PIN not recognized.")
ADMIN_PIN = LockoutPolicy("admin_pin", 5, timedelta(minutes=5), "That PIN didn't match.")
CARD_PIN = LockoutPolicy("card_pin", 5, timedelta(minutes=5), "That PIN didn't match.")
SIGN_IN = LockoutPolicy("sign_in", 5, timedelta(minutes=5), "That e-mail and password don't match.")


def verify_attempt(
    policy: LockoutPolicy, subject: UUID | str, verify: Callable[[], ResultT | None]
) -> ResultT:
    """Return the truthy result of `verify`, or count a failure against `subject` and raise.

    A failure commits the transaction so that it survives the refusal: call this before any write.
    """
    lockout = lock_attempt_counter(policy, subject)
    now = get_now()
    if lockout.expires_at <= now:
        lockout.failure_count = 0
    if lockout.failure_count >= policy.max_failures:
        raise LockedError(math.ceil((lockout.expires_at - now).total_seconds()))

    result = verify()
    if not result:
        raise commit_failure(policy, lockout)
    lockout.failure_count = 0
    return result


def lock_attempt_counter(policy: LockoutPolicy, subject: UUID | str) -> Lockout:
    """Create or lock the subject's row, so that parallel attempts are counted one after another."""
    statement = (
        insert(Lockout)
        .values(policy=policy.name, subject=str(subject), failure_count=0, expires_at=get_now())
        .on_conflict_do_update(constraint="pk_lockouts", set_={"failure_count": Lockout.failure_count})
        .returning(Lockout)
    )
    return db.session.scalars(statement, execution_options={"populate_existing": True}).one()


def commit_failure(policy: LockoutPolicy, lockout: Lockout) -> ApiError:
    """Store one more failure and return the error that reports it."""
    lockout.failure_count += 1
    attempts_left = policy.max_failures - lockout.failure_count
    lockout.expires_at = get_now() + (FAILURE_RETENTION if attempts_left else policy.duration)
    commit_transaction()
    if not attempts_left:
        return LockedError(int(policy.duration.total_seconds()))
    message = f"{policy.failure_message} {attempts_left} {'try' if attempts_left == 1 else 'tries'} left."
    return UnauthorizedError("invalid_credentials", message, attempts_left=attempts_left)


def get_lockout_end(policy: LockoutPolicy, subject: UUID | str) -> datetime | None:
    """Return when the subject's lockout ends, or None if the subject is not locked out."""
    lockout = db.session.get(Lockout, (policy.name, str(subject)))
    if lockout and lockout.failure_count >= policy.max_failures and lockout.expires_at > get_now():
        return lockout.expires_at
    return None


def clear_lockout(policy: LockoutPolicy, subject: UUID | str) -> None:
    db.session.execute(delete(Lockout).where(Lockout.policy == policy.name, Lockout.subject == str(subject)))


def delete_expired_lockouts() -> None:
    db.session.execute(delete(Lockout).where(Lockout.expires_at <= get_now()))
