import csv
import io
from datetime import date
from pathlib import Path

import pytest
import sqlalchemy as sa

from wafira.customer_import import staging
from wafira.customers.models import Customer
from wafira.database import db
from wafira.ledger.models import Account

SAMPLE = (Path(__file__).parents[3] / "docs/samples/customers.csv").read_text()
EXPECTED_ACCOUNTS = [
    (
        "0010000022",
        "007315",
        350_000,
        "Hendra Wijaya",
        "3578112311790004",
        date(1979, 11, 23),
        "+6285755501002",
    ),
    (
        "7010000011",
        "104522",
        12_500_000,
        "Nur Aisyah",
        "3201014502880001",
        date(1988, 2, 5),
        "+6281355501001",
    ),
    ("7010000033", "918204", 0, "Sutrisno", "3374080107650012", date(1965, 7, 1), "+6282155501003"),
    (
        "7010000044",
        "660190",
        1_250_000,
        "Nur Aisyah",
        "3201014502880001",
        date(1988, 2, 5),
        "+6281355501001",
    ),
    (
        "7010000055",
        "250871",
        98_000,
        "André Ma'ruf",
        "7371101403920003",
        date(1992, 3, 14),
        "+6281955501004",
    ),
]


def convert_delimiter(delimiter):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(csv.reader(io.StringIO(SAMPLE)))
    return output.getvalue()


@pytest.fixture
def run_import(app, tmp_path):
    def run(text, *options, encoding="utf-8"):
        path = tmp_path / "customers.csv"
        path.write_bytes(text.encode(encoding))
        return app.test_cli_runner().invoke(args=["import-customers", str(path), *options])

    return run


@pytest.fixture
def list_accounts(app):
    def list_rows():
        columns = [Account.number, Account.card_last_digits, Account.balance, Customer.full_name]
        columns += [Customer.national_id, Customer.birth_date, Customer.phone]
        with app.app_context():
            return db.session.execute(
                sa.select(*columns).join(Customer).order_by(Account.number)
            ).all()

    return list_rows


def test_sample_is_imported_across_batches(run_import, list_accounts, monkeypatch):
    monkeypatch.setattr(staging, "BATCH_SIZE", 2)

    result = run_import(SAMPLE)

    assert "Imported 4 customers and 5 accounts holding Rp14.198.000" in result.output
    assert list_accounts() == EXPECTED_ACCOUNTS


def test_imported_customer_can_start_activation(run_import, client, list_messages):
    run_import(SAMPLE)
    details = {"accountNumber": "0010000022", "cardLastDigits": "007315", "birthDate": "1979-11-23"}

    response = client.post("/activations", json={**details, "deviceId": "d" * 32, "language": "id"})

    assert response.status_code == 200, response.json
    assert len(list_messages("+6285755501002")) == 1


def test_dry_run_stores_nothing(run_import, list_accounts):
    assert "Would import 4 customers" in run_import(SAMPLE, "--dry-run").output
    assert list_accounts() == []


def test_repeat_adds_only_the_new_rows(run_import, list_accounts):
    run_import("".join(SAMPLE.splitlines(keepends=True)[:4]))

    result = run_import(SAMPLE)

    assert "Skipped 3 rows" in result.output
    assert list_accounts() == EXPECTED_ACCOUNTS


def test_repeat_with_another_balance_is_refused(run_import):
    run_import(SAMPLE)

    result = run_import(SAMPLE.replace("350000", "360000"))

    assert "Row 3, account_number: already exists" in result.output


@pytest.mark.parametrize(
    "text",
    [
        *map(convert_delimiter, ";\t|"),
        "\ufeff" + SAMPLE,
        "sep=,\nDaftar nasabah, Januari\n,,,\n" + SAMPLE + "\n,,,,\n",
        SAMPLE.replace("full_name,nik,birth_date", " Nama Lengkap ,No. KTP,Tgl. Lahir"),
        *(
            SAMPLE.replace("1988-02-05", spelling)
            for spelling in (
                "05/02/1988",
                "2/5/88",
                "5 Februari 1988",
                '"Feb 5, 1988"',
                "05-Feb-88",
                "19880205",
                "1988-02-05 00:00:00",
                "32178",
            )
        ),
        *(
            SAMPLE.replace("085755501002", spelling)
            for spelling in ("85755501002", "85755501002.0", "+62 857-5550-1002")
        ),
        *(SAMPLE.replace("007315", spelling) for spelling in ("'007315", '"=""007315"""')),
        SAMPLE.replace("12500000", '"Rp 12.500.000,00"'),
    ],
    ids=lambda _: "",
)
def test_other_spellings_give_the_same_result(run_import, list_accounts, text):
    result = run_import(text)

    assert list_accounts() == EXPECTED_ACCOUNTS, result.output


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_named_then_read(run_import, list_accounts, encoding):
    assert "--encoding" in run_import(SAMPLE, encoding=encoding).output

    run_import(SAMPLE, "--encoding", encoding, encoding=encoding)

    assert list_accounts() == EXPECTED_ACCOUNTS


@pytest.mark.parametrize(
    ("original", "replacement", "expected_message"),
    [
        ("3578112311790004", "3.57811E+15", "Row 3, nik: '3.57811E+15' was rounded"),
        ("3578112311790004", "3578112311790000", "Row 3, nik: '3578112311790000' ends in 0000"),
        ("085755501002", "8.5756E+10", "Row 3, phone: '8.5756E+10' was rounded"),
        ("0010000022", "10000022", "Row 3, account_number: '10000022' has 8 of 10 digits"),
        ("007315", "7315", "Row 3, card_last_digits: '7315' has 4 of 6 digits"),
        ("350000", "350000.50", "Row 3, opening_balance"),
        ("350000", "350,000", "Row 3: has more cells than the header"),
        ("1979-11-23", "03/04/1979", "could be 1979-03-04 or 1979-04-03; pass --date-order"),
        ("1979-11-23", "2079-11-23", "Row 3, birth_date"),
        ("Sutrisno,", ",", "Row 4, full_name: is empty"),
        ("7010000055", "7010000011", "Row 6, account_number: repeats row 2"),
        ("081955501004", "082155501003", "Row 6, phone: belongs to another NIK in row 4"),
        ("7371101403920003", "3374080107650012", "Row 6, nik: has another full_name in row 4"),
        ("Semarang", '"Semarang', "Row 4 has a quote that is not closed"),
        ("opening_balance", "amount", "has the columns: opening_balance"),
    ],
)
def test_error_names_its_cause_and_stores_nothing(
    run_import, list_accounts, original, replacement, expected_message
):
    result = run_import(SAMPLE.replace(original, replacement))

    assert result.exit_code == 1
    assert expected_message in result.output
    assert list_accounts() == []


def test_column_of_niks_rounded_to_15_digits_is_refused(run_import):
    text = SAMPLE.replace("880001", "880010").replace("790004", "790020")

    assert "Row 3, nik: ends in 0 like most NIKs" in run_import(text).output


def test_nik_that_really_ends_in_zero_is_imported(run_import):
    assert run_import(SAMPLE.replace("790004", "790020")).exit_code == 0


def test_date_order_settles_an_ambiguous_date(run_import, list_accounts):
    run_import(SAMPLE.replace("1979-11-23", "03/04/1979"), "--date-order", "dmy")

    assert list_accounts()[0].birth_date == date(1979, 4, 3)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"phone": "+6285755501002"}, "Row 3, phone: is registered to another customer"),
        ({"national_id": "3578112311790004"}, "Row 3, nik: belongs to a customer with another"),
        ({"account_number": "0010000022"}, "Row 3, account_number: already exists"),
    ],
)
def test_row_that_conflicts_with_a_customer_is_refused(
    run_import, create_customer, fields, expected_message
):
    create_customer(**fields)

    assert expected_message in run_import(SAMPLE).output
