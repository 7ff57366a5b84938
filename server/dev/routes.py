"""HTTP routes that control the simulator, for the preview's dev panel and end-to-end tests."""

from collections import Counter
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request
from pydantic import Field

from dev.simulator import LOGIN_CODE, Simulator
from dev.simulator.account import Account
from dev.simulator.chat import Chat, StoredMessage
from dev.simulator.fixtures import ACCOUNT_FIXTURES, MessageContent
from dev.simulator.handlers import HANDLERS
from earshot.schemas import Schema

router = APIRouter(prefix="/dev/accounts", include_in_schema=False)


def _get_method_name(request_type: type) -> str:
    """Return Telegram's name for a request class, such as `auth.sendCode`."""
    namespace = request_type.__module__.rpartition(".")[2]
    name = request_type.__name__.removesuffix("Request")
    return f"{namespace}.{name[0].lower()}{name[1:]}"


_REQUEST_TYPES = {_get_method_name(request_type): request_type for request_type in HANDLERS}


class AccountCreation(Schema):
    fixture: str = "default"


class Login(Schema):
    phone: str
    login_code: str
    password: str | None


class ChatState(Schema):
    chat_id: int
    title: str
    read_message_id: int


class Reaction(Schema):
    chat_id: int
    message_id: int
    emojis: list[str]


class AccountState(Schema):
    chats: list[ChatState]
    reactions: list[Reaction]
    session_count: int
    connection_count: int
    sponsored_view_count: int
    sponsored_click_count: int
    request_counts: dict[str, int]


class MessageReference(Schema):
    message_id: int


class MessageEdit(Schema):
    text: str


class ErrorInjection(Schema):
    method: str
    error: str
    count: Annotated[int, Field(ge=1, le=1000)] = 1


async def get_simulator(request: Request) -> Simulator:
    simulator: Simulator = request.app.state.simulator
    return simulator


SimulatorDep = Annotated[Simulator, Depends(get_simulator)]


async def get_account(simulator: SimulatorDep, phone: str) -> Account:
    if account := simulator.find_account(phone):
        return account
    raise HTTPException(404)


AccountDep = Annotated[Account, Depends(get_account)]


async def get_chat(account: AccountDep, chat_id: int) -> Chat:
    if chat := account.chats.get(chat_id):
        return chat
    raise HTTPException(404)


ChatDep = Annotated[Chat, Depends(get_chat)]


async def get_message(chat: ChatDep, message_id: int) -> StoredMessage:
    if message := chat.get_message(message_id):
        return message
    raise HTTPException(404)


MessageDep = Annotated[StoredMessage, Depends(get_message)]


@router.post("")
async def create_account(simulator: SimulatorDep, body: AccountCreation) -> Login:
    if body.fixture not in ACCOUNT_FIXTURES:
        raise HTTPException(404)
    account = simulator.create_account(body.fixture)
    return Login(phone=account.phone, login_code=LOGIN_CODE, password=account.password)


@router.get("/{phone}")
async def get_account_state(account: AccountDep) -> AccountState:
    chats = account.chats.values()
    return AccountState(
        chats=[
            ChatState(
                chat_id=chat.chat_id, title=chat.title, read_message_id=chat.read_inbox_max_id
            )
            for chat in chats
        ],
        reactions=[
            Reaction(chat_id=chat.chat_id, message_id=message.id, emojis=message.own_reactions)
            for chat in chats
            for message in chat.messages
            if message.own_reactions
        ],
        session_count=len(account.sessions),
        connection_count=account.connection_count,
        sponsored_view_count=len(account.sponsored_views),
        sponsored_click_count=len(account.sponsored_clicks),
        request_counts=Counter(_get_method_name(type(item)) for item in account.get_requests()),
    )


@router.delete("/{phone}/sessions", status_code=204)
async def revoke_sessions(account: AccountDep) -> None:
    # The phone reconnects and learns of the revocation, which otherwise waits for the next poll.
    account.drop_connections()
    account.revoke_sessions()


@router.post("/{phone}/errors", status_code=204)
async def inject_error(account: AccountDep, body: ErrorInjection) -> None:
    if body.method not in _REQUEST_TYPES:
        raise HTTPException(404)
    account.inject_error(_REQUEST_TYPES[body.method], body.error, body.count)


@router.post("/{phone}/chats/{chat_id}/messages")
async def publish_message(chat: ChatDep, body: MessageContent) -> MessageReference:
    message = chat.publish(body.text, body.sender, body.get_date(), **body.build_fields())
    return MessageReference(message_id=message.id)


@router.patch("/{phone}/chats/{chat_id}/messages/{message_id}", status_code=204)
async def edit_message(chat: ChatDep, message: MessageDep, body: MessageEdit) -> None:
    chat.edit(message.id, body.text)


@router.delete("/{phone}/chats/{chat_id}/messages/{message_id}", status_code=204)
async def delete_message(chat: ChatDep, message: MessageDep) -> None:
    chat.delete(message.id)


@router.put("/{phone}/chats/{chat_id}/read-marker", status_code=204)
async def mark_read(chat: ChatDep, body: MessageReference) -> None:
    chat.mark_read(body.message_id)
