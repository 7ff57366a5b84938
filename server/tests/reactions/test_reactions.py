import pytest
from telethon import functions, types

from earshot.reactions.own_reactions import get_own_reactions
from tests.support.sockets import build_refusal

SEND_REACTION = functions.messages.SendReactionRequest


async def send_reaction(socket, chat, message):
    reply = await socket.request("reaction.send", source=socket.get_ref(chat), messageId=message.id)
    return reply.get("outcome", reply)


async def test_thumbs_up_lands_on_the_post(socket, any_chat):
    message = any_chat.publish("News")

    assert await send_reaction(socket, any_chat, message) == "sent"
    assert message.own_reactions == ["👍"]


async def test_repeated_request_sends_one_reaction(socket, account, channel):
    message = channel.publish("News")

    outcomes = [await send_reaction(socket, channel, message) for _ in range(2)]

    assert outcomes == ["sent", "alreadyPresent"]
    assert len(account.get_requests(SEND_REACTION)) == 1


@pytest.mark.parametrize("has_min_reactions", [False, True])
@pytest.mark.parametrize(
    ("is_premium", "own_reactions", "outcome", "expected"),
    [
        (False, ["❤"], "noFreeSlot", ["❤"]),
        (True, ["❤", "🔥"], "sent", ["❤", "🔥", "👍"]),
        (True, ["❤", "🔥", "🎉"], "noFreeSlot", ["❤", "🔥", "🎉"]),
    ],
)
async def test_users_own_reactions_are_never_erased(
    server, account, channel, has_min_reactions, is_premium, own_reactions, outcome, expected
):
    account.is_premium = is_premium
    channel.has_min_reactions = has_min_reactions
    message = channel.publish("News")
    message.own_reactions = list(own_reactions)

    assert await send_reaction(await server.connect(account), channel, message) == outcome
    assert message.own_reactions == expected


async def test_request_for_a_later_album_member_keeps_the_albums_reaction(socket, any_chat):
    first, _, last = [any_chat.publish("Caption", grouped_id=7) for _ in range(3)]
    first.own_reactions = ["❤"]

    assert await send_reaction(socket, any_chat, last) == "noFreeSlot"
    assert first.own_reactions == ["❤"]


async def test_reaction_that_times_out_ends_the_connection(start_server, account, channel):
    socket = await (await start_server(telegram_timeout_seconds=2)).connect(account)
    message = channel.publish("News")

    with account.hold_responses(SEND_REACTION):
        await socket.send("reaction.send", source=socket.get_ref(channel), messageId=message.id)

        assert await socket.receive_close_reason() == "telegramUnavailable"


def test_own_reactions_are_in_chosen_order_without_paid_or_other_peoples():
    results = [
        types.ReactionCount(types.ReactionEmoji("🔥"), 9, chosen_order=2),
        types.ReactionCount(types.ReactionPaid(), 5, chosen_order=1),
        types.ReactionCount(types.ReactionEmoji("👍"), 4),
        types.ReactionCount(types.ReactionEmoji("❤"), 1, chosen_order=0),
    ]

    reactions = get_own_reactions(types.MessageReactions(results))

    assert [reaction.emoticon for reaction in reactions] == ["❤", "🔥"]


async def test_chat_that_forbids_reactions_is_asked_only_once(socket, account, channel):
    channel.allows_reactions = False

    outcomes = [await send_reaction(socket, channel, channel.publish("News")) for _ in range(2)]

    assert outcomes == ["forbidden", "forbidden"]
    assert len(account.get_requests(SEND_REACTION)) == 1


async def test_post_with_too_many_reactions_does_not_block_its_chat(socket, account, channel):
    account.inject_error(SEND_REACTION, "REACTIONS_TOO_MANY")

    outcomes = [await send_reaction(socket, channel, channel.publish("News")) for _ in range(2)]

    assert outcomes == ["forbidden", "sent"]


async def test_deleted_post_gets_no_reaction(socket, any_chat):
    message = any_chat.publish("Retracted")
    any_chat.delete(message.id)

    assert await send_reaction(socket, any_chat, message) == "postDeleted"


@pytest.mark.parametrize(
    ("rpc_name", "expected"),
    [
        ("MESSAGE_NOT_MODIFIED", "alreadyPresent"),
        ("CHAT_WRITE_FORBIDDEN", "forbidden"),
        ("CUSTOM_REACTIONS_TOO_MANY", "forbidden"),
        ("MSG_ID_INVALID", "postDeleted"),
        ("CHANNEL_PRIVATE", build_refusal("sourceUnavailable")),
        ("FROZEN_METHOD_INVALID", build_refusal("accountFrozen")),
        ("ALLOW_PAYMENT_REQUIRED", build_refusal("invalidRequest")),
        ("AN_ERROR_FROM_A_LATER_LAYER", build_refusal("invalidRequest")),
    ],
)
async def test_telegrams_refusal_is_translated(socket, account, channel, rpc_name, expected):
    account.inject_error(SEND_REACTION, rpc_name)

    assert await send_reaction(socket, channel, channel.publish("News")) == expected


async def test_pace_applies_across_the_accounts_devices_and_workers(start_server, account, channel):
    first, second = [
        await (await start_server(reaction_interval_seconds=600)).connect(account) for _ in range(2)
    ]
    await send_reaction(first, channel, channel.publish("First"))

    refusal = await send_reaction(second, channel, channel.publish("Second"))

    assert refusal == build_refusal("rateLimited", retryAfter=pytest.approx(600, abs=60))
    assert len(account.get_requests(SEND_REACTION)) == 1


async def test_flood_wait_outlasts_the_connection(server, socket, account, channel):
    account.inject_error(SEND_REACTION, "FLOOD_WAIT_600")
    message = channel.publish("News")
    await send_reaction(socket, channel, message)

    refusal = await send_reaction(await server.connect(account, socket.token), channel, message)

    assert refusal == build_refusal("floodWait", retryAfter=pytest.approx(600, abs=60))
    assert len(account.get_requests(SEND_REACTION)) == 1
