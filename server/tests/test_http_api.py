import json
from pathlib import Path

import pytest

from dev.databases import create_temporary_database
from earshot import __version__
from earshot.limits.sizes import MAX_BODY_BYTES
from earshot.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"
PHONE_URL = "/v1/sign-in/phone"


def get_outcome(response):
    return response.status_code, response.json()


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document()


async def test_info_names_the_version(server):
    response = await server.http.get("/v1/info")

    assert response.json() == {"version": __version__, "isFeedbackEnabled": False}


@pytest.mark.parametrize(
    "content",
    [b'{"phone": ["+12025550100"]}', b"{", b"\xff", b'{"phone": "\\ud800"}', b"[" * 9999],
    ids=lambda content: repr(content[:20]),
)
async def test_invalid_body_is_refused_without_being_echoed(server, content):
    response = await server.http.post(
        PHONE_URL, content=content, headers={"Content-Type": "application/json"}
    )

    assert get_outcome(response) == (400, {"error": "invalidRequest"})


async def test_body_with_an_oversized_length_is_refused(server):
    response = await server.http.post(PHONE_URL, json={"phone": "1" * MAX_BODY_BYTES})

    assert get_outcome(response) == (413, {"error": "requestTooLarge"})


async def test_oversized_chunked_body_is_refused(server):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_BODY_BYTES

    response = await server.http.post(
        PHONE_URL, content=generate_chunks(), headers={"Content-Type": "application/json"}
    )

    assert get_outcome(response) == (413, {"error": "requestTooLarge"})


async def test_unknown_path_is_refused_in_the_same_format(server):
    assert get_outcome(await server.http.get("/v1/unknown")) == (404, {"error": "notFound"})


async def test_wait_is_also_in_the_retry_after_header(server, simulator):
    phone = simulator.create_account("floodWait").phone

    response = await server.http.post(PHONE_URL, json={"phone": phone})

    assert response.headers["Retry-After"] == str(response.json()["retryAfter"])


async def test_lost_database_is_a_temporary_refusal(start_server, account):
    with create_temporary_database() as dropped_database_url:
        server = await start_server(database_url=dropped_database_url)

    response = await server.http.post(PHONE_URL, json={"phone": account.phone})

    assert get_outcome(response) == (503, {"error": "serverUnavailable", "retryAfter": 5})
