import pytest
from prometheus_client import REGISTRY, generate_latest

from tests.support.waiting import wait_until


async def test_open_sockets_are_counted(server):
    await wait_until(lambda: REGISTRY.get_sample_value("earshot_open_sockets") == 0)

    await (await server.open_socket()).request("ping")

    assert REGISTRY.get_sample_value("earshot_open_sockets") == 1


@pytest.fixture
async def metrics_text(server, socket, account, channel):
    """The metrics after a sign-in, a fetch and a request with a phone number in its path."""
    channel.publish("A private remark")
    await socket.fetch_posts(channel)
    await server.http.get(f"/v1/{account.phone}")
    return generate_latest().decode()


@pytest.mark.parametrize(
    "label", ['route="submit_code"', 'type="post.batch"', 'request="GetHistoryRequest"']
)
def test_requests_and_frames_are_labelled(metrics_text, label):
    assert label in metrics_text


def test_metrics_hold_no_content(metrics_text, account, channel):
    for content in [account.phone, channel.title, "private remark"]:
        assert content not in metrics_text
