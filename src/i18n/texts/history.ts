export const history = {
  title: { en: 'History', id: 'Riwayat' },
  search: { en: 'Search name or note', id: 'Cari nama atau catatan' },
  filters: {
    period: { en: 'Period', id: 'Periode' },
    type: { en: 'Type', id: 'Jenis' },
    account: { en: 'Account', id: 'Rekening' },
    allTypes: { en: 'All types', id: 'Semua jenis' },
    allAccounts: { en: 'All accounts', id: 'Semua rekening' },
    clear: { en: 'Clear filters', id: 'Hapus filter' },
  },
  periods: {
    all: { en: 'Any time', id: 'Semua waktu' },
    today: { en: 'Today', id: 'Hari ini' },
    last7Days: { en: 'Last 7 days', id: '7 hari terakhir' },
    thisMonth: { en: 'This month', id: 'Bulan ini' },
    lastMonth: { en: 'Last month', id: 'Bulan lalu' },
    custom: { en: 'Choose dates', id: 'Pilih tanggal' },
  },
  range: {
    text: {
      en: 'Both dates are included. Days follow WIB.',
      id: 'Transaksi pada tanggal awal dan akhir ikut ditampilkan, menurut WIB.',
    },
    from: { en: 'From', id: 'Dari' },
    to: { en: 'To', id: 'Sampai' },
    apply: { en: 'Show transactions', id: 'Tampilkan transaksi' },
    reversed: {
      en: 'Enter a date on or after the first one.',
      id: 'Masukkan tanggal yang sama atau setelah tanggal awal.',
    },
  },
  noMatch: {
    title: { en: 'No matching transactions', id: 'Tidak ada transaksi yang cocok' },
    text: {
      en: 'Try other words, or widen the filters.',
      id: 'Coba kata lain atau ubah filternya.',
    },
  },
  payAgain: { en: 'Pay again', id: 'Bayar lagi' },
  saveReceipt: { en: 'Save as image', id: 'Simpan sebagai gambar' },
  receiptSaved: { en: 'Receipt saved', id: 'Bukti transaksi tersimpan' },
  statements: {
    title: { en: 'Statements', id: 'Rekening koran' },
    text: {
      en: 'Each month is a PDF with the opening balance, every transaction and the closing balance.',
      id: 'Setiap bulan tersedia sebagai PDF berisi saldo awal, seluruh transaksi, dan saldo akhir.',
    },
    currentMonth: { en: 'Up to today', id: 'Hingga hari ini' },
    wholeMonth: { en: 'Whole month', id: 'Satu bulan penuh' },
  },
  errors: {
    STATEMENT_TOO_LARGE: {
      en: 'This month has too many transactions for one PDF. You can still see them all in History.',
      id: 'Transaksi bulan ini terlalu banyak untuk satu PDF. Semuanya tetap bisa dilihat di Riwayat.',
    },
  },
};
