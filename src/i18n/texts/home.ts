export const home = {
  greeting: { en: "Assalamu'alaikum,", id: "Assalamu'alaikum," },
  showBalance: { en: 'Show balance', id: 'Tampilkan saldo' },
  hideBalance: { en: 'Hide balance', id: 'Sembunyikan saldo' },
  balanceAsOf: { en: 'As of {{time}}', id: 'Per {{time}}' },
  copyAccountNumber: {
    en: 'Copy account number {{accountNumber}}',
    id: 'Salin nomor rekening {{accountNumber}}',
  },
  recentTransactions: { en: 'Recent transactions', id: 'Transaksi terakhir' },
  empty: {
    title: { en: 'No transactions yet', id: 'Belum ada transaksi' },
    text: {
      en: 'Money that you send and receive appears here.',
      id: 'Dana yang Anda kirim dan terima akan tampil di sini.',
    },
  },
};
