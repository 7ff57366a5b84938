"""After a listening run on a real server process, nothing that it keeps or logs holds content."""

from contextlib import aclosing
from dataclasses import dataclass

import pytest
from telethon import functions

from dev.ports import find_free_port
from dev.processes import run_python
from dev.simulator import Simulator
from dev.simulator.tcp import serve_simulator
from tests.support.database import create_test_database, execute_sql
from tests.support.servers import ServerClient

CHAT_TITLE = "Confidential Bulletin"
SENDER = "Private Correspondent"
POST_TEXT = "The ferry leaves at midnight"


@dataclass
class ListeningRun:
    secrets: dict[str, str]
    records: dict[str, str]


def dump_database(database_url):
    tables = execute_sql(
        database_url,
        "SELECT format('%I.%I', schemaname, relname) FROM pg_stat_user_tables",
    )
    return str(
        [execute_sql(database_url, f"SELECT '{name}', t::text FROM {name} t") for (name,) in tables]
    )


async def run_requests(client, account):
    """Sign in, hear posts and provoke refusals. Return the authenticated socket."""
    chat = account.add_chat(CHAT_TITLE, avatar=b"jpeg")
    message = chat.publish(POST_TEXT, SENDER)
    await client.post_step("phone", phone=[account.phone])
    socket = await client.connect(account)
    source = socket.get_ref(chat)

    await socket.request("sources.list")
    await socket.request("avatar.get", source=source, photoId=str(chat.photo_id))
    assert (await socket.fetch_posts(chat))[0]["text"] == POST_TEXT
    chat.publish(POST_TEXT, SENDER)
    await socket.receive("post.new")
    await socket.request("reaction.send", source=source, messageId=message.id)
    await socket.request("read.mark", source=source, maxMessageId=message.id)

    await socket.request("posts.get", source=POST_TEXT)
    account.inject_error(functions.messages.SendReactionRequest, "FLOOD_WAIT_60")
    await socket.request("reaction.send", source=source, messageId=message.id + 1)
    return socket


@pytest.fixture(scope="module")
async def listening_run(shared_server, tmp_path_factory):
    simulator = Simulator()
    account = simulator.create_account("password")
    directory = tmp_path_factory.mktemp("privacy")
    port = find_free_port()
    with create_test_database() as database_url:
        environment = {
            "DATABASE_URL": database_url,
            "AVATAR_DIRECTORY": str(directory / "avatars"),
            "TOKEN_KEYS": shared_server.settings.token_keys[0].get_secret_value(),
        }
        async with (
            serve_simulator(simulator) as simulator_port,
            run_python(
                ["-m", "dev", f"--port={port}", f"--simulator-port={simulator_port}"],
                environment,
                directory / "server.log",
            ) as child,
            aclosing(ServerClient(port)) as client,
        ):
            await child.wait_until_ready(port)
            socket = await run_requests(client, account)
            database = dump_database(database_url)
            await child.stop()
    claims = shared_server.decode_token(socket.token)
    return ListeningRun(
        secrets={
            "post text": POST_TEXT,
            "chat title": CHAT_TITLE,
            "sender": SENDER,
            "phone number": account.phone[-10:],
            "password": account.password,
            "Telegram session": claims.telegram_session[-60:],
            "auth key": socket.telegram_session.auth_key.hex()[:32],
            "session token": socket.token[-40:],
        },
        records={
            "database": database,
            "logs": child.log_path.read_text(),
            "file names": str(list(directory.glob("avatars/*/*"))),
        },
    )


@pytest.mark.parametrize(
    ("record_name", "evidence"),
    [
        ("database", "public.devices"),
        ("logs", "session.opened"),
        ("file names", ".jpg"),
    ],
)
def test_record_of_a_listening_run_holds_no_content(listening_run, record_name, evidence):
    record = listening_run.records[record_name]

    assert evidence in record
    assert [name for name, secret in listening_run.secrets.items() if secret in record] == []
