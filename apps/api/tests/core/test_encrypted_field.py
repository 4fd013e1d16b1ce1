from cryptography.fernet import Fernet

from tarifaro.core.fields import EncryptedTextField


def test_stored_value_does_not_contain_the_text():
    assert "12345678Z" not in EncryptedTextField().get_prep_value("12345678Z")


def test_value_stays_readable_after_a_new_key_is_prepended(settings):
    stored = EncryptedTextField().get_prep_value("12345678Z")

    settings.ENCRYPTION_KEYS = [Fernet.generate_key(), *settings.ENCRYPTION_KEYS]

    assert EncryptedTextField().from_db_value(stored) == "12345678Z"
