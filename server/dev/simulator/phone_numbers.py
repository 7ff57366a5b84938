"""Phone numbers for copies of the fixture accounts."""

from collections.abc import Iterator

import phonenumbers

# The fixture accounts use this area code.
_FIXTURE_AREA_CODE = 202


def generate_phone_numbers() -> Iterator[str]:
    """Yield valid US numbers from the range that is reserved for fiction: 555-0100 to 555-0199."""
    for area_code in range(_FIXTURE_AREA_CODE + 1, 1000):
        first_number = phonenumbers.parse(f"+1{area_code}5550100")
        if phonenumbers.is_valid_number_for_region(first_number, "US"):
            yield from (f"+1{area_code}55501{suffix:02}" for suffix in range(100))
