import json
import logging

import pytest
import structlog
from prometheus_client import REGISTRY

from earshot.operations.logs import configure_logging

CONTENT = "+12025550100 said something private"


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Return a function that runs `write` under the production configuration."""
    previous_configuration = structlog.get_config()
    monkeypatch.setattr(logging.root, "handlers", [])

    def read(write):
        configure_logging()
        write()
        return json.loads(capsys.readouterr().out)

    yield read
    structlog.configure(**previous_configuration)


def build_error():
    try:
        raise ValueError(CONTENT)
    except ValueError as error:
        return error


def test_an_event_is_one_json_object(read_log):
    entry = read_log(lambda: structlog.get_logger("earshot.test").info("test.ran", device_id="1"))

    assert entry.keys() == {"event", "device_id", "level", "logger", "timestamp"}


@pytest.mark.parametrize("get_logger", [structlog.get_logger, logging.getLogger])
def test_an_exception_has_its_type_and_stack_but_no_message(read_log, get_logger):
    entry = read_log(lambda: get_logger("earshot.test").error("failed", exc_info=build_error()))

    assert entry["exception"]["type"] == "ValueError"
    assert "build_error" in entry["exception"]["stack"][0]
    assert CONTENT not in str(entry)


@pytest.mark.parametrize(
    "arguments",
    [
        ("Unhandled update %s", CONTENT),
        ("Task failed: %(reason)s", {"reason": CONTENT}),
        (f"Task exception was never retrieved\nfuture: {CONTENT}",),
        (f"Exception in callback handle({CONTENT!r})",),
    ],
)
def test_a_library_message_loses_its_values(read_log, arguments):
    entry = read_log(lambda: logging.getLogger("library").error(*arguments))

    assert arguments[0].startswith(entry["event"])
    assert CONTENT not in str(entry)


def test_an_event_is_counted(read_log):
    read_log(lambda: structlog.get_logger("earshot.test").info("test.counted", error="floodWait"))

    labels = {"event": "test.counted", "error": "floodWait"}
    assert REGISTRY.get_sample_value("earshot_log_events_total", labels) == 1
