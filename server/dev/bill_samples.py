"""Sample billers and customer numbers. Schools are fictional."""

from wafira.bills.models import Biller, BillerCategory, NumberFormat

# English and Indonesian.
Text = tuple[str, str]

SCHOOL_CODE = "9101"
UNIVERSITY_CODE = "9102"
BOARDING_SCHOOL_CODE = "9103"
UNAVAILABLE_SCHOOL_CODE = "9104"
LONG_NAME_SCHOOL_CODE = "9105"
TOKEN_CODE = "2001"
GOPAY_CODE = "3001"

STUDENT_NUMBER = "0024118"
UNIVERSITY_STUDENT_NUMBER = "2402110037"
METER_NUMBER = "14027733918"
LATE_TOKEN_METER_NUMBER = "14027733926"
WALLET_NUMBER = "081298765432"
FULL_WALLET_NUMBER = "081200002000"
# Any other number is known to the billers that are not schools.
UNKNOWN_NUMBER_SUFFIX = "9999"


STUDENT_LABEL = ("Student number", "Nomor induk siswa")
CUSTOMER_LABEL = ("Customer number", "Nomor pelanggan")
PHONE_LABEL = ("Mobile number", "Nomor ponsel")

# Number label, and the least and the most digits.
NUMBER_RULES: dict[BillerCategory, tuple[Text, int, int]] = {
    BillerCategory.EDUCATION: (STUDENT_LABEL, 5, 10),
    BillerCategory.ELECTRICITY_TOKEN: (
        ("Meter number or customer ID", "No. meter atau ID pelanggan"),
        11,
        12,
    ),
    BillerCategory.EWALLET: (PHONE_LABEL, 10, 13),
    BillerCategory.ELECTRICITY_BILL: (("Customer ID", "ID pelanggan"), 12, 12),
    BillerCategory.AIRTIME: (PHONE_LABEL, 10, 13),
    BillerCategory.DATA: (PHONE_LABEL, 10, 13),
    BillerCategory.WATER: (CUSTOMER_LABEL, 6, 12),
    BillerCategory.BPJS: (("BPJS card number", "Nomor kartu BPJS"), 13, 13),
    BillerCategory.INTERNET: (CUSTOMER_LABEL, 8, 12),
}

# Category, name, city and fee, by code.
SAMPLE_BILLERS: dict[str, tuple[BillerCategory, str, str | None, int]] = {
    SCHOOL_CODE: (BillerCategory.EDUCATION, "SMA Islam Cendekia Lazuar", "Depok", 2_000),
    UNIVERSITY_CODE: (BillerCategory.EDUCATION, "Universitas Bahtera Ilmu", "Bandung", 3_000),
    BOARDING_SCHOOL_CODE: (BillerCategory.EDUCATION, "Pesantren Al-Ma'wa Lestari", "Bogor", 0),
    UNAVAILABLE_SCHOOL_CODE: (BillerCategory.EDUCATION, "SD Tunas Embun Pagi", "Bekasi", 2_000),
    LONG_NAME_SCHOOL_CODE: (
        BillerCategory.EDUCATION,
        "Yayasan Pendidikan Islam Terpadu Sekolah Tinggi Ilmu Kesehatan dan Kedokteran "
        "Mutiara Pancaran Utama",
        "Kabupaten Penukal Abab Lematang Ilir",
        10_000,
    ),
    TOKEN_CODE: (BillerCategory.ELECTRICITY_TOKEN, "PLN Prabayar", None, 2_500),
    "2002": (BillerCategory.ELECTRICITY_BILL, "PLN Pascabayar", None, 2_500),
    GOPAY_CODE: (BillerCategory.EWALLET, "GoPay", None, 1_000),
    "3002": (BillerCategory.EWALLET, "OVO", None, 1_000),
    "3003": (BillerCategory.EWALLET, "DANA", None, 0),
    "3004": (BillerCategory.EWALLET, "ShopeePay", None, 1_000),
    "3005": (BillerCategory.EWALLET, "LinkAja", None, 0),
    "4001": (BillerCategory.AIRTIME, "Telkomsel", None, 1_500),
    "4002": (BillerCategory.AIRTIME, "IM3", None, 1_500),
    "4003": (BillerCategory.AIRTIME, "XL", None, 1_500),
    "4101": (BillerCategory.DATA, "Telkomsel", None, 0),
    "4102": (BillerCategory.DATA, "IM3", None, 0),
    "4103": (BillerCategory.DATA, "XL", None, 0),
    "5001": (BillerCategory.WATER, "PAM Jaya", "Jakarta", 2_500),
    "5002": (BillerCategory.WATER, "PDAM Tirta Asasta", "Depok", 2_500),
    "6001": (BillerCategory.BPJS, "BPJS Kesehatan", None, 2_500),
    "7001": (BillerCategory.INTERNET, "IndiHome", None, 2_500),
    "7002": (BillerCategory.INTERNET, "Biznet", None, 2_500),
}


def create_biller(
    code: str, category: BillerCategory, name: str, city: str | None, fee: int
) -> Biller:
    label, min_digit_count, max_digit_count = NUMBER_RULES[category]
    return Biller(
        category=category,
        code=code,
        name=name,
        city=city,
        number_label={"en": label[0], "id": label[1]},
        number_format=NumberFormat.PHONE if label == PHONE_LABEL else NumberFormat.DIGITS,
        min_digit_count=min_digit_count,
        max_digit_count=max_digit_count,
        fee=fee,
        is_oldest_first=code == SCHOOL_CODE or category is BillerCategory.WATER,
        is_enabled=True,
    )
