from telethon import functions, types, utils

from earshot.auth.phones import mask_phone
from earshot.auth.schemas import Account
from earshot.telegram.connection import TelegramConnection


async def fetch_own_user(telegram: TelegramConnection) -> types.User:
    """Raise TelegramError unless the connection's auth key is signed in."""
    request = functions.users.GetUsersRequest([types.InputUserSelf()])
    users: list[types.User] = await telegram.invoke(request)
    return users[0]


def to_account(user: types.User) -> Account:
    return Account(
        user_id=user.id,
        name=utils.get_display_name(user),
        masked_phone=mask_phone(user.phone or ""),
    )
