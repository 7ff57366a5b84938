"""The Earshot server: relays Telegram posts to the phone app."""
