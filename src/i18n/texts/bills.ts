export const bills = {
  title: { en: 'Bills', id: 'Tagihan' },
  topUp: { en: 'Top up', id: 'Top up' },
  hubTitle: { en: 'Bills and purchases', id: 'Tagihan dan pembelian' },
  others: { en: 'Others', id: 'Lainnya' },
  categories: {
    education: { en: 'Education fee', id: 'Biaya pendidikan' },
    electricity_token: { en: 'Electricity token', id: 'Token listrik' },
    ewallet: { en: 'E-wallet top-up', id: 'Top up e-wallet' },
    electricity_bill: { en: 'Electricity bill', id: 'Tagihan listrik' },
    airtime: { en: 'Airtime', id: 'Pulsa' },
    data: { en: 'Data plan', id: 'Paket data' },
    water: { en: 'Water', id: 'Air PDAM' },
    bpjs: { en: 'BPJS', id: 'BPJS' },
    internet: { en: 'Internet', id: 'Internet' },
  },
  descriptions: {
    education: { en: 'Schools, pesantren and universities', id: 'Sekolah, pesantren, kampus' },
    electricity_token: { en: 'Your token stays in History', id: 'Token tersimpan di Riwayat' },
    ewallet: { en: 'With just a mobile number', id: 'Cukup nomor ponsel' },
  },
  search: {
    institution: { en: 'Name, city or code', id: 'Nama, kota, atau kode' },
    provider: { en: 'Search by name or city', id: 'Cari nama atau kota' },
    hint: {
      en: 'Or paste the whole virtual-account number here.',
      id: 'Atau tempel nomor virtual account lengkap di sini.',
    },
    institutions: { en: 'Institutions', id: 'Institusi' },
    providers: { en: 'Providers', id: 'Penyedia' },
    code: { en: 'Code {{code}}', id: 'Kode {{code}}' },
    hasMore: {
      en: 'Type more of the name or the city to see others.',
      id: 'Ketik nama atau kota lebih lengkap untuk melihat yang lain.',
    },
    noMatchTitle: { en: 'No match', id: 'Tidak ditemukan' },
    noMatchText: {
      en: 'Check the spelling, or try the city or the code printed on your bill.',
      id: 'Periksa ejaannya, atau coba nama kota atau kode yang tertera di tagihan.',
    },
    emptyTitle: { en: 'No provider is available', id: 'Belum ada penyedia' },
    emptyText: {
      en: 'Try again later, or choose another kind of bill.',
      id: 'Coba lagi nanti, atau pilih jenis tagihan lain.',
    },
  },
  number: {
    check: { en: 'Check number', id: 'Cek nomor' },
    checkBills: { en: 'Check bills', id: 'Cek tagihan' },
    digitRange: {
      en: 'Enter {{minDigitCount}} to {{maxDigitCount}} digits.',
      id: 'Masukkan {{minDigitCount}} sampai {{maxDigitCount}} angka.',
    },
    educationHint: {
      en: 'As printed on the bill, with any zeros in front.',
      id: 'Sesuai yang tertera di tagihan, termasuk angka nol di depan.',
    },
    hint: {
      en: 'You see the name before you pay.',
      id: 'Nama pemilik tampil sebelum Anda membayar.',
    },
    useOwn: { en: 'Use my number', id: 'Pakai nomor saya' },
    fee: { en: 'Admin fee {{fee, rupiah}}', id: 'Biaya admin {{fee, rupiah}}' },
    noFee: { en: 'No admin fee', id: 'Tanpa biaya admin' },
  },
  inquiry: {
    oneOpenBill: { en: '1 open bill', id: '1 tagihan aktif' },
    openBills: { en: '{{billCount}} open bills', id: '{{billCount}} tagihan aktif' },
    selectAll: { en: 'Select all', id: 'Pilih semua' },
    clearSelection: { en: 'Clear selection', id: 'Batal pilih' },
    due: { en: 'Due {{dueDate, date}}', id: 'Jatuh tempo {{dueDate, date}}' },
    overdueOneDay: { en: '1 day overdue', id: 'Terlambat 1 hari' },
    overdue: { en: '{{dayCount}} days overdue', id: 'Terlambat {{dayCount}} hari' },
    pending: { en: 'A payment for this is being processed', id: 'Pembayarannya sedang diproses' },
    blocked: {
      en: 'Payable once the older payment is confirmed',
      id: 'Bisa dibayar setelah pembayaran sebelumnya selesai',
    },
    modes: {
      open: {
        en: 'Any amount from {{minimumAmount, rupiah}}',
        id: 'Nominal bebas, mulai {{minimumAmount, rupiah}}',
      },
      partial: {
        en: 'Part-payment from {{minimumAmount, rupiah}}',
        id: 'Boleh dicicil, min. {{minimumAmount, rupiah}}',
      },
      minimum: {
        en: 'At least {{minimumAmount, rupiah}}',
        id: 'Minimal {{minimumAmount, rupiah}}',
      },
      maximum: { en: 'Up to {{maximumAmount, rupiah}}', id: 'Maksimal {{maximumAmount, rupiah}}' },
    },
    alreadyPaid: { en: 'Already paid', id: 'Sudah dibayar' },
    amount: { en: 'Amount to pay', id: 'Nominal yang dibayar' },
    amountFor: { en: 'Amount for {{name}}', id: 'Nominal {{name}}' },
    remainsAfter: {
      en: '{{amount, rupiah}} remains after this payment.',
      id: 'Sisa {{amount, rupiah}} setelah pembayaran ini.',
    },
    oldestFirst: {
      en: 'Older bills must be paid first here.',
      id: 'Tagihan terlama harus dibayar lebih dulu.',
    },
    noSelection: { en: 'Choose a bill', id: 'Pilih tagihan' },
    oneSelected: { en: '1 bill', id: '1 tagihan' },
    selected: { en: '{{billCount}} bills', id: '{{billCount}} tagihan' },
    withFee: { en: '{{summary}} + {{fee, rupiah}} fee', id: '{{summary}} + admin {{fee, rupiah}}' },
    chooseProduct: { en: 'Choose an amount', id: 'Pilih nominal' },
    choosePlan: { en: 'Choose a plan', id: 'Pilih paket' },
    tokenNote: {
      en: 'Regional tax is taken from the amount. The receipt shows your token and its kWh.',
      id: 'Pajak daerah dipotong dari nominal. Token dan jumlah kWh tampil di bukti transaksi.',
    },
    walletLimits: {
      en: 'This wallet accepts {{minimumAmount, rupiah}} to {{maximumAmount, rupiah}}.',
      id: 'E-wallet ini menerima {{minimumAmount, rupiah}} hingga {{maximumAmount, rupiah}}.',
    },
    rechecked: {
      en: 'We checked with the biller again at {{checkedAt, time}} WIB. These are the latest details.',
      id: 'Sudah kami periksa ulang ke penyedia pada pukul {{checkedAt, time}} WIB. Ini rincian terbarunya.',
    },
    changeNumber: { en: 'Change number', id: 'Ubah nomor' },
  },
  refusals: {
    BILL_NUMBER_INVALID: { en: 'Check the number', id: 'Periksa nomornya' },
    BILL_CUSTOMER_NOT_FOUND: { en: 'Number not found', id: 'Nomor tidak ditemukan' },
    BILL_NOTHING_DUE: { en: 'Nothing is due', id: 'Belum ada tagihan' },
    BILL_ALREADY_PAID: { en: 'Already paid', id: 'Sudah lunas' },
    BILL_PERIOD_CLOSED: {
      en: 'The payment period has closed',
      id: 'Masa pembayaran sudah ditutup',
    },
    BILLER_UNAVAILABLE: { en: 'Unavailable for now', id: 'Sedang tidak tersedia' },
    WALLET_FULL: { en: 'This wallet is at its limit', id: 'E-wallet sudah mencapai batas' },
  },
  saved: {
    title: { en: 'Saved', id: 'Tersimpan' },
    students: { en: 'Saved students', id: 'Siswa tersimpan' },
    emptyHint: {
      en: 'Save a number when you check it, and it appears here.',
      id: 'Nomor yang Anda simpan saat cek tagihan akan tampil di sini.',
    },
    newTitle: { en: 'Save number', id: 'Simpan nomor' },
    editTitle: { en: 'Saved number', id: 'Nomor tersimpan' },
    nickname: { en: 'Nickname', id: 'Nama panggilan' },
    reminders: { en: 'Due-date reminder', id: 'Pengingat jatuh tempo' },
    remindersText: {
      en: '3 days before each bill is due',
      id: '3 hari sebelum tagihan jatuh tempo',
    },
    overdue: { en: 'Overdue', id: 'Terlambat' },
    due: { en: 'Due {{dueDay}}', id: 'Tempo {{dueDay}}' },
    remove: { en: 'Remove', id: 'Hapus' },
    removeTitle: { en: 'Remove {{nickname}}?', id: 'Hapus {{nickname}}?' },
    removeText: {
      en: 'Its reminders stop. Your payments stay in History.',
      id: 'Pengingatnya berhenti. Pembayaran Anda tetap ada di Riwayat.',
    },
  },
  history: {
    title: { en: 'Payment history', id: 'Riwayat pembayaran' },
    emptyTitle: { en: 'No payments yet', id: 'Belum ada pembayaran' },
    emptyText: {
      en: 'What you pay for this number through Wafira appears here, with its receipt.',
      id: 'Pembayaran untuk nomor ini lewat Wafira akan muncul di sini, lengkap dengan buktinya.',
    },
  },
  receipt: {
    name: { en: 'Name', id: 'Nama' },
    student: { en: 'Student', id: 'Nama siswa' },
    virtualAccount: { en: 'Virtual account', id: 'Virtual account' },
    billNumber: { en: 'Bill number', id: 'Nomor tagihan' },
    remaining: { en: 'Remaining', id: 'Sisa tagihan' },
    token: { en: 'Electricity token · {{kwh}} kWh', id: 'Token listrik · {{kwh}} kWh' },
    copyToken: { en: 'Copy token', id: 'Salin token' },
    tokenPending: {
      en: 'Your token will appear here, and we will notify you. There is no need to buy another.',
      id: 'Token akan muncul di sini, dan kami akan mengabari Anda. Tidak perlu membeli lagi.',
    },
    energy: { en: 'Electricity', id: 'Nilai listrik' },
    tax: { en: 'Regional tax (PBJT)', id: 'Pajak daerah (PBJT)' },
    refusals: {
      already_paid: {
        en: 'The biller reports that a bill was already paid elsewhere, so none of this payment was applied.',
        id: 'Menurut penyedia, ada tagihan yang sudah dibayar di tempat lain, jadi seluruh pembayaran ini dibatalkan.',
      },
      amount_changed: {
        en: 'The biller changed the amount. Check the bill again for the new one.',
        id: 'Penyedia mengubah nominalnya. Cek tagihan sekali lagi untuk melihat yang terbaru.',
      },
      period_closed: {
        en: 'The payment period closed before this arrived. Ask the biller to reopen it.',
        id: 'Masa pembayaran ditutup sebelum dana sampai. Minta penyedia membukanya kembali.',
      },
    },
  },
  errors: {
    BILL_NUMBER_INVALID: {
      en: 'This number does not have the form that the biller uses.',
      id: 'Format nomor ini tidak sesuai dengan yang dipakai penyedia.',
    },
    BILL_CUSTOMER_NOT_FOUND: {
      en: 'This number is not registered here. Check each digit, including any zeros in front.',
      id: 'Nomor ini tidak terdaftar. Periksa setiap angkanya, termasuk nol di depan.',
    },
    BILL_NOTHING_DUE: {
      en: 'No bill has been issued for this number. Save it, and we will remind you before the next one is due.',
      id: 'Belum ada tagihan yang terbit untuk nomor ini. Simpan nomornya agar kami bisa mengingatkan Anda sebelum jatuh tempo berikutnya.',
    },
    BILL_ALREADY_PAID: {
      en: 'Every bill for this number has been paid, here or elsewhere.',
      id: 'Semua tagihan nomor ini sudah dibayar, di sini atau di tempat lain.',
    },
    BILL_PERIOD_CLOSED: {
      en: "This bill can no longer be paid through a bank. Ask the institution's finance office to reopen it.",
      id: 'Tagihan ini tidak bisa lagi dibayar lewat bank. Minta bagian keuangan institusi membukanya kembali.',
    },
    BILLER_UNAVAILABLE: {
      en: "The biller's system is not answering properly. No money has left your account. Try again in a few minutes.",
      id: 'Sistem penyedia sedang gangguan. Saldo Anda tidak terpotong. Coba beberapa menit lagi.',
    },
    WALLET_FULL: {
      en: 'It cannot take more money now. Its owner can spend some of the balance or verify the wallet.',
      id: 'Saldonya belum bisa ditambah. Pemiliknya bisa memakai sebagian saldo atau memverifikasi akunnya.',
    },
    BILL_INQUIRY_EXPIRED: {
      en: 'These details are out of date. Check the bill again.',
      id: 'Rincian ini sudah kedaluwarsa. Cek tagihan sekali lagi.',
    },
    BILL_NOT_OPEN: {
      en: 'Something you chose is no longer listed. No money has moved. Review the list and choose again.',
      id: 'Ada pilihan Anda yang sudah tidak tercantum. Saldo tidak terpotong. Periksa daftarnya, lalu pilih lagi.',
    },
    BILL_PAYMENT_PENDING: {
      en: 'A payment for this bill is still being processed, so we have not charged you.',
      id: 'Pembayaran tagihan ini masih diproses, sehingga saldo Anda tidak dipotong lagi.',
    },
    OLDER_BILL_UNPAID: {
      en: 'Pay each older bill in full before a newer one.',
      id: 'Lunasi tagihan yang lebih lama sebelum membayar yang baru.',
    },
    SAVED_NUMBER_LIMIT: {
      en: 'You can save {{maximum}} numbers. Remove one first.',
      id: 'Anda bisa menyimpan {{maximum}} nomor. Hapus salah satu dulu.',
    },
  },
};
