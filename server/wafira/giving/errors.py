from wafira.errors import ApiError


class CampaignClosedError(ApiError):
    code = "CAMPAIGN_CLOSED"


class InstitutionUnavailableError(ApiError):
    code = "INSTITUTION_UNAVAILABLE"
