"""The fake gateway's tables: a PostgreSQL schema outside the product's metadata and transactions."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, LiteralString

import psycopg

from wagdesk.payments.gateway import GatewayError

# Keeps simultaneous payments from exhausting PostgreSQL's max_connections.
MAX_CONNECTIONS = 4

# The advisory lock serializes processes that start together; IF NOT EXISTS alone is not safe for that.
CREATE_SCHEMA = """
SELECT pg_advisory_xact_lock(hashtextextended('fake_gateway', 0));
CREATE SCHEMA IF NOT EXISTS fake_gateway;
CREATE TABLE IF NOT EXISTS fake_gateway.cards (
    ref text PRIMARY KEY,
    entry_ref text UNIQUE,
    customer_ref text,
    brand text NOT NULL,
    last_four text NOT NULL,
    is_declined boolean NOT NULL,
    UNIQUE (customer_ref, ref)
);
CREATE TABLE IF NOT EXISTS fake_gateway.charges (
    ref text PRIMARY KEY,
    idempotency_key uuid NOT NULL UNIQUE,
    amount numeric NOT NULL,
    currency text NOT NULL,
    status text NOT NULL
);
CREATE TABLE IF NOT EXISTS fake_gateway.refunds (
    ref text NOT NULL,
    idempotency_key uuid NOT NULL UNIQUE,
    charge_ref text NOT NULL,
    amount numeric NOT NULL,
    status text NOT NULL,
    PRIMARY KEY (charge_ref, ref)
);
"""


class GatewayStore:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.connection_limit = threading.Semaphore(MAX_CONNECTIONS)

    @contextmanager
    def open_transaction(self) -> Iterator[psycopg.Connection]:
        """Yield a new connection that commits at the end of the block. Creates the schema if needed."""
        try:
            with self.connection_limit, psycopg.connect(self.database_url, connect_timeout=5) as connection:
                if not connection.execute(
                    "SELECT 1 FROM pg_namespace WHERE nspname = 'fake_gateway'"
                ).fetchone():
                    connection.execute(CREATE_SCHEMA)
                    connection.commit()
                yield connection
        except psycopg.OperationalError as error:
            raise GatewayError("The fake gateway's database is unreachable") from error

    def run_query(self, query: LiteralString, *parameters: object) -> list[tuple[Any, ...]]:
        """Run `query` in its own transaction and return its rows, if it has any."""
        with self.open_transaction() as connection:
            cursor = connection.execute(query, parameters)
            return cursor.fetchall() if cursor.description else []
