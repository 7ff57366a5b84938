"""Schemathesis sends seeded, generated requests to the test's own server."""

from dev.processes import SERVER_DIRECTORY, run_python
from tests.support.database import create_test_database

MAIL_SETTINGS = {
    "smtp_host": "127.0.0.1",
    "mail_from": "earshot@example.org",
    "operator_email": "operator@example.org",
}


async def test_http_api_conforms_to_its_openapi_document(start_server, account, tmp_path):
    with create_test_database() as database_url:
        server = await start_server(database_url=database_url, **MAIL_SETTINGS)
        arguments = [
            *("-m", "schemathesis.cli", "run", str(SERVER_DIRECTORY / "openapi.json")),
            f"--url=http://127.0.0.1:{server.port}",
            f"--header=Authorization: Bearer {await server.sign_in(account)}",
            "--checks=all",
            # A schema cannot express that a token is authentic, or that a number exists.
            "--exclude-checks=positive_data_acceptance",
            "--phases=coverage,fuzzing",
            "--max-examples=40",
            "--generation-deterministic",
            "--suppress-health-check=too_slow",
            "--no-color",
        ]

        async with run_python(arguments, {}, tmp_path / "schemathesis.log") as child:
            exit_status = await child.process.wait()

    assert exit_status == 0, child.log_path.read_text()
