"""Sample billers, and the accounts that the simulated aggregator holds. Schools are fictional."""

from dataclasses import dataclass, field
from datetime import date, timedelta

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

MONTH_NAMES = [
    "Januari",
    "Februari",
    "Maret",
    "April",
    "Mei",
    "Juni",
    "Juli",
    "Agustus",
    "September",
    "Oktober",
    "November",
    "Desember",
]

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


@dataclass
class SampleBill:
    number: str
    name: Text
    amount: int
    period: str | None = None
    due_date: date | None = None
    type_code: str = "C"
    minimum_amount: int | None = None
    components: list[tuple[Text, int]] = field(default_factory=list)
    paid_amount: int = 0


@dataclass
class SampleAccount:
    name: str
    bills: list[SampleBill] = field(default_factory=list)
    details: list[tuple[Text, str]] = field(default_factory=list)
    # The response case of an inquiry while `bills` is empty.
    empty_case: str = "12"


def create_monthly_bill(
    name: Text, due_date: date, *components: tuple[Text, int], amount: int = 0
) -> SampleBill:
    return SampleBill(
        number=f"INV{due_date:%y%m}",
        name=name,
        amount=amount or sum(component_amount for _, component_amount in components),
        period=f"{MONTH_NAMES[due_date.month - 1]} {due_date.year}",
        due_date=due_date,
        components=list(components),
    )


def create_school_accounts(today: date) -> dict[tuple[str, str], SampleAccount]:
    tuition, school_fee = ("Tuition", "SPP"), (("School fee", "Uang sekolah"), 650_000)
    due_date, class_label = today + timedelta(days=5), ("Class", "Kelas")
    inconsistent_bill = create_monthly_bill(tuition, due_date, school_fee, amount=700_000)
    return {
        (SCHOOL_CODE, STUDENT_NUMBER): SampleAccount(
            "Nadia Putri",
            [
                create_monthly_bill(tuition, due_date - timedelta(days=31), amount=650_000),
                create_monthly_bill(
                    tuition, due_date, school_fee, (("Activities", "Ekstrakurikuler"), 75_000)
                ),
                SampleBill(
                    "GEDUNG",
                    ("Building fee", "Uang gedung"),
                    3_000_000,
                    type_code="I",
                    minimum_amount=500_000,
                ),
            ],
            [(class_label, "XI IPA 2")],
        ),
        (SCHOOL_CODE, "0024200"): SampleAccount("Rizky Ramadhan"),
        (SCHOOL_CODE, "0024300"): SampleAccount("Salma Azzahra", empty_case="14"),
        (SCHOOL_CODE, "0024400"): SampleAccount("Fajar Nugraha", empty_case="19"),
        (SCHOOL_CODE, "0024500"): SampleAccount("Dimas Prakoso", [inconsistent_bill]),
        (UNIVERSITY_CODE, UNIVERSITY_STUDENT_NUMBER): SampleAccount(
            "Muhammad Hafizh Abdurrahman",
            [
                SampleBill(
                    "UKT5",
                    ("Tuition", "UKT"),
                    7_500_000,
                    "Semester 5",
                    today + timedelta(days=20),
                    "I",
                    2_500_000,
                    [
                        (("Base fee", "Biaya pokok"), 4_500_000),
                        (("20 credits", "20 SKS"), 3_000_000),
                    ],
                ),
                SampleBill(
                    "PRAK5",
                    ("Lab fee", "Praktikum"),
                    450_000,
                    "Semester 5",
                    today + timedelta(days=30),
                ),
            ],
            [(("Programme", "Program studi"), "S1 Teknik Sipil"), (("Intake", "Angkatan"), "2024")],
        ),
        (LONG_NAME_SCHOOL_CODE, UNIVERSITY_STUDENT_NUMBER): SampleAccount(
            "Muhammad Abdurrahman Fathurrahman Zulkarnain Wirakusumah Sastrawinata",
            [
                SampleBill(
                    "SPI-2024-KEDOKTERAN-INTERNASIONAL-000001",
                    ("Institutional development fee", "Sumbangan pengembangan institusi"),
                    1_250_000_000,
                    "Tahun akademik pertama",
                    due_date,
                    "I",
                    125_000_000,
                    [(("Teaching hospital", "Rumah sakit pendidikan"), 1_250_000_000)],
                )
            ],
            [(("Programme", "Program studi"), "S1 Pendidikan Dokter Kelas Internasional")],
        ),
        (BOARDING_SCHOOL_CODE, "00731"): SampleAccount(
            "Yusuf Maulana",
            [
                SampleBill("MAKAN", ("Meals", "Uang makan"), 600_000, type_code="M"),
                SampleBill("SAKU", ("Pocket money", "Uang saku"), 500_000, type_code="L"),
                SampleBill(
                    "WAKAF",
                    ("Library waqf", "Wakaf perpustakaan"),
                    0,
                    type_code="O",
                    minimum_amount=10_000,
                ),
            ],
            [(("Dormitory", "Asrama"), "Umar 3")],
        ),
        (BOARDING_SCHOOL_CODE, "00732"): SampleAccount(
            "Hasan Basri",
            [
                create_monthly_bill(
                    ("Boarding fee", "Syahriah"),
                    due_date - timedelta(days=31 * index),
                    amount=400_000,
                )
                for index in range(24)
            ],
        ),
    }


def create_products(name: Text, amounts: list[int]) -> list[SampleBill]:
    return [SampleBill(str(amount), name, amount) for amount in amounts]


def create_utility_account(category: BillerCategory, today: date) -> SampleAccount:
    due_date = today + timedelta(days=9)
    tariff = [(("Tariff / power", "Tarif / daya"), "R1 / 1.300 VA")]
    water = ("Water bill", "Tagihan air")
    data_plans = [
        SampleBill(
            f"{gigabytes}GB",
            (f"{gigabytes} GB, {day_count} days", f"{gigabytes} GB, {day_count} hari"),
            price,
        )
        for gigabytes, day_count, price in [
            (3, 7, 22_000),
            (8, 30, 48_000),
            (20, 30, 90_000),
            (50, 30, 155_000),
        ]
    ]
    bills = {
        BillerCategory.ELECTRICITY_TOKEN: create_products(
            ("Token", "Token"), [20_000, 50_000, 100_000, 200_000, 500_000, 1_000_000]
        ),
        BillerCategory.AIRTIME: create_products(
            ("Airtime", "Pulsa"), [10_000, 25_000, 50_000, 100_000]
        ),
        BillerCategory.DATA: data_plans,
        BillerCategory.ELECTRICITY_BILL: [
            create_monthly_bill(
                ("Electricity", "Listrik"),
                due_date,
                (("Usage, 264 kWh", "Pemakaian 264 kWh"), 381_401),
                (("Regional tax", "PBJT"), 9_154),
            )
        ],
        BillerCategory.WATER: [
            create_monthly_bill(water, due_date - timedelta(days=31), amount=98_500),
            create_monthly_bill(water, due_date, amount=112_300),
        ],
        BillerCategory.BPJS: [
            create_monthly_bill(
                ("Contribution, 3 members", "Iuran 3 peserta"), due_date, amount=300_000
            )
        ],
        BillerCategory.INTERNET: [
            create_monthly_bill(
                ("Internet 50 Mbps", "Internet 50 Mbps"),
                due_date,
                (("Subscription", "Langganan"), 300_000),
                (("VAT", "PPN"), 33_000),
            )
        ],
    }
    has_tariff = category in {BillerCategory.ELECTRICITY_TOKEN, BillerCategory.ELECTRICITY_BILL}
    return SampleAccount("SITI RAHMAWATI", bills[category], tariff if has_tariff else [])
