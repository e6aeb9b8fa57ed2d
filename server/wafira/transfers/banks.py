"""The banks that a transfer can reach, by clearing code."""

from wafira.api.schemas import ApiModel
from wafira.context import get_config
from wafira.errors import InvalidRequestError


class Bank(ApiModel):
    code: str
    name: str
    full_name: str


OTHER_BANKS = {
    code: Bank(code=code, name=name, full_name=full_name)
    for code, name, full_name in [
        ("014", "BCA", "Bank Central Asia"),
        ("002", "BRI", "Bank Rakyat Indonesia"),
        ("008", "Mandiri", "Bank Mandiri"),
        ("009", "BNI", "Bank Negara Indonesia"),
        ("451", "BSI", "Bank Syariah Indonesia"),
        ("116", "Aceh Syariah", "Bank Aceh Syariah"),
        ("947", "Aladin", "Bank Aladin Syariah"),
        ("536", "BCA Syariah", "Bank BCA Syariah"),
        ("110", "BJB", "Bank Jabar Banten"),
        ("200", "BTN", "Bank Tabungan Negara"),
        ("022", "CIMB Niaga", "Bank CIMB Niaga"),
        ("011", "Danamon", "Bank Danamon Indonesia"),
        ("542", "Jago", "Bank Jago"),
        ("016", "Maybank", "Bank Maybank Indonesia"),
        ("506", "Mega Syariah", "Bank Mega Syariah"),
        ("147", "Muamalat", "Bank Muamalat Indonesia"),
        ("028", "OCBC", "Bank OCBC NISP"),
        ("013", "Permata", "Bank Permata"),
        ("535", "SeaBank", "Bank SeaBank Indonesia"),
        ("213", "SMBC", "Bank SMBC Indonesia (Jenius)"),
    ]
}


def get_own_bank() -> Bank:
    config = get_config()
    return Bank(code=config.bank_code, name=config.bank_name, full_name=config.bank_name)


def get_bank(bank_code: str | None) -> Bank:
    if bank_code is None or bank_code == get_config().bank_code:
        return get_own_bank()
    if bank_code not in OTHER_BANKS:
        raise InvalidRequestError(f"bankCode {bank_code} is not a listed bank", fields=["bankCode"])
    return OTHER_BANKS[bank_code]


def get_bank_name(bank_code: str) -> str:
    """Return the code itself for an unlisted bank, which can still send a transfer."""
    bank = get_own_bank() if bank_code == get_config().bank_code else OTHER_BANKS.get(bank_code)
    return bank.name if bank else bank_code
