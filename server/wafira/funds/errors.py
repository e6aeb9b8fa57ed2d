from wafira.errors import ApiError


class RiskProfileRequiredError(ApiError):
    code = "RISK_PROFILE_REQUIRED"


class FundNotOnSaleError(ApiError):
    code = "FUND_NOT_ON_SALE"


class InsufficientFundUnitsError(ApiError):
    code = "INSUFFICIENT_FUND_UNITS"


class FundTradeDateChangedError(ApiError):
    code = "FUND_TRADE_DATE_CHANGED"
    status = 409
