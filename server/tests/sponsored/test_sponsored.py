import pytest
from telethon import functions, types

from earshot.sponsored import service
from tests.support.sockets import ACK

GET_SPONSORED = functions.messages.GetSponsoredMessagesRequest
RANDOM_ID = b"\x00\xff opaque"


@pytest.fixture
def sponsored_channel(channel):
    channel.sponsored_message = types.SponsoredMessage(
        url="https://example.org/bikes",
        title="City Bikes",
        message="Your first ride is free.",
        button_text="Open",
        random_id=RANDOM_ID,
        sponsor_info="City Bikes Ltd",
    )
    return channel


async def get_messages(socket, chat):
    return (await socket.request("sponsored.get", source=socket.get_ref(chat)))["messages"]


async def test_message_has_its_button_and_sponsor(socket, sponsored_channel):
    assert await get_messages(socket, sponsored_channel) == [
        {
            "randomId": RANDOM_ID.hex(),
            "title": "City Bikes",
            "text": "Your first ride is free.",
            "url": "https://example.org/bikes",
            "buttonText": "Open",
            "isRecommended": False,
            "sponsorInfo": "City Bikes Ltd",
            "additionalInfo": None,
        }
    ]


async def test_chat_without_a_sponsor_has_no_messages(socket, any_chat):
    assert await get_messages(socket, any_chat) == []


@pytest.mark.parametrize(("elapsed_seconds", "request_count"), [(299, 1), (300, 2)])
async def test_messages_are_cached_for_five_minutes(
    socket, account, sponsored_channel, monkeypatch, elapsed_seconds, request_count
):
    for now in (0, elapsed_seconds):
        monkeypatch.setattr(service, "monotonic", lambda now=now: now)
        await get_messages(socket, sponsored_channel)

    assert len(account.get_requests(GET_SPONSORED)) == request_count


async def test_getting_a_message_reports_no_view(socket, account, sponsored_channel):
    await get_messages(socket, sponsored_channel)

    assert account.sponsored_views == []


async def test_view_is_reported(socket, account):
    assert await socket.request("sponsored.view", randomId=RANDOM_ID.hex()) == ACK
    assert (account.sponsored_views, account.sponsored_clicks) == ([RANDOM_ID], [])


async def test_click_is_reported(socket, account):
    assert await socket.request("sponsored.click", randomId=RANDOM_ID.hex()) == ACK
    assert (account.sponsored_views, account.sponsored_clicks) == ([], [RANDOM_ID])
