export const card = {
  title: { en: 'Sharia credit card', id: 'Kartu syariah' },
  maskedLabel: { en: 'Card ending in {{digits}}', id: 'Kartu berakhiran {{digits}}' },
  statuses: {
    issued: { en: 'Not activated', id: 'Belum aktif' },
    active: { en: 'Active', id: 'Aktif' },
    freezing: { en: 'Freezing', id: 'Diproses' },
    frozen: { en: 'Frozen', id: 'Dibekukan' },
    blocked: { en: 'Blocked', id: 'Diblokir' },
  },
  home: {
    activate: { en: 'Your new card is ready to activate', id: 'Kartu baru Anda siap diaktifkan' },
    due: { en: 'Bill due {{dueDate, date}}', id: 'Tagihan jatuh tempo {{dueDate, date}}' },
  },
  none: {
    title: { en: 'You have no card yet', id: 'Anda belum punya kartu' },
    text: {
      en: 'Once the bank issues your sharia credit card, it appears here, ready to activate.',
      id: 'Setelah bank menerbitkan kartu syariah Anda, kartu akan tampil di sini dan siap diaktifkan.',
    },
  },
  unavailable: {
    title: { en: 'The card service is having trouble', id: 'Layanan kartu sedang gangguan' },
    text: {
      en: 'Your savings and other payments are not affected.',
      id: 'Tabungan dan transaksi lain Anda tidak terpengaruh.',
    },
    asOf: {
      en: 'These figures are as of {{syncedAt, instant}}.',
      id: 'Data terakhir diperbarui {{syncedAt, instant}}.',
    },
  },
  issued: {
    title: { en: 'Activate your card', id: 'Aktifkan kartu Anda' },
    text: {
      en: 'Have the card at hand. You need its number, its expiry date and a code that we send by SMS.',
      id: 'Siapkan kartu Anda. Anda perlu nomor kartu, masa berlaku, dan kode yang kami kirim lewat SMS.',
    },
    action: { en: 'Activate card', id: 'Aktifkan kartu' },
  },
  notices: {
    frozen: {
      en: 'Purchases are declined until you unfreeze the card. You can still pay the bill.',
      id: 'Transaksi ditolak sampai pembekuan dibuka. Tagihan tetap bisa dibayar.',
    },
    freezing: {
      en: 'The card issuer has not confirmed the freeze yet, so the card may still work. We keep trying until it does.',
      id: 'Penerbit kartu belum mengonfirmasi pembekuan, jadi kartu mungkin masih bisa dipakai. Kami terus mencoba sampai berhasil.',
    },
    blocked: {
      en: 'The issuer has blocked this card. Contact the bank to use it again. You can still pay the bill.',
      id: 'Kartu ini diblokir oleh penerbit. Hubungi bank untuk memakainya lagi. Tagihan tetap bisa dibayar.',
    },
    overdue: {
      en: 'Pay at least {{minPayment, rupiah}} now. A late bill can cost up to {{lateCharge, rupiah}} in collection costs.',
      id: 'Segera bayar minimal {{minPayment, rupiah}}. Keterlambatan dapat dikenai biaya penagihan hingga {{lateCharge, rupiah}}.',
    },
    pending: {
      en: 'Your last payment is still being processed.',
      id: 'Pembayaran terakhir Anda masih diproses.',
    },
    viewPayment: { en: 'View payment', id: 'Lihat pembayaran' },
  },
  available: { en: 'Available', id: 'Tersedia' },
  limit: { en: 'Limit {{limit, rupiah}}', id: 'Limit {{limit, rupiah}}' },
  usedLimit: { en: 'Limit used', id: 'Limit terpakai' },
  bill: {
    title: { en: 'Current bill', id: 'Tagihan saat ini' },
    due: { en: 'Due {{date}}', id: 'Jatuh tempo {{date}}' },
    overdue: { en: 'Overdue since {{date}}', id: 'Terlambat sejak {{date}}' },
    minimum: {
      en: 'Minimum payment {{minPayment, rupiah}}',
      id: 'Pembayaran minimum {{minPayment, rupiah}}',
    },
    minimumPaid: { en: 'The minimum payment is paid', id: 'Pembayaran minimum sudah terpenuhi' },
    nothingDue: { en: 'Nothing to pay', id: 'Tidak ada tagihan' },
    nextBill: {
      en: 'New purchases go on your next bill.',
      id: 'Transaksi baru masuk ke tagihan berikutnya.',
    },
    pay: { en: 'Pay bill', id: 'Bayar tagihan' },
    payEarly: { en: 'Pay early', id: 'Bayar lebih awal' },
  },
  freeze: { en: 'Freeze', id: 'Bekukan' },
  unfreeze: { en: 'Unfreeze', id: 'Buka pembekuan' },
  unfreezePrompt: { en: 'To unfreeze your card', id: 'Untuk membuka pembekuan kartu' },
  transactions: {
    title: { en: 'Card transactions', id: 'Transaksi kartu' },
    unbilled: { en: 'Unbilled', id: 'Belum ditagih' },
    billed: { en: 'Billed', id: 'Sudah ditagih' },
    payment: { en: 'Bill payment', id: 'Pembayaran tagihan' },
    refund: { en: 'Refund', id: 'Pengembalian dana' },
    fee: { en: 'Card fee', id: 'Biaya kartu' },
    emptyTitle: { en: 'No transactions', id: 'Belum ada transaksi' },
    emptyUnbilled: {
      en: 'Purchases since your last bill appear here.',
      id: 'Transaksi sejak tagihan terakhir akan tampil di sini.',
    },
    emptyBilled: {
      en: 'There were no card transactions in this billing period.',
      id: 'Tidak ada transaksi kartu pada periode tagihan ini.',
    },
  },
  statements: {
    title: { en: 'Past bills', id: 'Riwayat tagihan' },
    name: { en: '{{month}} bill', id: 'Tagihan {{month}}' },
    total: { en: 'Bill total', id: 'Total tagihan' },
    date: { en: 'Bill date', id: 'Tanggal cetak' },
    dueDate: { en: 'Due date', id: 'Jatuh tempo' },
    minimum: { en: 'Minimum payment', id: 'Pembayaran minimum' },
    emptyTitle: { en: 'No bills yet', id: 'Belum ada tagihan' },
    emptyText: {
      en: "Each month's bill appears here once it is issued.",
      id: 'Tagihan tiap bulan tampil di sini setelah terbit.',
    },
  },
  payment: {
    label: { en: 'Card bill payment', id: 'Pembayaran tagihan kartu' },
    options: {
      full: { en: 'Full bill', id: 'Seluruh tagihan' },
      minimum: { en: 'Minimum payment', id: 'Pembayaran minimum' },
      other: { en: 'Another amount', id: 'Nominal lain' },
    },
    upTo: {
      en: 'Up to {{outstanding, rupiah}}, including unbilled purchases',
      id: 'Hingga {{outstanding, rupiah}}, termasuk yang belum ditagih',
    },
    feeHint: {
      en: 'Pay the full bill by {{dueDate, date}} and there is no monthly fee. Otherwise it is {{rate}} of what remains.',
      id: 'Lunasi tagihan paling lambat {{dueDate, date}} agar bebas biaya bulanan. Jika tidak, biayanya {{rate}} dari sisa tagihan.',
    },
    remainingBill: { en: 'Bill left after this', id: 'Sisa tagihan' },
    partialWarning: {
      en: 'The monthly fee applies to what is still unpaid after {{dueDate, date}}.',
      id: 'Sisa yang belum dibayar setelah {{dueDate, date}} dikenai biaya bulanan.',
    },
    belowMinimumWarning: {
      en: 'This is {{remainingMinPayment, rupiah}} short of the minimum payment, due {{dueDate, date}}.',
      id: 'Masih kurang {{remainingMinPayment, rupiah}} dari pembayaran minimum yang jatuh tempo {{dueDate, date}}.',
    },
  },
  activation: {
    heading: { en: "Enter your card's details", id: 'Masukkan data kartu' },
    text: {
      en: 'They are checked with the card issuer and are not kept by the app.',
      id: 'Data ini dicocokkan dengan penerbit kartu dan tidak disimpan di aplikasi.',
    },
    number: { en: 'Card number', id: 'Nomor kartu' },
    numberError: {
      en: 'Check the 16 digits on your card.',
      id: 'Periksa lagi 16 angka di kartu Anda.',
    },
    expiry: { en: 'Expiry date', id: 'Masa berlaku' },
    expiryPlaceholder: { en: 'MM/YY', id: 'BB/TT' },
    expiryError: {
      en: 'Enter the month and year, such as 08/31.',
      id: 'Masukkan bulan dan tahun, misalnya 08/31.',
    },
  },
  pin: {
    create: { en: 'Create your card PIN', id: 'Buat PIN kartu' },
    createText: {
      en: 'Six digits for shops and ATMs. Make it different from your Wafira PIN.',
      id: 'Enam angka untuk belanja dan ATM. Sebaiknya berbeda dari PIN Wafira Anda.',
    },
    change: { en: 'Change card PIN', id: 'Ubah PIN kartu' },
    prompt: {
      en: 'Use your Wafira PIN to change the card PIN',
      id: 'Gunakan PIN Wafira untuk mengubah PIN kartu',
    },
    changed: { en: 'Card PIN changed', id: 'PIN kartu sudah diubah' },
  },
  terms: {
    title: { en: 'Fees and contract', id: 'Biaya dan akad' },
    fees: { en: 'Fees', id: 'Biaya' },
    contract: { en: 'Contract (akad)', id: 'Akad' },
    annualFee: {
      title: { en: 'Annual fee', id: 'Iuran tahunan' },
      text: {
        en: 'For membership, charged once a year.',
        id: 'Biaya keanggotaan, ditagih setahun sekali.',
      },
    },
    monthlyFee: {
      title: { en: 'Monthly fee', id: 'Biaya bulanan' },
      text: {
        en: 'Set on your limit, then rebated so that you pay it only on an unpaid bill. Pay in full and it is Rp0.',
        id: 'Dihitung dari limit, lalu diberi potongan sehingga hanya berlaku atas sisa tagihan. Jika lunas, biayanya Rp0.',
      },
    },
    lateCharge: {
      title: { en: "Late payment (ta'widh)", id: "Keterlambatan (ta'widh)" },
      text: {
        en: 'At most this much, to cover the real cost of collection.',
        id: 'Batas maksimal, sebagai pengganti biaya riil penagihan.',
      },
    },
    minimum: {
      title: { en: 'Minimum payment', id: 'Pembayaran minimum' },
      text: {
        en: 'Of the bill, and at least {{minPaymentFloor, rupiah}}.',
        id: 'Dari total tagihan, minimal {{minPaymentFloor, rupiah}}.',
      },
    },
    kafalah: {
      title: { en: 'Guarantee (kafalah)', id: 'Penjaminan (kafalah)' },
      text: {
        en: 'The bank guarantees your payment to the merchant, and you repay it by the due date.',
        id: 'Bank menjamin pembayaran Anda kepada penjual, lalu Anda melunasinya sebelum jatuh tempo.',
      },
    },
    qardh: {
      title: { en: 'Loan (qardh)', id: 'Pinjaman (qardh)' },
      text: {
        en: 'Cash that you withdraw is a loan, and you repay the same amount.',
        id: 'Tarik tunai adalah pinjaman yang Anda kembalikan sebesar jumlah yang sama.',
      },
    },
    ijarah: {
      title: { en: 'Service (ijarah)', id: 'Jasa (ijarah)' },
      text: {
        en: "The fees pay for the card's payment service and membership.",
        id: 'Biaya kartu adalah imbalan atas layanan pembayaran dan keanggotaan.',
      },
    },
    halal: {
      en: 'The card is for halal goods and services only.',
      id: 'Kartu hanya untuk barang dan jasa yang halal.',
    },
  },
  errors: {
    CARD_DETAILS_MISMATCH: {
      en: 'Details do not match. Check the number and expiry date on your new card.',
      id: 'Data tidak cocok. Periksa nomor dan masa berlaku di kartu baru Anda.',
    },
    CARD_STATE_INVALID: {
      en: "The card's status does not allow this now.",
      id: 'Ini belum bisa dilakukan dengan status kartu saat ini.',
    },
    CARD_NOTHING_DUE: {
      en: 'There is nothing to pay now.',
      id: 'Saat ini tidak ada yang perlu dibayar.',
    },
    CARD_PAYMENT_PENDING: {
      en: 'Your last card payment is still being processed. Wait for it before you pay again.',
      id: 'Pembayaran kartu sebelumnya masih diproses. Tunggu hingga selesai sebelum membayar lagi.',
    },
  },
};
