export const support = {
  report: { en: 'Report a problem', id: 'Laporkan masalah' },
  reportAgain: { en: 'Report again', id: 'Laporkan lagi' },
  question: { en: 'What went wrong?', id: 'Apa masalahnya?' },
  reasons: {
    not_received: {
      en: 'The money or purchase did not arrive',
      id: 'Dana atau pembelian belum diterima',
    },
    wrong_amount: { en: 'The amount is wrong', id: 'Nominalnya tidak sesuai' },
    charged_twice: { en: 'I was charged twice', id: 'Saldo terpotong dua kali' },
    not_recognized: {
      en: 'I did not make this transaction',
      id: 'Saya tidak melakukan transaksi ini',
    },
    other: { en: 'Something else', id: 'Masalah lain' },
  },
  reasonRequired: { en: 'Choose what went wrong.', id: 'Pilih salah satu masalah.' },
  message: { en: 'Tell us more', id: 'Ceritakan lebih lanjut' },
  messageHint: {
    en: 'Never write your PIN, a code or a card number.',
    id: 'Jangan menuliskan PIN, kode verifikasi, atau nomor kartu.',
  },
  send: { en: 'Send report', id: 'Kirim laporan' },
  caseTitle: { en: 'Your report', id: 'Laporan Anda' },
  listTitle: { en: 'My reports', id: 'Laporan saya' },
  waiting: { en: 'Waiting for a reply', id: 'Menunggu balasan' },
  waitingText: {
    en: "We have your report with the transaction's details. The reply arrives in your notifications.",
    id: 'Laporan dan rincian transaksi sudah kami terima. Balasannya akan masuk ke notifikasi Anda.',
  },
  answered: { en: 'Answered', id: 'Sudah dibalas' },
  reply: { en: 'Reply from the bank', id: 'Balasan dari bank' },
  empty: {
    title: { en: 'No reports', id: 'Belum ada laporan' },
    text: {
      en: 'If a transaction looks wrong, open its receipt and choose Report a problem.',
      id: 'Jika ada transaksi yang janggal, buka bukti transaksinya, lalu pilih Laporkan masalah.',
    },
    action: { en: 'Open history', id: 'Buka riwayat' },
  },
  errors: {
    SUPPORT_CASE_OPEN: {
      en: 'You have already reported this transaction. The reply arrives in your notifications.',
      id: 'Transaksi ini sudah Anda laporkan. Balasannya akan masuk ke notifikasi Anda.',
    },
    SUPPORT_CASE_ANSWERED: {
      en: 'This report has already been answered.',
      id: 'Laporan ini sudah dibalas.',
    },
  },
};
