"""The OpenAPI file, from which the app's types are generated."""

import copy
from collections.abc import Iterator
from typing import Any

from flask_openapi3 import OpenAPI  # type: ignore[attr-defined]
from pydantic.json_schema import models_json_schema

from wafira.errors import ApiError
from wafira.feature import Feature

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def list_error_codes(error_class: type[ApiError]) -> Iterator[str]:
    for subclass in error_class.__subclasses__():
        yield subclass.code
        yield from list_error_codes(subclass)


def create_openapi_document(app: OpenAPI) -> dict[str, Any]:
    """Add the two unions that only the assembled application knows: error codes and details."""
    features: list[Feature] = app.extensions["features"]
    details_models = [
        *(handler.details_model for feature in features for handler in feature.payment_handlers),
        *(model for feature in features for model in feature.transaction_details),
    ]
    references, definitions = models_json_schema(
        [(model, "serialization") for model in details_models], ref_template=REFERENCE_TEMPLATE
    )
    document: dict[str, Any] = copy.deepcopy(app.api_doc)
    schemas = document["components"]["schemas"]
    schemas.update(definitions["$defs"])
    schemas["TransactionDetails"] = {"oneOf": sorted(references.values(), key=str)}
    schemas["ErrorResponse"]["properties"]["code"]["enum"] = sorted(set(list_error_codes(ApiError)))
    for schema in schemas.values():
        schema.pop("$defs", None)
    for operations in document["paths"].values():
        for operation in operations.values():
            # The library documents a 422 array of errors, which this API never sends.
            del operation["responses"]["422"]
    return document
