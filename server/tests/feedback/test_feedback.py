from datetime import timedelta

import pytest
from telethon import functions

from earshot.feedback.delivery import deliver_mail
from earshot.feedback.endpoints import HOURLY_FEEDBACK_PER_ACCOUNT
from earshot.feedback.repository import claim_due_mails
from earshot.feedback.schemas import MAX_MESSAGE_LENGTH
from tests.support.database import execute_sql


@pytest.fixture
async def mail_server(start_server, own_database_url, mailbox):
    return await start_server(database_url=own_database_url, **mailbox.settings)


@pytest.fixture
async def send_feedback(mail_server, account):
    token = await mail_server.sign_in(account)
    return lambda **fields: post_feedback(mail_server, token, **fields)


async def post_feedback(server, token, **fields):
    body = {"message": "Hello", "replyTo": None, "appVersion": "1.0.0"} | fields
    headers = {"Authorization": f"Bearer {token}"}
    return await server.http.post("/v1/feedback", json=body, headers=headers)


async def deliver_due_mails(server, retry_delay=timedelta(0), **changed_settings):
    engine, settings = server.services.engine, server.settings.model_copy(update=changed_settings)
    for mail_id in await claim_due_mails(engine, retry_delay):
        await deliver_mail(engine, settings, mail_id)


def get_mail_ids(server):
    return [row[0] for row in execute_sql(server.settings.database_url, "SELECT id FROM mails")]


async def test_feedback_reaches_the_operator(mail_server, send_feedback, mailbox):
    response = await send_feedback(message="Giọng đọc rất hay 👍", replyTo=" Linh@Example.org ")
    await deliver_due_mails(mail_server)

    [message] = mailbox.messages
    assert response.status_code == 204
    assert (message["To"], message["Reply-To"]) == ("operator@example.org", "Linh@example.org")
    assert message.get_content().splitlines() == ["Giọng đọc rất hay 👍", "", "App version: 1.0.0"]


async def test_a_delivered_mail_is_deleted_and_not_repeated(mail_server, send_feedback, mailbox):
    await send_feedback()
    [mail_id] = get_mail_ids(mail_server)

    for _ in range(2):
        await deliver_mail(mail_server.services.engine, mail_server.settings, mail_id)

    assert (len(mailbox.messages), get_mail_ids(mail_server)) == (1, [])


@pytest.mark.parametrize("field", ["message", "appVersion"])
async def test_line_breaks_stay_in_the_body(mail_server, send_feedback, mailbox, field):
    await send_feedback(**{field: "one\r\nBcc: other@example.org\r\n.\r\nQUIT"})
    await deliver_due_mails(mail_server)

    [message] = mailbox.messages
    assert (message["Bcc"], mailbox.recipients) == (None, ["operator@example.org"])
    assert "one\r\nBcc: other@example.org\r\n.\r\nQUIT" in message.get_content()


async def test_a_null_character_does_not_lose_the_message(mail_server, send_feedback, mailbox):
    await send_feedback(message="one\0two")
    await deliver_due_mails(mail_server)

    assert mailbox.messages[0].get_content().startswith("one\ufffdtwo")


@pytest.mark.parametrize(
    "fields",
    [
        {"replyTo": "linh@example.org\r\nBcc: other@example.org"},
        {"replyTo": "not an address"},
        {"replyTo": ""},
        {"message": " \n "},
        {"message": "a" * (MAX_MESSAGE_LENGTH + 1)},
    ],
)
async def test_invalid_field_is_refused(server, account, fields):
    response = await post_feedback(server, await server.sign_in(account), **fields)

    assert response.json() == {"error": "invalidRequest"}


async def test_mail_survives_an_smtp_outage(mail_server, send_feedback, mailbox):
    await send_feedback()
    [mail_id] = get_mail_ids(mail_server)
    mailbox.stop()
    await deliver_due_mails(mail_server)

    await mailbox.start()
    await deliver_mail(mail_server.services.engine, mail_server.settings, mail_id)

    assert len(mailbox.messages) == 1


async def test_a_refused_mail_waits_for_the_retry_delay(mail_server, send_feedback, mailbox):
    await send_feedback()
    mailbox.reply = "451 Try again later"
    await deliver_due_mails(mail_server, retry_delay=timedelta(minutes=5))

    mailbox.reply = "250 OK"
    await deliver_due_mails(mail_server)

    assert (mailbox.messages, len(get_mail_ids(mail_server))) == ([], 1)


async def test_starttls_is_never_downgraded(mail_server, send_feedback, mailbox):
    await send_feedback()

    await deliver_due_mails(mail_server, smtp_security="starttls")

    assert (mailbox.messages, len(get_mail_ids(mail_server))) == ([], 1)


async def test_feedback_is_rate_limited(send_feedback):
    for _ in range(HOURLY_FEEDBACK_PER_ACCOUNT):
        await send_feedback()

    assert (await send_feedback()).json()["error"] == "rateLimited"


async def test_feedback_needs_a_session(server):
    assert (await post_feedback(server, "forged")).json() == {"error": "tokenInvalid"}


async def test_feedback_is_refused_without_mail_settings(server, account):
    response = await post_feedback(server, await server.sign_in(account))

    assert response.json() == {"error": "feedbackDisabled"}


async def test_the_app_learns_whether_mail_is_configured(server, mail_server):
    replies = [(await item.http.get("/v1/info")).json() for item in (server, mail_server)]

    assert [reply["isFeedbackEnabled"] for reply in replies] == [False, True]


async def test_rejected_credentials_raise_one_alert(mail_server, account, mailbox):
    account.inject_error(functions.auth.SendCodeRequest, "API_ID_INVALID", count=2)

    replies = [await mail_server.post_step("phone", phone=account.phone) for _ in range(2)]
    await deliver_due_mails(mail_server)

    [message] = mailbox.messages
    assert replies == [{"error": "serverMisconfigured"}] * 2
    assert "API_ID_INVALID" in message.get_content()
    assert account.phone not in message.as_string()


async def test_credentials_rejected_on_a_socket_raise_an_alert(mail_server, account, mailbox):
    token = await mail_server.sign_in(account)
    account.inject_error(functions.help.GetConfigRequest, "CONNECTION_API_ID_INVALID")

    await mail_server.authenticate(token)
    await deliver_due_mails(mail_server)

    assert "CONNECTION_API_ID_INVALID" in mailbox.messages[0].get_content()
