export const investFunds = {
  title: { en: 'Mutual funds', id: 'Reksa dana' },
  teaser: { en: 'Sharia funds for every goal', id: 'Beragam pilihan syariah' },
  heldCount: { en: 'Funds held: {{fundCount}}', id: '{{fundCount}} produk' },
  yours: { en: 'Your funds', id: 'Reksa dana Anda' },
  all: { en: 'Sharia funds', id: 'Pilihan reksa dana syariah' },
  empty: {
    title: { en: 'No funds on sale', id: 'Belum ada reksa dana' },
    text: {
      en: 'Funds appear here as soon as they are on sale.',
      id: 'Reksa dana tampil di sini begitu tersedia.',
    },
  },
  types: {
    money_market: { en: 'Money market', id: 'Pasar uang' },
    sukuk: { en: 'Sukuk', id: 'Sukuk' },
    mixed: { en: 'Mixed', id: 'Campuran' },
    equity: { en: 'Equity', id: 'Saham' },
  },
  risks: {
    conservative: { en: 'Low risk', id: 'Risiko rendah' },
    moderate: { en: 'Medium risk', id: 'Risiko sedang' },
    aggressive: { en: 'High risk', id: 'Risiko tinggi' },
  },
  risk: { en: 'Risk level', id: 'Tingkat risiko' },
  oneYear: { en: '1 year', id: '1 tahun' },
  yearReturn: { en: 'Return over 1 year', id: 'Imbal hasil 1 tahun' },
  pastReturns: {
    en: 'Past returns do not promise future ones.',
    id: 'Kinerja masa lalu tidak menjamin kinerja masa depan.',
  },
  nav: { en: 'NAV per unit', id: 'NAB per unit' },
  navOn: { en: 'NAV per unit, {{date, date}}', id: 'NAB per unit, {{date, date}}' },
  lastNav: { en: 'Latest NAV', id: 'NAB terakhir' },
  manager: { en: 'Manager', id: 'Manajer investasi' },
  minimum: { en: 'Minimum purchase', id: 'Minimal pembelian' },
  aboveProfile: {
    en: 'This fund is riskier than your profile. Its value can fall by more than you said you would accept.',
    id: 'Reksa dana ini lebih berisiko daripada profil Anda. Nilainya bisa turun melebihi batas toleransi Anda.',
  },
  value: { en: 'Your investment', id: 'Investasi Anda' },
  units: { en: 'Units', id: 'Jumlah unit' },
  unitCount: { en: '{{units}} units', id: '{{units}} unit' },
  processingPurchase: { en: 'Purchase being processed', id: 'Pembelian diproses' },
  processingSale: { en: 'Sale being processed', id: 'Penjualan diproses' },
  processingAmount: {
    en: 'Being processed: {{amount, rupiah}}',
    id: 'Sedang diproses: {{amount, rupiah}}',
  },
  awaitingNav: { en: 'Processing · NAV of {{date, date}}', id: 'Diproses · NAB {{date, date}}' },
  orders: { en: 'Orders', id: 'Riwayat pesanan' },
  noOrders: {
    title: { en: 'No orders yet', id: 'Belum ada pesanan' },
    text: {
      en: 'Your purchases and sales of this fund appear here.',
      id: 'Pembelian dan penjualan reksa dana ini tampil di sini.',
    },
  },
  sides: {
    purchase: { en: 'Purchase', id: 'Pembelian' },
    redemption: { en: 'Sale', id: 'Penjualan' },
  },
  buy: { en: 'Buy', id: 'Beli' },
  sell: { en: 'Sell', id: 'Jual' },
  buyTitle: { en: 'Buy fund', id: 'Beli reksa dana' },
  sellTitle: { en: 'Sell fund', id: 'Jual reksa dana' },
  sellHint: {
    en: 'Available: {{value, rupiah}} at the latest NAV.',
    id: 'Tersedia: {{value, rupiah}} pada NAB terakhir.',
  },
  sellAll: { en: 'Sell all', id: 'Jual semua' },
  confirmSale: { en: 'Sell {{units}} units', id: 'Jual {{units}} unit' },
  estimatedProceeds: { en: 'Estimated proceeds', id: 'Perkiraan hasil penjualan' },
  saleNotice: {
    en: 'The final amount follows the NAV of {{date, date}}, and reaches your savings account once that is published.',
    id: 'Jumlah akhirnya mengikuti NAB {{date, date}}, dan masuk ke tabungan Anda setelah NAB itu terbit.',
  },
  salePlaced: { en: 'Your sale is being processed.', id: 'Penjualan Anda sedang diproses.' },
  cutOff: {
    en: 'An order placed now gets the NAV of {{date, date}}, published that evening. The daily cut-off is 13:00 WIB.',
    id: 'Pesanan saat ini memakai NAB {{date, date}}, yang terbit malam harinya. Batas harian pukul 13.00 WIB.',
  },
  tradeDate: { en: 'Priced at the NAV of', id: 'Mengikuti NAB tanggal' },
  unitsLater: { en: 'Once the NAV is published', id: 'Setelah NAB terbit' },
  purchaseLabel: { en: 'Fund purchase', id: 'Pembelian reksa dana' },
  redemptionLabel: { en: 'Fund sale', id: 'Penjualan reksa dana' },
  contract: {
    name: { en: 'Wakalah bil ujrah contract', id: 'Akad wakalah bil ujrah' },
    agency: {
      en: 'You appoint the investment manager to invest this money in sharia securities. Its fee is already included in the NAV.',
      id: 'Anda menunjuk manajer investasi untuk menempatkan dana ini pada efek syariah. Imbalannya sudah termasuk dalam NAB.',
    },
    risk: {
      en: 'A fund is not a bank deposit and is not covered by deposit insurance. Its value can fall. An order cannot be cancelled.',
      id: 'Reksa dana bukan simpanan bank dan tidak termasuk penjaminan simpanan. Nilainya bisa turun. Pesanan tidak bisa dibatalkan.',
    },
  },
  profile: {
    title: { en: 'Risk profile', id: 'Profil risiko' },
    start: { en: 'Find your risk profile', id: 'Kenali profil risiko Anda' },
    startText: {
      en: 'Four questions, before your first purchase',
      id: 'Empat pertanyaan, sebelum pembelian pertama',
    },
    current: { en: 'Your profile: {{level}}', id: 'Profil Anda: {{level}}' },
    retake: { en: 'Answer the questions again', id: 'Perbarui profil risiko' },
    levels: {
      conservative: { en: 'Conservative', id: 'Konservatif' },
      moderate: { en: 'Moderate', id: 'Moderat' },
      aggressive: { en: 'Aggressive', id: 'Agresif' },
    },
    advice: {
      conservative: {
        en: 'Money market funds suit you. We will warn you before you buy anything riskier.',
        id: 'Reksa dana pasar uang cocok untuk Anda. Kami ingatkan sebelum Anda membeli yang lebih berisiko.',
      },
      moderate: {
        en: 'Money market, sukuk and mixed funds suit you. We will warn you before you buy an equity fund.',
        id: 'Reksa dana pasar uang, sukuk, dan campuran cocok untuk Anda. Kami ingatkan sebelum Anda membeli reksa dana saham.',
      },
      aggressive: {
        en: 'Every type of fund suits you, including equity funds, whose value swings the most.',
        id: 'Semua jenis reksa dana cocok untuk Anda, termasuk saham, yang nilainya paling fluktuatif.',
      },
    },
  },
  questions: {
    horizon: {
      title: { en: 'When will you need this money?', id: 'Kapan dana ini akan Anda pakai?' },
      low: { en: 'Within a year', id: 'Dalam setahun' },
      medium: { en: 'In 1 to 5 years', id: '1 sampai 5 tahun lagi' },
      high: { en: 'After 5 years', id: 'Lebih dari 5 tahun lagi' },
    },
    goal: {
      title: { en: 'What matters most to you?', id: 'Apa yang paling penting bagi Anda?' },
      low: { en: 'Keeping its value', id: 'Nilainya terjaga' },
      medium: { en: 'Steady growth', id: 'Tumbuh stabil' },
      high: { en: 'The highest growth', id: 'Tumbuh setinggi mungkin' },
    },
    fall: {
      title: {
        en: 'Your investment falls 15% in a month. What do you do?',
        id: 'Investasi Anda turun 15% dalam sebulan. Apa langkah Anda?',
      },
      low: { en: 'Sell everything', id: 'Jual semuanya' },
      medium: { en: 'Wait for it to recover', id: 'Tunggu sampai pulih' },
      high: { en: 'Buy more', id: 'Tambah pembelian' },
    },
    experience: {
      title: {
        en: 'What have you invested in before?',
        id: 'Investasi apa yang pernah Anda miliki?',
      },
      low: { en: 'Only savings or deposits', id: 'Hanya tabungan atau deposito' },
      medium: { en: 'Gold, sukuk or funds', id: 'Emas, sukuk, atau reksa dana' },
      high: { en: 'Shares', id: 'Saham' },
    },
  },
};
