from wafira.errors import ApiError


class BondOfferNotOpenError(ApiError):
    code = "BOND_OFFER_NOT_OPEN"


class BondUnitsBelowMinimumError(ApiError):
    code = "BOND_UNITS_BELOW_MINIMUM"


class BondUnitsAboveCapError(ApiError):
    code = "BOND_UNITS_ABOVE_CAP"


class BondOrderNotCancellableError(ApiError):
    code = "BOND_ORDER_NOT_CANCELLABLE"
