export const investBonds = {
  title: { en: 'Government sukuk', id: 'Sukuk negara' },
  teaser: { en: 'A fixed coupon every month', id: 'Imbalan tetap tiap bulan' },
  openCount: {
    en: 'Series on offer: {{seriesCount}}',
    id: '{{seriesCount}} seri ditawarkan',
  },
  tabs: {
    series: { en: 'Series', id: 'Seri' },
    orders: { en: 'My sukuk', id: 'Sukuk saya' },
  },
  offerStatuses: {
    open: { en: 'Open', id: 'Ditawarkan' },
    upcoming: { en: 'Upcoming', id: 'Segera' },
    closed: { en: 'Closed', id: 'Ditutup' },
  },
  orderStatuses: {
    ordered: { en: 'Awaiting allotment', id: 'Menunggu penjatahan' },
    allotted: { en: 'Allotted', id: 'Dimiliki' },
    cancelled: { en: 'Cancelled and refunded', id: 'Batal, dana kembali' },
    matured: { en: 'Matured', id: 'Sudah jatuh tempo' },
  },
  netPerUnit: {
    en: 'a month after tax, per {{unit, rupiah}}',
    id: 'bersih per bulan, tiap {{unit, rupiah}}',
  },
  netCoupon: { en: 'Monthly coupon after tax', id: 'Imbalan bersih per bulan' },
  grossCoupon: { en: 'Coupon before tax', id: 'Imbalan sebelum pajak' },
  couponRate: { en: 'Fixed coupon rate', id: 'Imbalan tetap' },
  offerWindow: { en: 'Offer window', id: 'Masa penawaran' },
  firstCoupon: { en: 'First coupon', id: 'Imbalan pertama' },
  nextCoupon: { en: 'Next coupon', id: 'Imbalan berikutnya' },
  couponsPaid: {
    en: 'Coupons paid: {{paidCount}} of {{totalCount}}',
    id: '{{paidCount}} dari {{totalCount}} imbalan dibayar',
  },
  couponsReceived: { en: 'Coupons received', id: 'Imbalan diterima' },
  units: { en: 'Units', id: 'Jumlah unit' },
  orderedUnits: { en: 'Units ordered', id: 'Unit dipesan' },
  allottedUnits: { en: 'Units allotted', id: 'Unit diperoleh' },
  unitsHint: {
    en: '1 unit is {{unit, rupiah}}. Order {{minUnits}} to {{maxUnits}}.',
    id: '1 unit = {{unit, rupiah}}. Pesan {{minUnits}} sampai {{maxUnits}} unit.',
  },
  unitsError: {
    en: 'Enter whole units, from {{minUnits}} to {{maxUnits}}.',
    id: 'Masukkan {{minUnits}} sampai {{maxUnits}} unit, tanpa desimal.',
  },
  forPrincipal: {
    en: 'On an investment of {{principal, rupiah}}',
    id: 'Untuk investasi {{principal, rupiah}}',
  },
  order: { en: 'Order', id: 'Pesan' },
  notOpen: {
    upcoming: {
      en: 'Orders open on {{offerStart, date}}.',
      id: 'Pemesanan dibuka {{offerStart, date}}.',
    },
    closed: {
      en: 'This offer ended on {{offerEnd, date}}.',
      id: 'Penawaran berakhir {{offerEnd, date}}.',
    },
  },
  cancelWindow: {
    en: 'You can cancel for a full refund until the end of {{offerEnd, date}} (WIB). After that, the money is held until maturity.',
    id: 'Pesanan bisa dibatalkan dengan dana kembali penuh hingga {{offerEnd, date}} pukul 23.59 WIB. Setelah itu, dana baru kembali saat jatuh tempo.',
  },
  cancel: { en: 'Cancel order', id: 'Batalkan pesanan' },
  orderLabel: { en: 'Sukuk order', id: 'Pemesanan sukuk' },
  cancellationLabel: { en: 'Sukuk order cancelled', id: 'Pembatalan sukuk' },
  cancellationTitle: { en: '{{code}} cancellation', id: 'Pembatalan {{code}}' },
  couponLabel: { en: 'Sukuk coupon', id: 'Imbalan sukuk' },
  couponTitle: { en: '{{code}} coupon {{number}}', id: 'Imbalan {{code}} ke-{{number}}' },
  dueDate: { en: 'Due date', id: 'Tanggal imbalan' },
  repayments: {
    not_allotted: { en: 'Refund for units not allotted', id: 'Pengembalian sisa pesanan' },
    matured: { en: 'Sukuk principal', id: 'Pokok sukuk' },
  },
  noSeries: {
    title: { en: 'No series on offer', id: 'Belum ada seri' },
    text: {
      en: 'The government issues new series several times a year. Each one appears here.',
      id: 'Pemerintah menerbitkan seri baru beberapa kali setahun. Serinya akan tampil di sini.',
    },
  },
  noOrders: {
    title: { en: 'No sukuk yet', id: 'Belum ada sukuk' },
    text: {
      en: 'Order an open series, and follow its coupons here.',
      id: 'Pesan seri yang sedang ditawarkan, lalu pantau imbalannya di sini.',
    },
    action: { en: 'See the series', id: 'Lihat seri' },
  },
  contract: {
    name: { en: 'Wakalah and ijarah contracts', id: 'Akad wakalah dan ijarah' },
    agency: {
      en: 'You appoint the bank as your agent (wakalah) to order this state sukuk. Its coupon is rent (ijarah) on state assets, paid monthly after tax.',
      id: 'Anda menunjuk bank sebagai wakil (wakalah) untuk memesan sukuk negara ini. Imbalannya adalah sewa (ijarah) aset negara, dibayar tiap bulan setelah pajak.',
    },
    allotment: {
      en: 'The order is debited now. Units that are not allotted are refunded in full. The principal returns at maturity and cannot be sold earlier through Wafira.',
      id: 'Dana pesanan didebit sekarang. Dana untuk unit yang tidak diperoleh saat penjatahan dikembalikan penuh. Pokok kembali saat jatuh tempo dan tidak bisa dijual lebih awal melalui Wafira.',
    },
  },
};
