"""Builders of the TL objects that a message can carry."""

from datetime import UTC, datetime

from telethon.tl import types

HOME_DC_ID = 4


def build_photo() -> types.MessageMediaPhoto:
    photo = types.Photo(
        id=1, access_hash=1, file_reference=b"", date=datetime.now(UTC), sizes=[], dc_id=HOME_DC_ID
    )
    return types.MessageMediaPhoto(photo=photo)


def build_video() -> types.MessageMediaDocument:
    document = types.Document(
        id=1,
        access_hash=1,
        file_reference=b"",
        date=datetime.now(UTC),
        mime_type="video/mp4",
        size=1_000_000,
        dc_id=HOME_DC_ID,
        attributes=[types.DocumentAttributeVideo(duration=30, w=1280, h=720)],
    )
    return types.MessageMediaDocument(document=document, video=True)


def build_poll(question: str, answers: list[str]) -> types.MessageMediaPoll:
    poll = types.Poll(
        id=1,
        question=types.TextWithEntities(question, []),
        answers=[
            types.PollAnswer(types.TextWithEntities(answer, []), bytes([index]))
            for index, answer in enumerate(answers)
        ],
        hash=0,
    )
    return types.MessageMediaPoll(poll, types.PollResults())
