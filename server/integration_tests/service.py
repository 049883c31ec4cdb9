import signal
import subprocess
from contextlib import contextmanager, suppress

import psutil

from tests.support import wait_until

STOP_TIMEOUT_SEC = 30


class Service:
    """A process tree that the tests start, stop and start again. Its output is appended to `log_path`."""

    def __init__(self, command, ready_text, log_path, stop_signal=signal.SIGKILL, **popen_options):
        self.command = [str(argument) for argument in command]
        self.ready_text = ready_text
        self.log_path = log_path
        self.stop_signal = stop_signal
        self.popen_options = popen_options
        self.process = None
        self.log_offset = 0

    def start(self):
        self.spawn()
        self.wait_until_ready()

    def spawn(self):
        with self.log_path.open("ab") as log_file:
            self.log_offset = len(self.read_log())
            self.process = psutil.Popen(
                self.command, stdin=subprocess.DEVNULL, stdout=log_file, stderr=log_file, **self.popen_options
            )

    def wait_until_ready(self):
        def is_ready():
            assert self.process.poll() is None, self.read_log()[self.log_offset :]
            return self.ready_text in self.read_log()[self.log_offset :]

        wait_until(is_ready, f"{self.ready_text!r} in {self.log_path}")

    def wait_for_log(self, text):
        wait_until(lambda: text in self.read_log(), f"{text!r} in {self.log_path}")

    def stop(self):
        if self.process is None:
            return
        children = self.list_children()
        with suppress(psutil.NoSuchProcess, psutil.TimeoutExpired):
            self.process.send_signal(self.stop_signal)
            self.process.wait(STOP_TIMEOUT_SEC)
        kill_processes([self.process, *children])
        self.process = None

    @contextmanager
    def suspend(self):
        processes = [self.process, *self.list_children()]
        for process in processes:
            process.suspend()
        try:
            yield
        finally:
            for process in processes:
                process.resume()

    def list_children(self):
        with suppress(psutil.NoSuchProcess):
            return self.process.children(recursive=True)
        return []

    def read_log(self):
        return self.log_path.read_text(encoding="utf-8", errors="replace")


def kill_processes(processes):
    for process in processes:
        with suppress(psutil.NoSuchProcess):
            process.kill()
