import pytest

from dev.app import create_dev_app
from dev.payment_gateway import FakePaymentGateway
from tests.payments.gateway_contract import PaymentGatewayContract, build_charge
from tests.support import SECRETS
from wagdesk import create_app
from wagdesk.core.config import ConfigurationError


class TestFakePaymentGateway(PaymentGatewayContract):
    @pytest.fixture
    def gateway(self, app, database_url):
        with app.app_context():
            yield FakePaymentGateway(database_url)

    def test_another_instance_sees_the_same_state(self, gateway, card, database_url):
        charge_request = build_charge(card)

        result = gateway.create_charge(charge_request)

        assert FakePaymentGateway(database_url).find_charge(charge_request.idempotency_key) == result


@pytest.fixture
def config(restore_celery, tmp_path):
    """Settings whose database socket does not exist."""
    return {"DATABASE_URL": f"postgresql:///wagdesk?host={tmp_path}", **SECRETS}


def test_dev_app_starts_without_a_database(config):
    assert isinstance(create_dev_app(config).extensions["payment_gateway"], FakePaymentGateway)


def test_gateway_comes_from_the_import_path(config):
    app = create_app({**config, "PAYMENT_GATEWAY": "dev.payment_gateway:FakePaymentGateway"})

    assert isinstance(app.extensions["payment_gateway"], FakePaymentGateway)


def test_there_is_no_gateway_without_the_setting(config):
    assert create_app({**config, "PAYMENT_GATEWAY": None}).extensions["payment_gateway"] is None


def test_invalid_import_path_stops_start_up(config):
    with pytest.raises(ConfigurationError, match="PAYMENT_GATEWAY"):
        create_app({**config, "PAYMENT_GATEWAY": "missing_module:Gateway"})
