"""A gateway that a test can pause inside a server process. The two sides communicate through files."""

import os
import pickle
from contextlib import contextmanager
from pathlib import Path

from dev.payment_gateway import FakePaymentGateway
from tests.support import wait_until

PAUSE_DIRECTORY_VARIABLE = "GATEWAY_PAUSE_DIRECTORY"
BEFORE_CHARGE = "before-charge"
AFTER_CHARGE = "after-charge"


class PausingGateway(FakePaymentGateway):
    def __init__(self, database_url=None, directory=None):
        super().__init__(database_url)
        self.directory = Path(directory or os.environ[PAUSE_DIRECTORY_VARIABLE])

    def create_charge(self, request):
        self.wait_if_paused(BEFORE_CHARGE, request)
        result = super().create_charge(request)
        self.wait_if_paused(AFTER_CHARGE, request)
        return result

    def wait_if_paused(self, stage, request):
        pause_path = self.directory / stage
        if pause_path.exists():
            pause_path.write_bytes(pickle.dumps(request))
            wait_until(lambda: not pause_path.exists(), f"the end of the {stage} pause")

    @contextmanager
    def pause_charges(self, stage):
        (self.directory / stage).touch()
        try:
            yield
        finally:
            (self.directory / stage).unlink()

    def wait_for_paused_request(self, stage):
        return pickle.loads(wait_until((self.directory / stage).read_bytes, f"a charge to reach {stage}"))
