from wafira.errors import ApiError


class PhoneInUseError(ApiError):
    code = "PHONE_IN_USE"
    status = 409


class ContactUnchangedError(ApiError):
    code = "CONTACT_UNCHANGED"
