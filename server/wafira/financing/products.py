from wafira.api.schemas import LocalizedText
from wafira.financing.models import FinancingProduct

PRODUCT_NAMES = {
    FinancingProduct.GOLD_INSTALMENT: LocalizedText(en="Gold instalment", id="Cicil emas"),
    FinancingProduct.GOLD_PAWN: LocalizedText(en="Gold pawn", id="Gadai emas"),
    FinancingProduct.MULTIPURPOSE: LocalizedText(
        en="Multipurpose financing", id="Pembiayaan multiguna"
    ),
    FinancingProduct.VEHICLE: LocalizedText(en="Vehicle financing", id="Pembiayaan kendaraan"),
}
