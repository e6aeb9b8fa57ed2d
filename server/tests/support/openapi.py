import json
from pathlib import Path

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

# What `{id}` names, as a key of the `owned_ids` or `catalog_ids` fixture, by the path before it.
ID_NAMES_BY_PATH_PREFIX = {
    "/accounts": "accountId",
    "/beneficiaries": "beneficiaryId",
    "/bills/billers": "billerId",
    "/bills/saved-numbers": "savedNumberId",
    "/bonds/orders": "orderId",
    "/bonds/series": "seriesId",
    "/deposits": "depositId",
    "/financing/applications": "applicationId",
    "/financing/contracts": "contractId",
    "/financing/pawns": "pawnId",
    "/funds": "fundId",
    "/giving/campaigns": "campaignId",
    "/notifications": "notificationId",
    "/payments": "transactionId",
    "/support/cases": "caseId",
}


def get_id_name(path):
    return ID_NAMES_BY_PATH_PREFIX[path.partition("/{id}")[0]]
