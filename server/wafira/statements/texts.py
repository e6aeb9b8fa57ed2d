"""The statement's wording. Keys include every account type and transaction type."""

from wafira.customers.models import Language

TEXTS = {
    "title": ("Account statement", "Rekening koran"),
    "period": ("Period", "Periode"),
    "issued": ("Issued", "Diterbitkan"),
    "opening_balance": ("Opening balance", "Saldo awal"),
    "money_in": ("Money in", "Dana masuk"),
    "money_out": ("Money out", "Dana keluar"),
    "closing_balance": ("Closing balance", "Saldo akhir"),
    "date": ("Date (WIB)", "Tanggal (WIB)"),
    "description": ("Description", "Keterangan"),
    "amount": ("Amount", "Mutasi"),
    "balance": ("Balance", "Saldo"),
    "no_rows": ("No transactions in this period.", "Tidak ada transaksi pada periode ini."),
    "reversal": ("Returned", "Dikembalikan"),
    "pending": ("Processing", "Diproses"),
    "fee": ("Admin fee", "Biaya admin"),
    "page": ("Page", "Halaman"),
    "savings": ("Wadiah Savings", "Tabungan Wadiah"),
    "hajj_savings": ("Hajj Savings", "Tabungan Haji"),
    "deposit": ("Time Deposit", "Deposito"),
    "transfer": ("Transfer", "Transfer"),
    "qr": ("QR payment", "Pembayaran QR"),
    "bill": ("Bill", "Tagihan"),
    "topup": ("Top up", "Top up"),
    "invest": ("Investment", "Investasi"),
    "financing": ("Financing", "Pembiayaan"),
    "donation": ("Donation", "Donasi"),
    "zakat": ("Zakat", "Zakat"),
    "card_payment": ("Card payment", "Pembayaran kartu"),
}


def get_texts(language: Language) -> dict[str, str]:
    return {
        key: english if language is Language.ENGLISH else indonesian
        for key, (english, indonesian) in TEXTS.items()
    }
