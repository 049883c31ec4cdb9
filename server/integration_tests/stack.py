"""The production processes on loopback: PostgreSQL, Redis, SMTP, two gunicorn instances, worker and beat."""

import os
import subprocess
import sys

import psycopg

from integration_tests.gateway import PAUSE_DIRECTORY_VARIABLE, PausingGateway
from integration_tests.postgresql import ROLE_NAME, create_cluster
from integration_tests.service import Service
from tests.smtp_server import SmtpServer
from tests.support import SECRETS, SERVER_DIRECTORY, find_free_port


class Stack:
    def __init__(self, directory, data_directory):
        self.directory = directory
        database_port, redis_port, *server_ports = [find_free_port() for _ in range(4)]
        self.database_url = f"postgresql://{ROLE_NAME}@127.0.0.1:{database_port}/postgres"
        self.server_urls = [f"http://127.0.0.1:{port}" for port in server_ports]
        self.gateway = PausingGateway(self.database_url, directory)
        self.smtp = SmtpServer()
        self.environment = {
            **SECRETS,
            "PATH": os.environ["PATH"],
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(self.smtp.port),
            "PAYMENT_GATEWAY": "integration_tests.gateway:PausingGateway",
            PAUSE_DIRECTORY_VARIABLE: str(directory),
            "PYTHONUNBUFFERED": "1",
        }

        self.postgresql = create_cluster(data_directory, database_port, directory / "postgresql.log")
        redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""]
        self.redis = Service(redis_command, "Ready to accept", directory / "redis.log", cwd=directory)
        self.servers = [
            self.define_service(
                f"gunicorn-{port}", "Booting worker", ["gunicorn", f"--bind=127.0.0.1:{port}"]
            )
            for port in server_ports
        ]
        self.worker = self.define_service(
            "worker", " ready.", ["celery", "--app=wagdesk.worker", "worker", "--concurrency=2"]
        )
        self.beat = self.define_service(
            "beat",
            "is starting",
            ["celery", "--app=integration_tests.beat", "beat", "-s", directory / "beat"],
        )
        self.python_services = [*self.servers, self.worker, self.beat]
        self.services = [self.postgresql, self.redis, *self.python_services]

    def define_service(self, name, ready_text, module_arguments):
        command, log_path = [sys.executable, "-m", *module_arguments], self.directory / f"{name}.log"
        return Service(command, ready_text, log_path, cwd=SERVER_DIRECTORY, env=self.environment)

    def start(self):
        """Start whatever is not running."""
        if not self.smtp.controller:
            self.smtp.start()
        for services in ([self.postgresql, self.redis], self.python_services):
            for service in services:
                if not service.process:
                    service.spawn()
            for service in services:
                service.wait_until_ready()

    def stop(self):
        for service in reversed(self.services):
            service.stop()
        self.smtp.stop()

    def run_flask_command(self, *arguments):
        command = [sys.executable, "-m", "flask", "--app=wagdesk", *arguments]
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=self.environment, check=True)

    def run_query(self, query, *parameters):
        with psycopg.connect(self.database_url) as connection:
            cursor = connection.execute(query, parameters)
            return cursor.fetchall() if cursor.description else []
