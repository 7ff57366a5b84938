from prometheus_client import REGISTRY, generate_latest

from tests.support.waiting import wait_until


async def test_open_sockets_are_counted(server):
    await wait_until(lambda: REGISTRY.get_sample_value("earshot_open_sockets") == 0)

    await (await server.open_socket()).request("ping")

    assert REGISTRY.get_sample_value("earshot_open_sockets") == 1


async def test_metrics_describe_a_run_without_its_content(server, socket, account, channel):
    channel.publish("A private remark")
    await socket.fetch_posts(channel)
    await server.http.get(f"/v1/{account.phone}")

    metrics = generate_latest().decode()

    for label in ['route="submit_code"', 'type="post.batch"', 'request="GetHistoryRequest"']:
        assert label in metrics
    for content in [account.phone, channel.title, "private remark"]:
        assert content not in metrics
