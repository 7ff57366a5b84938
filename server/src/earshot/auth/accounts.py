from telethon import types, utils

from earshot.auth.phones import mask_phone
from earshot.auth.schemas import Account


def to_account(user: types.User) -> Account:
    return Account(
        user_id=user.id,
        name=utils.get_display_name(user),
        masked_phone=mask_phone(user.phone or ""),
    )
