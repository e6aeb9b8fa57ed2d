from wafira.api.schemas import ApiModel, LocalizedText


class SavingsContract(ApiModel):
    name: LocalizedText
    paragraphs: list[LocalizedText]


WADIAH_CONTRACT = SavingsContract(
    name=LocalizedText(en="Wadiah yad dhamanah contract", id="Akad wadiah yad dhamanah"),
    paragraphs=[
        LocalizedText(
            en="You entrust your money to the bank. The bank may use it for sharia-compliant "
            "purposes, and guarantees to return all of it whenever you ask.",
            id="Anda menitipkan dana kepada bank. Bank boleh memanfaatkannya sesuai prinsip "
            "syariah, dan menjamin pengembalian seluruhnya kapan pun Anda minta.",
        ),
        LocalizedText(
            en="The deposit earns no promised return. Any bonus is the bank's voluntary gift.",
            id="Tidak ada imbalan yang dijanjikan. Bonus, jika ada, bersifat sukarela dari bank.",
        ),
        LocalizedText(
            en="There is no opening fee, monthly fee or minimum balance. The fee of a "
            "transaction is shown before you enter your PIN.",
            id="Tanpa biaya pembukaan, biaya bulanan, atau saldo minimum. Biaya transaksi "
            "ditampilkan sebelum Anda memasukkan PIN.",
        ),
        LocalizedText(
            en="You confirm that your details are true, and allow the bank to keep them and "
            "your photos to verify your identity and run your account.",
            id="Anda menyatakan data Anda benar, dan mengizinkan bank menyimpan data serta foto "
            "Anda untuk verifikasi identitas dan pengelolaan rekening.",
        ),
    ],
)
