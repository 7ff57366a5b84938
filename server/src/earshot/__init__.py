"""The Earshot server: relays Telegram posts to the phone app."""

from importlib.metadata import version

__version__ = version("earshot")
