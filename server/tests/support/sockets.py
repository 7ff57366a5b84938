"""The phone's end of /v1/stream."""

import asyncio
import itertools
import json

from earshot.stream.server_frames import ServerFrame
from tests.support.waiting import TIMEOUT_SECONDS

ACK = {"type": "ack"}
INTERIM_TYPES = {"progress", "post.batch"}


class PhoneSocket:
    """Frames are plain dictionaries. `frames` holds those received but not yet taken."""

    def __init__(self, websocket):
        self.websocket = websocket
        self.frames = []
        self.token = None
        self.telegram_session = None
        self._request_ids = itertools.count(1)

    async def send(self, frame_type, **fields):
        request_id = next(self._request_ids)
        await self.websocket.send(json.dumps({"type": frame_type, "id": request_id, **fields}))
        return request_id

    async def request(self, frame_type, **fields):
        """Return the final reply, without its id."""
        return await self.receive_reply(await self.send(frame_type, **fields))

    async def receive_reply(self, request_id):
        reply = await self.receive_matching(
            lambda frame: frame.get("id") == request_id and frame["type"] not in INTERIM_TYPES
        )
        return {name: value for name, value in reply.items() if name != "id"}

    async def receive(self, frame_type):
        return await self.receive_matching(lambda frame: frame["type"] == frame_type)

    async def receive_close_reason(self):
        """Return the error that precedes the server's close."""
        frame = await self.receive_matching(lambda frame: frame.get("id", 0) is None)
        await self.wait_until_closed()
        return frame["error"]

    async def wait_until_closed(self):
        await asyncio.wait_for(self.websocket.wait_closed(), TIMEOUT_SECONDS)

    async def authenticate(self, token, platform="android"):
        return await self.request("auth", token=token, platform=platform)

    def get_ref(self, chat):
        access_hash = str(chat.get_access_hash(self.telegram_session)) if chat.is_channel else None
        return {"chatId": chat.chat_id, "accessHash": access_hash}

    async def watch(self, *chats, cursor=0, limit=100):
        """Send posts.fetch, and return the final reply with the pages before it as `batches`."""
        sources = [self.get_ref(chat) | {"cursor": cursor, "limit": limit} for chat in chats]
        reply = await self.request("posts.fetch", sources=sources)
        batches = [frame for frame in self.frames if frame["type"] == "post.batch"]
        self.frames = [frame for frame in self.frames if frame["type"] != "post.batch"]
        return reply | {"batches": batches}

    async def fetch_posts(self, chat, **options):
        reply = await self.watch(chat, **options)
        assert reply["type"] == "posts.fetched", reply
        return [post for batch in reply["batches"] for post in batch["posts"]]

    async def receive_matching(self, is_match):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            for index in itertools.count():
                if index == len(self.frames):
                    text = await self.websocket.recv()
                    ServerFrame.model_validate_json(text)
                    self.frames.append(json.loads(text))
                if is_match(self.frames[index]):
                    break
        return self.frames.pop(index)


def build_refusal(error, **fields):
    return {"type": "error", "error": error, **fields}


def get_texts(posts):
    return [post["text"] for post in posts]


def get_entity_texts(post):
    """Return each entity's type and text, sliced in UTF-16 code units as JavaScript does."""
    encoded = post["text"].encode("utf-16-le")
    return [
        (
            entity["type"],
            encoded[2 * entity["offset"] :][: 2 * entity["length"]].decode("utf-16-le"),
        )
        for entity in post["entities"]
    ]
