import { financingAgreements } from './financingAgreements';
import { financingApplications } from './financingApplications';
import { financingContracts } from './financingContracts';
import { financingPawns } from './financingPawns';

export const financing = {
  agreements: financingAgreements,
  applications: financingApplications,
  contracts: financingContracts,
  pawns: financingPawns,
  products: {
    gold_pawn: { en: 'Gold pawn', id: 'Gadai emas' },
    gold_instalment: { en: 'Gold instalment', id: 'Cicil emas' },
    multipurpose: { en: 'Multipurpose financing', id: 'Pembiayaan multiguna' },
    vehicle: { en: 'Vehicle financing', id: 'Pembiayaan kendaraan' },
  },
  productWithGrams: { en: '{{product}} {{grams, grams}}', id: '{{product}} {{grams, grams}}' },
  hub: {
    pawnTitle: {
      en: 'Get cash, and the gold stays yours',
      id: 'Dana cair, emas tetap milik Anda',
    },
    pawnText: {
      en: 'Borrow up to {{rate}} of its value. See every cost before you sign.',
      id: 'Pinjam hingga {{rate}} dari nilainya. Semua biaya terlihat sebelum akad.',
    },
    pawnAction: { en: 'Work out my cash', id: 'Hitung pinjaman' },
    apply: { en: 'Apply for financing', id: 'Ajukan pembiayaan' },
    gold_instalment: {
      en: '{{downPaymentRate}} down, margin {{marginRate}} a year',
      id: 'Uang muka {{downPaymentRate}}, margin {{marginRate}} per tahun',
    },
    multipurpose: {
      en: 'Up to {{maximum, rupiah}}, margin {{marginRate}} a year',
      id: 'Hingga {{maximum, rupiah}}, margin {{marginRate}} per tahun',
    },
    vehicle: {
      en: 'Car or motorcycle, margin {{marginRate}} a year',
      id: 'Mobil atau motor, margin {{marginRate}} per tahun',
    },
    financingsFailed: {
      en: 'Your financings and their due dates could not be loaded.',
      id: 'Pembiayaan Anda dan tanggal jatuh temponya belum bisa dimuat.',
    },
    inProgress: { en: 'In progress', id: 'Sedang diproses' },
    applicationsHint: { en: 'Statuses and signed terms', id: 'Status dan ketentuan akad' },
    financingsHint: { en: 'Schedules and due dates', id: 'Jadwal dan jatuh tempo' },
  },
  oneDay: { en: '1 day', id: '1 hari' },
  days: { en: '{{dayCount}} days', id: '{{dayCount}} hari' },
  overdue: { en: '{{duration}} overdue', id: 'Terlambat {{duration}}' },
  remaining: { en: '{{duration}} left', id: '{{duration}} lagi' },
  dueToday: { en: 'Due today', id: 'Jatuh tempo hari ini' },
  dueOn: { en: 'Due {{date, date}}', id: 'Jatuh tempo {{date, date}}' },
  terms: {
    pricePerGram: { en: 'Price per gram', id: 'Harga per gram' },
    dealer: { en: 'Dealer', id: 'Dealer' },
    price: { en: 'Price', id: 'Harga' },
    downPayment: { en: 'Down payment', id: 'Uang muka' },
    principal: { en: 'Financed', id: 'Pokok pembiayaan' },
    margin: { en: 'Total margin ({{rate}} a year)', id: 'Total margin ({{rate}}/tahun)' },
    serviceFee: { en: 'Total fee ({{rate}} a year)', id: 'Total ujrah ({{rate}}/tahun)' },
    total: { en: 'All instalments', id: 'Total angsuran' },
    monthlyAmount: { en: 'Monthly instalment', id: 'Angsuran per bulan' },
    lastAmount: { en: 'Last instalment', id: 'Angsuran terakhir' },
    firstDueDate: { en: 'First due date', id: 'Jatuh tempo pertama' },
    appraisedValue: { en: 'Appraised value', id: 'Nilai taksiran' },
    loan: { en: 'Loan', id: 'Pinjaman' },
    loanWithRate: { en: 'Loan ({{rate}})', id: 'Pinjaman ({{rate}})' },
    maxLoan: { en: 'Loan value ({{rate}})', id: 'Pinjaman maksimal ({{rate}})' },
    planSettlement: { en: 'Settling your plan', id: 'Pelunasan sisa cicilan' },
    adminFee: { en: 'Admin fee', id: 'Biaya admin' },
    netCash: { en: 'Cash you receive', id: 'Dana yang Anda terima' },
    storageFee: { en: 'Storage fee per 15 days', id: 'Biaya titip per 15 hari' },
    dueDate: { en: 'Due date', id: 'Jatuh tempo' },
    redemptionAtDueDate: { en: 'To redeem on that date', id: 'Tebusan saat jatuh tempo' },
  },
  errors: {
    APPLICATION_ALREADY_OPEN: {
      en: 'You already have an application for this product. Finish or cancel it first.',
      id: 'Masih ada pengajuan untuk produk ini. Selesaikan atau batalkan dulu.',
    },
    APPLICATION_STATUS_CHANGED: {
      en: 'This application has changed or its approval has expired. No money has moved.',
      id: 'Status pengajuan sudah berubah atau masa persetujuannya habis. Tidak ada dana yang berpindah.',
    },
    DOWN_PAYMENT_TOO_LOW: {
      en: 'The down payment must be at least {{minimum, rupiah}}.',
      id: 'Uang muka minimal {{minimum, rupiah}}.',
    },
    FINANCED_AMOUNT_TOO_LOW: {
      en: 'The financed amount, after any down payment, must be at least {{minimum, rupiah}}.',
      id: 'Pokok pembiayaan, setelah uang muka, minimal {{minimum, rupiah}}.',
    },
    FINANCING_CAP_EXCEEDED: {
      en: 'You can finance up to {{maximum, rupiah}} more with this product.',
      id: 'Sisa plafon Anda untuk produk ini {{maximum, rupiah}}.',
    },
    INCOME_LIMIT_EXCEEDED: {
      en: 'With your income the instalment can be at most {{maximum, rupiah}}. Apply for less or a longer tenor.',
      id: 'Dengan penghasilan Anda, angsuran maksimal {{maximum, rupiah}}. Ajukan nominal lebih kecil atau jangka waktu lebih panjang.',
    },
    DEALER_UNAVAILABLE: {
      en: 'This dealer is no longer available. Apply with another one.',
      id: 'Dealer ini sudah tidak tersedia. Ajukan dengan dealer lain.',
    },
    PLAN_NOT_ELIGIBLE: {
      en: 'Not yet eligible. The plan must be 80% paid, with no instalment overdue.',
      id: 'Belum memenuhi syarat. Cicilan harus sudah 80% lunas dan tanpa tunggakan.',
    },
    PAWN_LOAN_TOO_LOW: {
      en: 'This gold allows a loan of {{maximum, rupiah}}, and the minimum is {{minimum, rupiah}}.',
      id: 'Emas ini hanya cukup untuk pinjaman {{maximum, rupiah}}, sedangkan minimalnya {{minimum, rupiah}}.',
    },
    FINANCING_CLOSED: {
      en: 'This financing is already closed. No money has moved.',
      id: 'Pembiayaan ini sudah selesai. Tidak ada dana yang berpindah.',
    },
    INSTALMENT_ALREADY_PAID: {
      en: 'This instalment is already paid. You were not charged again.',
      id: 'Angsuran ini sudah dibayar. Anda tidak ditagih lagi.',
    },
    INSTALMENT_NOT_PAYABLE: {
      en: 'This instalment cannot be paid yet.',
      id: 'Angsuran ini belum bisa dibayar.',
    },
    PAWN_NOT_RENEWABLE: {
      en: 'You can renew from {{renewableFrom, date}}.',
      id: 'Perpanjangan bisa dilakukan mulai {{renewableFrom, date}}.',
    },
    PAWN_SALE_REFUSED: { en: 'This gold cannot be sold now.', id: 'Emas ini belum bisa dijual.' },
  },
};
