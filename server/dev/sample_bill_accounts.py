"""The accounts and bills that the simulated billers hold."""

from dataclasses import dataclass, field
from datetime import date, timedelta

from dev.bill_samples import (
    BOARDING_SCHOOL_CODE,
    LONG_NAME_SCHOOL_CODE,
    SCHOOL_CODE,
    STUDENT_NUMBER,
    UNIVERSITY_CODE,
    UNIVERSITY_STUDENT_NUMBER,
    Text,
)
from wafira.bills.models import BillerCategory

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
