from dev.database import get_database_url


def test_an_escaped_password_stays_escaped(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://salon:p%40ss%20word@localhost/wagdesk_dev")

    assert get_database_url("other") == "postgresql://salon:p%40ss%20word@localhost/other"
