import httpx2
import pytest
from fastapi import FastAPI
from telethon import functions

from dev import routes
from tests.support.chats import WORLD_BRIEFING


@pytest.fixture
async def http(simulator):
    app = FastAPI()
    app.state.simulator = simulator
    app.include_router(routes.router)
    transport = httpx2.ASGITransport(app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://dev") as client:
        yield client


@pytest.fixture
def chat_path(account, channel):
    return f"/dev/accounts/{account.phone}/chats/{channel.chat_id}"


async def get_state(http, account):
    return (await http.get(f"/dev/accounts/{account.phone}")).json()


async def test_copies_of_an_account_are_isolated(http, simulator):
    logins = [(await http.post("/dev/accounts", json={})).json() for _ in range(2)]
    first, second = (simulator.get_account(login["phone"]) for login in logins)

    first.chats[WORLD_BRIEFING].delete(101)

    assert first.user_id != second.user_id
    assert second.chats[WORLD_BRIEFING].get_message(101)


async def test_a_published_post_reaches_the_phone(http, socket, channel, chat_path):
    await socket.watch(channel)

    reply = await http.post(f"{chat_path}/messages", json={"text": "News", "media": "photo"})

    [post] = (await socket.receive("post.new"))["posts"]
    assert (post["text"], post["media"]) == ("News", "photo")
    assert post["messageId"] == reply.json()["messageId"]


async def test_an_edit_reaches_the_phone(http, socket, channel, chat_path):
    message = channel.publish("Old")
    await socket.watch(channel)

    await http.patch(f"{chat_path}/messages/{message.id}", json={"text": "New"})

    assert (await socket.receive("post.edited"))["post"]["text"] == "New"


async def test_a_deletion_reaches_the_phone(http, socket, channel, chat_path):
    message = channel.publish("News")
    await socket.watch(channel)

    await http.delete(f"{chat_path}/messages/{message.id}")

    assert (await socket.receive("post.deleted"))["messageIds"] == [message.id]


async def test_the_state_lists_reactions(http, account, channel):
    message = channel.publish("News")
    message.own_reactions = ["👍"]

    assert (await get_state(http, account))["reactions"] == [
        {"chatId": channel.chat_id, "messageId": message.id, "emojis": ["👍"]}
    ]


async def test_the_state_shows_a_moved_read_marker(http, account, channel, chat_path):
    message = channel.publish("News")

    await http.put(f"{chat_path}/read-marker", json={"messageId": message.id})

    assert (await get_state(http, account))["chats"][0]["readMessageId"] == message.id


async def test_the_state_counts_a_sign_in(http, server, account):
    await server.sign_in(account)

    state = await get_state(http, account)

    assert (state["sessionCount"], state["requestCounts"]["auth.signIn"]) == (1, 1)


async def test_a_revocation_reaches_the_phone_when_it_reconnects(http, server, socket, account):
    await http.delete(f"/dev/accounts/{account.phone}/sessions")

    await socket.wait_until_closed()
    assert (await server.authenticate(socket.token))["error"] == "sessionRevoked"


async def test_an_injected_error_fails_a_sign_in(http, server, account):
    injection = {"method": "auth.sendCode", "error": "FLOOD_WAIT_7"}
    await http.post(f"/dev/accounts/{account.phone}/errors", json=injection)

    reply = await server.post_step("phone", phone=account.phone)

    assert reply == {"error": "floodWait", "retryAfter": 7}
    assert len(account.get_requests(functions.auth.SendCodeRequest)) == 1


async def test_an_unknown_account_is_not_found(http):
    assert (await http.get("/dev/accounts/+12025550199")).status_code == 404
