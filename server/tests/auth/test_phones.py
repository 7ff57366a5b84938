import pytest

from earshot.auth.phones import mask_phone, normalize_phone


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+12025550100", "+12025550100"),
        (" +1 (202) 555-0100 ", "+12025550100"),
        ("001 202 555 0100", "+12025550100"),
        ("＋１２０２５５５０１００", "+12025550100"),
        ("+44 (0)20 7946 0000", "+442079460000"),
        ("+888 0123 4567", "+88801234567"),
    ],
)
def test_international_number_is_normalized(text, expected):
    assert normalize_phone(text) == expected


@pytest.mark.parametrize("text", ["", "+", "+1 555", "+999 123456789", "+1 202 555 O100", "9" * 40])
def test_impossible_number_is_refused(text):
    with pytest.raises(ValueError, match="phone"):
        normalize_phone(text)


@pytest.mark.parametrize(("digits", "expected"), [("442079460012", "+44 ••• ••12"), ("", "••• ••")])
def test_masked_number_shows_only_its_country_code_and_last_digits(digits, expected):
    assert mask_phone(digits) == expected
