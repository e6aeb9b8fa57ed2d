from uuid import UUID

from flask_openapi3 import FileStorage  # type: ignore[attr-defined]
from pydantic import field_validator
from werkzeug import datastructures

from wafira.api.schemas import ApiModel, RequestModel
from wafira.documents.models import DocumentType


class FileForm(RequestModel):
    file: FileStorage

    @field_validator("file")
    @classmethod
    def require_file_part(cls, value: object) -> object:
        """flask-openapi3 accepts any value for a `FileStorage` field."""
        if not isinstance(value, datastructures.FileStorage):
            raise ValueError("must be a file")
        return value


class DocumentForm(FileForm):
    type: DocumentType


class DocumentResponse(ApiModel):
    id: UUID
    type: DocumentType
    content_type: str
