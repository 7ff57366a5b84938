"""Phone numbers."""

import unicodedata

import phonenumbers

# Telegram's anonymous numbers, sold on Fragment, do not follow this code's numbering plan.
FRAGMENT_COUNTRY_CODE = 888
VISIBLE_DIGIT_COUNT = 2


def normalize_phone(text: str) -> str:
    """Return an international number in E.164 format, or raise ValueError."""
    if any(unicodedata.category(character).startswith("L") for character in text):
        raise ValueError("phone contains a letter")
    digits = phonenumbers.normalize_digits_only(text).removeprefix("00")
    try:
        number = phonenumbers.parse(f"+{digits}")
    except phonenumbers.NumberParseException:
        raise ValueError("phone is not an international number") from None
    if number.country_code != FRAGMENT_COUNTRY_CODE and not phonenumbers.is_possible_number(number):
        raise ValueError("phone has an impossible length for its country code")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def mask_phone(digits: str) -> str:
    """Hide all of a number that Telegram reports but its country code and last digits."""
    try:
        prefix = f"+{phonenumbers.parse(f'+{digits}').country_code} "
    except phonenumbers.NumberParseException:
        prefix = ""
    return f"{prefix}••• ••{digits[-VISIBLE_DIGIT_COUNT:]}"
