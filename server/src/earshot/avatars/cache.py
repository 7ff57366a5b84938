"""Avatar files, in one directory an account, so that no account can read another's."""

import asyncio
import shutil
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
import structlog

from earshot.keyring import Keyring

logger = structlog.get_logger()


class AvatarCache:
    """File names are keyed hashes, which reveal neither the account nor its chats."""

    def __init__(self, directory: Path, keyring: Keyring) -> None:
        self._directory = directory
        self._keyring = keyring

    async def read(self, user_id: int, photo_id: int) -> bytes | None:
        try:
            async with aiofiles.open(self._get_path(user_id, photo_id), "rb") as file:
                return await file.read()
        except OSError:
            return None

    async def write(self, user_id: int, photo_id: int, content: bytes) -> None:
        """Store `content` atomically. A failure costs only another download."""
        path = self._get_path(user_id, photo_id)
        temporary_path = path.with_stem(uuid4().hex)
        try:
            await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(content)
            await aiofiles.os.replace(temporary_path, path)
        except OSError as error:
            logger.warning("avatar.write_failed", error_type=type(error).__name__)

    async def clear(self, user_id: int) -> None:
        await asyncio.to_thread(shutil.rmtree, self._get_directory(user_id), ignore_errors=True)

    def _get_directory(self, user_id: int) -> Path:
        return self._directory / self._keyring.compute_hash("avatars", user_id)

    def _get_path(self, user_id: int, photo_id: int) -> Path:
        name = self._keyring.compute_hash("avatar", f"{user_id}:{photo_id}")
        return self._get_directory(user_id) / f"{name}.jpg"
