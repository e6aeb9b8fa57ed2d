"""The bank's own ledger accounts for financing."""

FINANCING_RECEIVABLE = "receivable:financing"
PAWN_RECEIVABLE = "receivable:pawns"
MARGIN_INCOME = "income:financing_margin"
STORAGE_FEE_INCOME = "income:pawn_storage"
