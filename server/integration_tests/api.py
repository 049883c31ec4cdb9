"""What the app does over HTTP, as far as these tests need it."""

from dataclasses import dataclass, replace
from uuid import uuid4

import requests

from tests.factories import ADMIN_PASSWORD, ADMIN_PIN
from tests.payments.support import build_card_form

ADMIN_EMAIL = "manager@example.com"
PLAN_PRICE = "249.00"


@dataclass(frozen=True)
class Client:
    base_url: str
    bearer_token: str = "none"
    session_token: str = "none"

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.bearer_token}", "X-Session-Token": self.session_token}
        with requests.Session() as session:
            # Ignores any HTTP proxy in the environment.
            session.trust_env = False
            return session.request(method, self.base_url + path, headers=headers, timeout=120, **options)

    def fetch_json(self, method, path, **options):
        response = self.send_request(method, path, **options)
        assert response.ok, response.text
        return response.json()

    def get(self, path, **query):
        return self.fetch_json("GET", path, params=query)

    def post(self, path, **body):
        return self.fetch_json("POST", path, json=body)


class Salon:
    """A location with a bound device, an admin session and one membership plan."""

    def __init__(self, base_url):
        setup_token = Client(base_url).post("/auth/login", email=ADMIN_EMAIL, password=ADMIN_PASSWORD)[
            "token"
        ]
        setup_client = Client(base_url, setup_token)
        location = setup_client.post(
            "/locations",
            name="Maple Street",
            timezone="UTC",
            currency="USD",
            country="US",
            adminPin=ADMIN_PIN,
        )
        device = setup_client.post("/devices", locationId=location["id"], name="Front door")
        self.device_client = Client(base_url, device["token"])
        admin_session = self.device_client.post("/admin/unlock", pin=ADMIN_PIN)
        self.admin_client = replace(self.device_client, session_token=admin_session["sessionToken"])
        self.plan = self.admin_client.post("/admin/plans", name="Daycare", price=PLAN_PRICE, periodDays=30)


class Purchase:
    """A new owner who is about to pay for a membership with a new card."""

    def __init__(self, salon, registration):
        owner_session = salon.device_client.post("/owners", **registration)
        self.registration = registration
        self.owner_id = owner_session["owner"]["id"]
        self.client = replace(salon.device_client, session_token=owner_session["sessionToken"])
        pet = self.client.post(f"/owners/{self.owner_id}/pets", name="Biscuit", species="dog")
        self.body = {"planId": salon.plan["id"], "petIds": [pet["id"]], "expectedTotal": PLAN_PRICE}
        self.start_attempt()

    def start_attempt(self):
        """Enter a card and choose a new idempotency key."""
        card_entry = self.client.post("/payments/card-entries")
        self.card_page_path = card_entry["url"].removeprefix(self.client.base_url)
        self.client.send_request("POST", self.card_page_path, data=build_card_form()).raise_for_status()
        self.body |= {"idempotencyKey": str(uuid4()), "newCard": {"cardEntryId": card_entry["id"]}}

    def send_payment(self, base_url=None):
        client = replace(self.client, base_url=base_url or self.client.base_url)
        return client.send_request("POST", "/payments", json=self.body)
