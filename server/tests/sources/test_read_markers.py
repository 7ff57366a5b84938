from tests.support.sockets import ACK, build_refusal


async def test_marker_stops_at_the_given_message(socket, any_chat):
    heard = any_chat.publish("Heard")
    any_chat.publish("Queued")

    reply = await socket.request(
        "read.mark", source=socket.get_ref(any_chat), maxMessageId=heard.id
    )

    assert (reply, any_chat.unread_count) == (ACK, 1)


async def test_marker_of_zero_which_telegram_reads_as_everything_is_refused(socket, channel):
    channel.publish("Queued")

    reply = await socket.request("read.mark", source=socket.get_ref(channel), maxMessageId=0)

    assert (reply, channel.unread_count) == (build_refusal("invalidRequest"), 1)


async def test_fetching_marks_nothing_as_read(socket, channel):
    channel.publish("Queued")

    await socket.watch(channel)

    assert channel.unread_count == 1
