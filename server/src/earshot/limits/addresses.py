from ipaddress import IPv6Address, IPv6Network

# One subscriber controls a whole IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64


def get_address_subject(host: str) -> str:
    """Return the value that a limit by address counts `host` under."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
