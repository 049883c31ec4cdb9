from uuid import uuid4

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.app import create_dev_app
from dev.database import create_database, drop_database, get_database_url
from wagdesk.core.database import Base, db


@pytest.fixture
def migrated_database(restore_celery):
    url = get_database_url(f"wagdesk_test_{uuid4().hex[:12]}")
    create_database(url)
    with create_dev_app({"DATABASE_URL": url}).app_context():
        flask_migrate.upgrade()
        yield db.engine
    drop_database(url)


def test_migrations_match_the_models(database):
    assert compare_metadata(MigrationContext.configure(database.connection()), Base.metadata) == []


def test_downgrade_removes_every_table(migrated_database):
    flask_migrate.downgrade(revision="base")

    assert inspect(migrated_database).get_table_names() == ["alembic_version"]
