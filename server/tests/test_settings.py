import pytest
from pydantic import ValidationError

from earshot.settings import Settings

KEYS = ["a" * 32, "b" * 32]
ENVIRONMENT = {
    "DATABASE_URL": "postgresql://earshot:database-password@localhost/earshot",
    "TELEGRAM_API_ID": "1",
    "TELEGRAM_API_HASH": "api-hash",
    "TOKEN_KEYS": ", ".join(KEYS),
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_lists_are_comma_separated(monkeypatch):
    monkeypatch.setenv("ALLOWED_PHONES", "+1 202 555 0100, +44 20 7946 0000")

    settings = Settings()

    assert [key.get_secret_value() for key in settings.token_keys] == KEYS
    assert settings.allowed_phones == ["+12025550100", "+442079460000"]


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_empty_required_setting_is_refused(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_short_token_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("TOKEN_KEYS", "guessable")

    with pytest.raises(ValidationError, match="token_keys") as caught:
        Settings()

    assert "guessable" not in str(caught.value)


@pytest.mark.parametrize("secret", ["database-password", "api-hash", KEYS[0]])
def test_representation_holds_no_secret(secret):
    assert secret not in repr(Settings())
