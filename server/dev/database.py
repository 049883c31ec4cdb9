"""Creation of the development and test databases on the PostgreSQL server that DATABASE_URL names."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///wagdesk_dev"


class DatabaseSetupError(RuntimeError):
    """The message is one line that names the remedy."""


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, optionally pointed at another database of the same server."""
    url = make_url(os.getenv("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = url.set(drivername="postgresql", database=database_name)
    # SQLAlchemy leaves a space in a password unescaped, which libpq refuses.
    return url.render_as_string(hide_password=False).replace(" ", "%20")


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    database_name = make_url(database_url).database or ""
    with connect_to_server() as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            raise DatabaseSetupError(
                f"Cannot create database {database_name}: as a superuser, "
                f'run ALTER ROLE "{connection.info.user}" CREATEDB.'
            ) from None


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_server() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))


def connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL ({cause}): start it, "
            "or set DATABASE_URL=postgresql://user:password@localhost/wagdesk_dev."
        ) from None
