export const payment = {
  amount: { en: 'Amount', id: 'Nominal' },
  fee: { en: 'Admin fee', id: 'Biaya admin' },
  free: { en: 'Free', id: 'Gratis' },
  pay: { en: 'Pay {{total, rupiah}}', id: 'Bayar {{total, rupiah}}' },
  receive: { en: 'Receive {{total, rupiah}}', id: 'Terima {{total, rupiah}}' },
  debitSummary: { en: '{{total, rupiah}} · {{title}}', id: '{{total, rupiah}} · {{title}}' },
  creditSummary: {
    en: 'Receive {{total, rupiah}} · {{title}}',
    id: 'Terima {{total, rupiah}} · {{title}}',
  },
  priceValidFor: { en: 'Price holds for {{countdown}}', id: 'Harga berlaku {{countdown}}' },
  duplicateWarning: {
    en: 'You paid this payee the same amount at {{paidAt, time}} WIB. Continue only if you mean to pay again.',
    id: 'Anda sudah membayar nominal yang sama ke penerima ini pukul {{paidAt, time}} WIB. Lanjutkan hanya jika ingin membayar lagi.',
  },
  openingBalance: { en: 'Opening balance', id: 'Saldo awal' },
  renewal: {
    pending: { en: 'Checking again', id: 'Memeriksa ulang' },
    unchanged: {
      en: 'We checked again, and nothing has changed.',
      id: 'Sudah kami periksa ulang, tidak ada yang berubah.',
    },
    changed: {
      en: 'We checked again, and the details have changed. Review them before you continue.',
      id: 'Rinciannya berubah setelah kami periksa ulang. Cek kembali sebelum melanjutkan.',
    },
  },
  account: {
    sufficient: { en: 'Enough balance', id: 'Saldo cukup' },
    short: { en: '{{shortfall, rupiah}} short', id: 'Saldo kurang {{shortfall, rupiah}}' },
    receives: { en: 'Receives the money', id: 'Rekening tujuan' },
    frozen: { en: 'Frozen', id: 'Dibekukan' },
  },
  types: {
    transfer: { en: 'Transfer', id: 'Transfer' },
    qr: { en: 'QR payment', id: 'Pembayaran QR' },
    bill: { en: 'Bill', id: 'Tagihan' },
    topup: { en: 'Top up', id: 'Top up' },
    invest: { en: 'Investment', id: 'Investasi' },
    financing: { en: 'Financing', id: 'Pembiayaan' },
    donation: { en: 'Donation', id: 'Donasi' },
    zakat: { en: 'Zakat', id: 'Zakat' },
    card_payment: { en: 'Card payment', id: 'Pembayaran kartu' },
  },
  statuses: {
    success: { en: 'Successful', id: 'Berhasil' },
    pending: { en: 'Processing', id: 'Diproses' },
    failed: { en: 'Failed', id: 'Gagal' },
    reversed: { en: 'Refunded', id: 'Dikembalikan' },
  },
  processing: {
    title: { en: 'Payment status', id: 'Status transaksi' },
    unknown: {
      en: 'We are finding out whether this went through. Do not pay again: you will never be charged twice for it.',
      id: 'Kami sedang memastikan status transaksi ini. Jangan bayar ulang: saldo Anda tidak akan terpotong dua kali.',
    },
    pending: {
      en: 'We are waiting for the payee to confirm. You can leave this page: we will notify you, and return the money if it fails.',
      id: 'Kami menunggu konfirmasi dari penerima. Anda boleh menutup halaman ini: kami akan mengabari Anda, dan dana kembali jika gagal.',
    },
    notReceived: {
      en: 'The bank has not received this payment yet. Trying again is safe: you will be charged only once.',
      id: 'Bank belum menerima transaksi ini. Aman untuk dicoba lagi: saldo hanya terpotong satu kali.',
    },
    notPaid: {
      en: 'This payment never reached the bank. No money has left your account.',
      id: 'Transaksi ini tidak sampai ke bank. Saldo Anda tidak terpotong.',
    },
    notPaidTitle: { en: 'Not paid', id: 'Tidak terkirim' },
  },
  receipt: {
    title: { en: 'Receipt', id: 'Bukti transaksi' },
    kind: { en: 'Transaction', id: 'Transaksi' },
    reference: { en: 'Reference', id: 'Referensi' },
    partnerReference: { en: 'Partner reference', id: 'Referensi mitra' },
    returned: {
      en: 'This did not go through. {{total, rupiah}} is back in your account.',
      id: 'Transaksi ini tidak berhasil. {{total, rupiah}} sudah kembali ke rekening Anda.',
    },
  },
  errors: {
    INSUFFICIENT_FUNDS: {
      en: 'Your balance is not enough. No money has moved.',
      id: 'Saldo Anda tidak cukup. Tidak ada dana yang terpotong.',
    },
    QUOTE_EXPIRED: {
      en: 'These details have expired. No money has moved.',
      id: 'Rincian ini sudah kedaluwarsa. Saldo Anda tidak terpotong.',
    },
    QUOTE_ALREADY_PAID: { en: 'This has already been paid.', id: 'Transaksi ini sudah dibayar.' },
    IDEMPOTENCY_KEY_REUSED: {
      en: 'This payment could not be sent. Close it and start again.',
      id: 'Transaksi ini tidak bisa dikirim. Tutup, lalu mulai lagi.',
    },
    ACCOUNT_NOT_ALLOWED: {
      en: 'This needs an active savings account.',
      id: 'Transaksi ini memerlukan tabungan yang aktif.',
    },
    ACCOUNT_FROZEN: {
      en: 'Your account is frozen. Contact the bank to reopen it.',
      id: 'Rekening Anda dibekukan. Hubungi bank untuk membukanya.',
    },
    ACCOUNT_CLOSED: { en: 'This account is closed.', id: 'Rekening ini sudah ditutup.' },
    SECURITY_CAP_EXCEEDED: {
      en: 'After a security change you can send {{remainingAmount, rupiah}} more until {{endsAt, instant}}.',
      id: 'Setelah perubahan keamanan, sisa batas dana keluar Anda {{remainingAmount, rupiah}} hingga {{endsAt, instant}}.',
    },
    SECURITY_HOLD: {
      en: 'After a security change, you can do this from {{endsAt, instant}}.',
      id: 'Karena ada perubahan keamanan, layanan ini baru bisa dipakai mulai {{endsAt, instant}}.',
    },
    AMOUNT_BELOW_MINIMUM: {
      en: 'The minimum is {{minimum, rupiah}}.',
      id: 'Minimal {{minimum, rupiah}}.',
    },
    AMOUNT_ABOVE_MAXIMUM: {
      en: 'The maximum is {{maximum, rupiah}}.',
      id: 'Maksimal {{maximum, rupiah}}.',
    },
  },
};
