from wafira.errors import ApiError


class DocumentTooLargeError(ApiError):
    code = "DOCUMENT_TOO_LARGE"
    status = 413


class DocumentFormatError(ApiError):
    code = "DOCUMENT_FORMAT_UNSUPPORTED"


class DocumentUnreadableError(ApiError):
    code = "DOCUMENT_UNREADABLE"


class DocumentEncryptedError(ApiError):
    code = "DOCUMENT_ENCRYPTED"


class ImageTooLargeError(ApiError):
    code = "IMAGE_TOO_LARGE"


class ImageTooSmallError(ApiError):
    code = "IMAGE_TOO_SMALL"
