"""Routes an authenticated request to the domain that answers it."""

from base64 import b64encode
from datetime import timedelta
from typing import assert_never

from earshot.auth.sessions import Session
from earshot.avatars.service import get_avatar
from earshot.posts.messages import find_cursor
from earshot.posts.reader import PostReader
from earshot.reactions.service import ReactionService
from earshot.services import Services
from earshot.sources.dialogs import list_sources
from earshot.sources.read_markers import mark_read
from earshot.sources.schemas import Platform
from earshot.sponsored.service import SponsoredService
from earshot.stream import client_frames as requests
from earshot.stream import server_frames as replies
from earshot.stream.transport import FrameTransport
from earshot.stream.watcher import SourceWatcher


class RequestDispatcher:
    def __init__(
        self, session: Session, platform: Platform, transport: FrameTransport, services: Services
    ) -> None:
        settings = services.settings
        album_delay = timedelta(seconds=settings.album_delay_seconds)
        self._session = session
        self._avatars = services.avatars
        self._reader = PostReader(session.telegram, platform, album_delay)
        self._sponsored = SponsoredService(session.telegram)
        self._reactions = ReactionService(
            session, services.rate_limiter, settings.reaction_interval_seconds
        )
        self.watcher = SourceWatcher(self._reader, transport, settings)

    async def dispatch(self, frame: requests.AccountRequestFrame) -> replies.AnyServerFrame:
        """Return the final reply to `frame`."""
        telegram = self._session.telegram
        match frame:
            case requests.SourcesListFrame():
                sources = await list_sources(telegram, self._reader.platform)
                return replies.SourcesResultFrame(
                    type="sources.result", id=frame.id, sources=sources
                )
            case requests.PostsFetchFrame():
                statuses = await self.watcher.watch(frame.id, frame.sources)
                return replies.PostsFetchedFrame(
                    type="posts.fetched", id=frame.id, statuses=statuses
                )
            case requests.PostsGetFrame():
                posts = await self._reader.get_posts(frame.source, frame.message_ids)
                return replies.PostsResultFrame(type="posts.result", id=frame.id, posts=posts)
            case requests.CursorFindFrame():
                cursor = await find_cursor(telegram, frame.source, frame.since)
                return replies.CursorResultFrame(type="cursor.result", id=frame.id, cursor=cursor)
            case requests.ReactionSendFrame():
                outcome = await self._reactions.send_thumbs_up(frame.source, frame.message_id)
                return replies.ReactionResultFrame(
                    type="reaction.result", id=frame.id, outcome=outcome
                )
            case requests.AvatarGetFrame():
                jpeg = await get_avatar(self._session, self._avatars, frame.source, frame.photo_id)
                encoded = b64encode(jpeg).decode() if jpeg else None
                return replies.AvatarResultFrame(
                    type="avatar.result", id=frame.id, jpeg_base64=encoded
                )
            case requests.SponsoredGetFrame():
                messages = await self._sponsored.get_messages(frame.source)
                return replies.SponsoredResultFrame(
                    type="sponsored.result", id=frame.id, messages=messages
                )
            case requests.SponsoredViewFrame():
                await self._sponsored.report_view(frame.random_id)
            case requests.SponsoredClickFrame():
                await self._sponsored.report_click(frame.random_id)
            case requests.ReadMarkFrame():
                await mark_read(telegram, frame.source, frame.max_message_id)
            case _:
                assert_never(frame)
        return replies.AckFrame(type="ack", id=frame.id)
