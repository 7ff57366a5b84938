from dev.ports import find_free_port
from dev.simulator import Simulator
from tests.support.chats import WORLD_BRIEFING
from tests.support.database import execute_sql


async def publish_post(server, phone):
    path = f"/dev/accounts/{phone}/chats/{WORLD_BRIEFING}/messages"
    return (await server.http.post(path, json={"text": "News"})).json()["messageId"]


async def test_a_restart_keeps_sessions_and_reuses_no_message_id(start_dev_server):
    account = Simulator().get_account("+12025550100")
    server = await start_dev_server()
    token = await server.sign_in(account)
    first_id = await publish_post(server, account.phone)

    await server.child.stop()
    server = await start_dev_server(port=server.port)

    assert (await server.authenticate(token))["type"] == "auth.result"
    assert await publish_post(server, account.phone) > first_id


async def test_only_loopback_origins_pass_cors(start_dev_server):
    server = await start_dev_server()

    async def is_allowed(origin):
        response = await server.http.get("/v1/info", headers={"Origin": origin})
        return "access-control-allow-origin" in response.headers

    assert await is_allowed("http://localhost:5173")
    assert not await is_allowed("http://localhost.example.org")


async def test_a_missing_database_is_created(start_python, own_database_url):
    url = f"{own_database_url}_new"
    try:
        child = await start_python("-m", "dev.migrate", database_url=url)

        assert await child.process.wait() == 0
        assert execute_sql(url, "SELECT * FROM devices") == []
    finally:
        execute_sql(own_database_url, f"DROP DATABASE IF EXISTS {url.rpartition('/')[2]}")


async def test_unreachable_postgresql_gets_one_line_of_advice(start_python):
    url = f"postgresql://127.0.0.1:{find_free_port()}/earshot"
    child = await start_python("-m", "dev.migrate", database_url=url)

    assert await child.process.wait() == 1
    [line] = child.log_path.read_text().splitlines()
    assert line.startswith("Start PostgreSQL")
