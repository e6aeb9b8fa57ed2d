export const investGold = {
  title: { en: 'Gold', id: 'Emas' },
  teaser: { en: 'From 0,01 gram', id: 'Mulai 0,01 gram' },
  holding: { en: 'Your gold', id: 'Emas Anda' },
  worth: {
    en: 'Worth {{value, rupiah}} at the sell price',
    id: 'Senilai {{value, rupiah}} pada harga jual',
  },
  free: { en: 'Available to sell', id: 'Bisa dijual' },
  reserved: { en: 'Held for a pawn application', id: 'Ditahan untuk pengajuan gadai' },
  pledged: { en: 'Pledged', id: 'Digadaikan' },
  averageCost: { en: 'Average cost / gram', id: 'Harga rata-rata / gram' },
  buyPrice: { en: 'Buy gold / g', id: 'Beli emas / g' },
  sellPrice: { en: 'Sell gold / g', id: 'Jual emas / g' },
  priceChart: { en: 'Sell price per gram', id: 'Harga jual per gram' },
  pausedTitle: { en: 'Trading is paused', id: 'Transaksi emas dijeda' },
  paused: {
    stale: {
      en: 'Our last price is from {{at, instant}}. Trading resumes as soon as a new one arrives. Your gold is safe.',
      id: 'Harga terakhir kami per {{at, instant}}. Transaksi dibuka lagi begitu harga baru tersedia. Emas Anda aman.',
    },
    implausible: {
      en: 'The market price moved unusually, so we are checking it before anyone trades. Your gold is safe.',
      id: 'Harga pasar bergerak tidak wajar, jadi kami memeriksanya dulu. Emas Anda aman.',
    },
  },
  actions: {
    buy: { en: 'Buy', id: 'Beli' },
    sell: { en: 'Sell', id: 'Jual' },
  },
  titles: {
    buy: { en: 'Buy gold', id: 'Beli emas' },
    sell: { en: 'Sell gold', id: 'Jual emas' },
  },
  inRupiah: { en: 'In rupiah', id: 'Dalam rupiah' },
  inGrams: { en: 'In grams', id: 'Dalam gram' },
  weight: { en: 'Weight', id: 'Berat' },
  buyHint: { en: 'The minimum is 0,01 gram.', id: 'Minimal 0,01 gram.' },
  sellHint: { en: 'Available to sell: {{grams, grams}}.', id: 'Bisa dijual: {{grams, grams}}.' },
  sellAll: { en: 'Sell all', id: 'Jual semua' },
  approximateWeight: { en: 'Approximate weight', id: 'Perkiraan berat' },
  approximateValue: { en: 'Approximate value', id: 'Perkiraan nilai' },
  spreadNotice: {
    en: 'The sell price is below the buy price, so gold suits saving for the long term.',
    id: 'Harga jual lebih rendah dari harga beli, jadi emas cocok untuk simpanan jangka panjang.',
  },
  sellPriceLabel: { en: 'Sell price', id: 'Harga jual kembali' },
  perGram: { en: '{{price, rupiah}} / gram', id: '{{price, rupiah}} / gram' },
  price: { en: 'Price', id: 'Harga' },
  saleValue: { en: 'Sale value', id: 'Nilai jual' },
  activity: { en: 'Activity', id: 'Aktivitas' },
  empty: {
    title: { en: 'No gold yet', id: 'Belum ada emas' },
    text: {
      en: 'Start from 0,01 gram. Each purchase and sale appears here.',
      id: 'Mulai dari 0,01 gram. Setiap pembelian dan penjualan tampil di sini.',
    },
  },
  movements: {
    bought: { en: 'Bought', id: 'Pembelian' },
    sold: { en: 'Sold', id: 'Penjualan' },
    free: { en: 'Released to you', id: 'Kembali ke saldo Anda' },
    reserved: { en: 'Held for a pawn application', id: 'Ditahan untuk pengajuan gadai' },
    pledged: { en: 'Pledged', id: 'Digadaikan' },
  },
  contract: {
    name: { en: 'Sale and wadiah contracts', id: 'Akad jual beli dan wadiah' },
    sale: {
      en: 'The gold and its price change hands at once, at the price shown. There are no other charges.',
      id: 'Emas dan harganya diserahterimakan seketika, pada harga yang tertera. Tidak ada biaya lain.',
    },
    custody: {
      en: 'The bank keeps your gold in safe custody (wadiah) free of charge. Its price can fall, and it is not covered by deposit insurance.',
      id: 'Bank menyimpan emas Anda sebagai titipan (wadiah) tanpa biaya. Harganya bisa turun, dan tidak termasuk penjaminan simpanan.',
    },
  },
};
