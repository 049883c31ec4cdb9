from integration_tests.assertions import assert_alert_is_published, assert_paid_once, list_receipts


def test_receipt_arrives_by_smtp(stack, purchase):
    purchase.send_payment()

    assert_paid_once(stack, purchase)
    assert "$249.00" in list_receipts(stack, purchase)[0].get_body("plain").get_content()


def test_socket_on_one_instance_receives_a_write_on_the_other(salon, socket_events):
    assert_alert_is_published(salon, socket_events)
