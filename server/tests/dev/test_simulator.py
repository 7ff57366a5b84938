import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from telethon import TelegramClient, errors, events, functions, types
from telethon.sessions import StringSession

from dev.simulator import LOGIN_CODE, Simulator, attach_simulator
from dev.simulator.tcp import create_tcp_transport, serve_simulator
from tests.support.chats import BOOK_CIRCLE, LE_MATIN, WORLD_BRIEFING


@pytest.fixture
def simulator():
    return Simulator()


@pytest.fixture
def account(simulator):
    return simulator.create_account()


@pytest.fixture(params=["in process", "tcp"])
async def connect_client(request, simulator):
    clients = []

    async def connect(session=None):
        client = TelegramClient(StringSession(session), 1, "hash", flood_sleep_threshold=0)
        if request.param == "tcp":
            attach_simulator(client, create_tcp_transport(port))
        else:
            simulator.attach(client)
        clients.append(client)
        await client.connect()
        return client

    async with serve_simulator(simulator) as port:
        yield connect
        for client in clients:
            await client.disconnect()


@pytest.fixture
async def client(simulator, account, connect_client):
    client = await connect_client(simulator.create_session(account))
    await client.get_dialogs()
    return client


async def test_sign_in_migrates_to_the_home_data_centre(account, connect_client):
    client = await connect_client()

    await client.send_code_request(account.phone)
    user = await client.sign_in(account.phone, LOGIN_CODE)

    assert (user.id, client.session.dc_id) == (account.user_id, 4)


async def test_only_the_right_password_passes_srp(simulator, connect_client):
    account = simulator.create_account("password")
    client = await connect_client()
    await client.send_code_request(account.phone)
    with pytest.raises(errors.SessionPasswordNeededError):
        await client.sign_in(account.phone, LOGIN_CODE)

    with pytest.raises(errors.PasswordHashInvalidError):
        await client.sign_in(password="wrong")
    await client.sign_in(password=account.password)

    assert len(account.sessions) == 1


async def test_a_second_connection_destroys_the_auth_key(account, client, connect_client):
    with pytest.raises(errors.AuthKeyDuplicatedError):
        await connect_client(client.session.save())

    assert (account.sessions, account.duplicated_key_count) == ([], 1)


async def test_a_reconnection_keeps_the_auth_key(account, client, connect_client):
    await client.disconnect()

    next_client = await connect_client(client.session.save())

    assert (await next_client.get_me()).id == account.user_id


async def test_every_fixture_message_survives_serialization(account, client):
    for chat in account.chats.values():
        messages = await client.get_messages(chat.chat_id, limit=100, reverse=True)

        assert [item.message for item in messages] == [item.text for item in chat.messages]


async def test_dialogs_are_paged(simulator, connect_client):
    account = simulator.create_account("manyChats")
    client = await connect_client(simulator.create_session(account))

    dialogs = await client.get_dialogs()

    assert sorted(dialog.id for dialog in dialogs) == sorted(account.chats)


async def test_short_pages_omit_no_message(account, client):
    account.max_page_size = 2

    messages = await client.get_messages(WORLD_BRIEFING, limit=100, min_id=103, reverse=True)

    assert [message.id for message in messages] == list(range(104, 110))


async def test_history_can_start_at_a_date(client):
    offset_date = datetime.now(UTC) - timedelta(minutes=30)

    [message] = await client.get_messages(WORLD_BRIEFING, limit=1, offset_date=offset_date)

    assert message.id == 108


@pytest.mark.parametrize(("chat_id", "message_id"), [(WORLD_BRIEFING, 101), (BOOK_CIRCLE, 1300)])
async def test_a_deleted_message_is_empty(account, client, chat_id, message_id):
    account.chats[chat_id].delete(message_id)

    deleted, kept = await client.get_messages(chat_id, ids=[message_id, message_id + 1])

    assert (deleted, kept.id) == (None, message_id + 1)


@pytest.mark.parametrize("chat_id", [WORLD_BRIEFING, BOOK_CIRCLE])
async def test_a_client_recovers_a_missing_push(account, client, chat_id):
    received = asyncio.Queue()
    client.add_event_handler(received.put, events.NewMessage())
    chat = account.chats[chat_id]
    chat.publish("first")
    await received.get()

    account.is_push_enabled = False
    chat.publish("missing")
    account.is_push_enabled = True
    chat.publish("last")

    async with asyncio.timeout(5):
        assert [(await received.get()).raw_text for _ in range(2)] == ["missing", "last"]


async def test_an_access_hash_is_valid_for_one_session(simulator, account, client, connect_client):
    peer = await client.get_input_entity(WORLD_BRIEFING)
    other_client = await connect_client(simulator.create_session(account))

    with pytest.raises(errors.ChannelInvalidError):
        await other_client.get_messages(peer)


async def test_a_reaction_replaces_the_previous_one(account, client):
    message = account.chats[WORLD_BRIEFING].get_message(101)
    message.own_reactions = ["❤"]

    await client(
        functions.messages.SendReactionRequest(
            WORLD_BRIEFING, 101, reaction=[types.ReactionEmoji("👍")]
        )
    )

    assert message.own_reactions == ["👍"]


async def test_an_injected_error_fails_one_request(account, client):
    account.inject_error(functions.messages.GetHistoryRequest, "CHANNEL_PRIVATE")

    with pytest.raises(errors.ChannelPrivateError):
        await client.get_messages(WORLD_BRIEFING)
    assert len(await client.get_messages(WORLD_BRIEFING)) == 1


async def test_a_dropped_connection_fails_a_held_request(account, client):
    with account.hold_responses(functions.updates.GetStateRequest):
        request = asyncio.create_task(client(functions.updates.GetStateRequest()))
        await client.get_me()
        account.drop_connections()

        with pytest.raises(ConnectionError):
            await request


async def test_a_migrated_group_names_its_supergroup(account, client):
    supergroup = account.migrate_group(account.chats[BOOK_CIRCLE])

    group = await client.get_entity(BOOK_CIRCLE)

    assert (await client.get_entity(group.migrated_to)).id == supergroup.bare_id


async def test_an_avatar_downloads(account, client):
    chat = next(chat for chat in account.chats.values() if chat.avatar)

    assert await client.download_profile_photo(chat.chat_id, file=bytes) == chat.avatar


async def test_a_sponsored_view_is_recorded(account, client):
    [message] = (await client(functions.messages.GetSponsoredMessagesRequest(LE_MATIN))).messages

    await client(functions.messages.ViewSponsoredMessageRequest(message.random_id))

    assert account.sponsored_views == [message.random_id]
