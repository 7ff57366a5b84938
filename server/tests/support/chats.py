"""Chats of the simulator."""

# The ids of chats in dev/fixtures/chats.json.
WORLD_BRIEFING = -1000000001001
LE_MATIN = -1000000001006
BOOK_CIRCLE = -4013


def add_channels(account, count):
    """Add and return `count` channels with one post each."""
    chats = [account.add_chat(f"Channel {index}") for index in range(count)]
    for chat in chats:
        chat.publish("Hello")
    return chats
