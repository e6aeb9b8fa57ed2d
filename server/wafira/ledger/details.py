from typing import Literal

from pydantic import ConfigDict

from wafira.api.schemas import ApiModel


class TransactionDetails(ApiModel):
    """What a confirmation and a receipt show. A subclass narrows `kind` to a unique literal."""

    # Lets this base class carry any subclass's stored fields to the response.
    model_config = ConfigDict(extra="allow")

    kind: str


class OpeningBalanceDetails(TransactionDetails):
    kind: Literal["opening_balance"] = "opening_balance"
