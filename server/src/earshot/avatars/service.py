from telethon import types

from earshot.auth.sessions import Session
from earshot.avatars.cache import AvatarCache
from earshot.errors import ErrorCode
from earshot.sources.schemas import SourceRef
from earshot.telegram.errors import TelegramError
from earshot.telegram.peers import to_input_peer


async def get_avatar(
    session: Session, cache: AvatarCache, source: SourceRef, photo_id: int
) -> bytes | None:
    """Return the small JPEG of a chat photo, or None if Telegram no longer has it."""
    user_id = session.account.user_id
    if content := await cache.read(user_id, photo_id):
        return content
    location = types.InputPeerPhotoFileLocation(to_input_peer(source), photo_id)
    try:
        content = await session.telegram.download_photo(location)
    except TelegramError as error:
        if error.code is ErrorCode.INVALID_REQUEST:
            return None
        raise
    await cache.write(user_id, photo_id, content)
    return content or None
