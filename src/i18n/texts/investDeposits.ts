export const investDeposits = {
  title: { en: 'Time deposit', id: 'Deposito' },
  teaser: { en: 'A profit share every month', id: 'Bagi hasil tiap bulan' },
  maturesOn: { en: 'Matures {{date, date}}', id: 'Jatuh tempo {{date, date}}' },
  name: { en: '{{monthCount}}-month deposit', id: 'Deposito {{monthCount}} bulan' },
  open: { en: 'Open a deposit', id: 'Buka deposito' },
  empty: {
    title: { en: 'No deposits yet', id: 'Belum ada deposito' },
    text: {
      en: 'Set money aside for 1 to 12 months and receive a share of the bank’s profit each month.',
      id: 'Simpan dana 1 sampai 12 bulan dan terima bagi hasil dari keuntungan bank setiap bulan.',
    },
  },
  statuses: {
    active: { en: 'Active', id: 'Aktif' },
    matured: { en: 'Matured and paid out', id: 'Jatuh tempo, sudah cair' },
    withdrawn: { en: 'Withdrawn early', id: 'Dicairkan lebih awal' },
  },
  minimumHint: { en: 'From {{minimum, rupiah}}.', id: 'Mulai {{minimum, rupiah}}.' },
  ratio: { en: 'Ratio (you : bank)', id: 'Nisbah (Anda : bank)' },
  indicativeRate: { en: 'Indicative rate', id: 'Indikasi imbal hasil' },
  perYear: { en: '{{rate}} a year', id: '{{rate}} per tahun' },
  indicativeProfit: {
    en: 'Indicative monthly profit after tax',
    id: 'Indikasi bagi hasil bersih per bulan',
  },
  indicativeNotice: {
    en: 'Indicative figures follow the latest month’s income. The ratio is fixed; the profit is not.',
    id: 'Angka indikasi mengikuti pendapatan bulan terakhir. Nisbahnya tetap, hasilnya bisa berubah.',
  },
  rollover: { en: 'Renew at maturity', id: 'Perpanjang otomatis' },
  rolloverOn: {
    en: 'The principal starts a new term, at that day’s ratio.',
    id: 'Pokok diperpanjang dengan nisbah yang berlaku saat itu.',
  },
  rolloverOff: {
    en: 'The principal returns to your savings account.',
    id: 'Pokok kembali ke tabungan Anda.',
  },
  yes: { en: 'Yes', id: 'Ya' },
  no: { en: 'No', id: 'Tidak' },
  place: { en: 'Deposit {{total, rupiah}}', id: 'Depositokan {{total, rupiah}}' },
  nextProfit: { en: 'Next profit share', id: 'Bagi hasil berikutnya' },
  profitReceived: { en: 'Profit received', id: 'Bagi hasil diterima' },
  shares: { en: 'Profit shares', id: 'Riwayat bagi hasil' },
  sharePending: { en: 'Waiting for the month’s income', id: 'Menunggu perhitungan pendapatan' },
  sharePaid: { en: 'Paid to your savings', id: 'Masuk ke tabungan' },
  withdraw: { en: 'Withdraw early', id: 'Cairkan lebih awal' },
  withdrawalLabel: { en: 'Early withdrawal', id: 'Pencairan lebih awal' },
  forfeitAmount: {
    en: 'You give up this month’s profit share, about {{amount, rupiah}}, due on {{date, date}}. Earlier months’ shares stay yours.',
    id: 'Bagi hasil bulan berjalan, sekitar {{amount, rupiah}} untuk {{date, date}}, akan hangus. Bagi hasil bulan sebelumnya tetap milik Anda.',
  },
  forfeit: {
    en: 'You give up this month’s profit share, due on {{date, date}}. Earlier months’ shares stay yours.',
    id: 'Bagi hasil bulan berjalan untuk {{date, date}} akan hangus. Bagi hasil bulan sebelumnya tetap milik Anda.',
  },
  events: {
    placed: { en: 'Deposit opened', id: 'Penempatan deposito' },
    matured: { en: 'Deposit matured', id: 'Deposito jatuh tempo' },
    withdrawn: { en: 'Deposit withdrawn', id: 'Pencairan deposito' },
  },
  profitLabel: { en: 'Deposit profit share', id: 'Bagi hasil deposito' },
  grossProfit: { en: 'Profit share before tax', id: 'Bagi hasil sebelum pajak' },
  incomeMonth: { en: 'Income month', id: 'Bulan pendapatan' },
  incomePerThousand: { en: 'Income per Rp1.000', id: 'Pendapatan per Rp1.000' },
  contract: {
    name: { en: 'Mudharabah contract', id: 'Akad mudharabah' },
    sharing: {
      en: 'You provide the funds and the bank manages them. Each month the income is shared at the agreed ratio and paid to your savings account, after any tax. No return is promised.',
      id: 'Anda menyediakan dana dan bank mengelolanya. Setiap bulan pendapatan dibagi sesuai nisbah dan masuk ke tabungan Anda, setelah pajak bila ada. Tidak ada hasil yang dijanjikan.',
    },
    ending: {
      en: 'You may change the renewal until the day before maturity. Withdrawing early is free, and forfeits only the current month’s profit share.',
      id: 'Perpanjangan bisa diubah hingga sehari sebelum jatuh tempo. Pencairan lebih awal tanpa biaya; hanya bagi hasil bulan berjalan yang hangus.',
    },
  },
};
