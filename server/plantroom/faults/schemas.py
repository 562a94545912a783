from pydantic import Field

from plantroom.core.schemas import Amount, RequestModel
from plantroom.quotes.schemas import QuoteText


class FollowUpQuote(RequestModel):
    amount: Amount
    text: QuoteText


class FollowUpCreate(RequestModel):
    quote: FollowUpQuote | None = Field(default=None, description="Attached to the new job.")
