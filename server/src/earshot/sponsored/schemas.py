from earshot.schemas import Schema


class SponsoredMessage(Schema):
    random_id: str
    title: str
    text: str
    url: str
    button_text: str
    is_recommended: bool
    sponsor_info: str | None
    additional_info: str | None
