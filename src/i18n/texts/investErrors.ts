export const investErrors = {
  GOLD_TRADING_PAUSED: {
    en: 'Gold trading is paused until we have a reliable price. Try again in a few minutes.',
    id: 'Transaksi emas dijeda sampai harga terbaru tersedia. Coba lagi dalam beberapa menit.',
  },
  INSUFFICIENT_GOLD: {
    en: 'That is more than the {{availableGrams, grams}} of gold you have available.',
    id: 'Emas Anda yang tersedia hanya {{availableGrams, grams}}.',
  },
  GOLD_BELOW_MINIMUM: {
    en: 'The minimum is {{minimumGrams, grams}}, about {{minimum, rupiah}}.',
    id: 'Minimal {{minimumGrams, grams}}, sekitar {{minimum, rupiah}}.',
  },
  GOLD_ABOVE_MAXIMUM: {
    en: 'You can buy up to {{maximumGrams, grams}} at a time.',
    id: 'Sekali beli maksimal {{maximumGrams, grams}}.',
  },
  BOND_OFFER_NOT_OPEN: {
    en: 'This series takes orders only from {{offerStart, date}} to {{offerEnd, date}}.',
    id: 'Seri ini hanya bisa dipesan {{offerStart, date}} sampai {{offerEnd, date}}.',
  },
  BOND_UNITS_BELOW_MINIMUM: {
    en: 'The minimum number of units is {{minUnits}}.',
    id: 'Pesan minimal {{minUnits}} unit.',
  },
  BOND_UNITS_ABOVE_CAP: {
    en: 'That is over your cap for this series. Units you can still order: {{remainingUnits}}.',
    id: 'Melebihi batas Anda untuk seri ini. Anda masih bisa memesan {{remainingUnits}} unit.',
  },
  BOND_ORDER_NOT_CANCELLABLE: {
    en: 'This order can no longer be cancelled.',
    id: 'Pesanan ini sudah tidak bisa dibatalkan.',
  },
  DEPOSIT_ENDED: {
    en: 'This deposit has ended. Its principal goes to your savings account.',
    id: 'Deposito ini sudah berakhir. Pokoknya masuk ke tabungan Anda.',
  },
  RISK_PROFILE_REQUIRED: {
    en: 'Answer the risk questions before your first purchase.',
    id: 'Isi profil risiko sebelum pembelian pertama.',
  },
  FUND_NOT_ON_SALE: {
    en: 'This fund is not taking purchases now. You can still sell your units.',
    id: 'Reksa dana ini sedang tidak menerima pembelian. Unit Anda tetap bisa dijual.',
  },
  INSUFFICIENT_FUND_UNITS: {
    en: 'That is more than the units you have available.',
    id: 'Jumlahnya melebihi unit Anda yang tersedia.',
  },
  FUND_TRADE_DATE_CHANGED: {
    en: 'The 13:00 WIB cut-off has passed, so the price date has changed. Review the sale again.',
    id: 'Batas pukul 13.00 WIB sudah lewat, jadi tanggal harga berubah. Periksa lagi penjualannya.',
  },
};
