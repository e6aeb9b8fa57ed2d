from wafira.api.router import Router
from wafira.auth.sessions import authenticate_any_session, get_customer_id
from wafira.documents.schemas import DocumentForm, DocumentResponse
from wafira.documents.service import enforce_upload_limit, store_document

router = Router("documents", authenticate_any_session)


@router.post("/kyc/documents")
def upload_document(form: DocumentForm) -> DocumentResponse:
    """Store a JPEG, a PNG or, as income proof, a PDF of up to 10 MB. Only staff can read it."""
    enforce_upload_limit(get_customer_id())
    return DocumentResponse.model_validate(
        store_document(get_customer_id(), form.type, form.file.read())
    )
