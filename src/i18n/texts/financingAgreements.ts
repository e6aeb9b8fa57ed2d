export const financingAgreements = {
  murabahah: { en: 'Murabahah contract', id: 'Akad murabahah' },
  ijarah: { en: 'Ijarah multijasa contract', id: 'Akad ijarah multijasa' },
  sale: {
    gold_instalment: {
      en: 'The bank buys {{grams, grams}} of gold for {{price, rupiah}} and sells it to you with a margin of {{margin, rupiah}}. It is stored free of charge as security, and joins your gold holding once paid off.',
      id: 'Bank membeli {{grams, grams}} emas seharga {{price, rupiah}} dan menjualnya kepada Anda dengan margin {{margin, rupiah}}. Emas disimpan tanpa biaya sebagai jaminan, lalu masuk ke tabungan emas Anda setelah lunas.',
    },
    vehicle: {
      en: 'The bank pays the dealer {{price, rupiah}} for the vehicle and sells it to you with a margin of {{margin, rupiah}}. The bank holds its title (BPKB) until it is paid off.',
      id: 'Bank membayar {{price, rupiah}} kepada dealer dan menjual kendaraan itu kepada Anda dengan margin {{margin, rupiah}}. BPKB disimpan bank sampai lunas.',
    },
    goods: {
      en: 'The bank appoints you (wakalah) to buy the goods you named for {{price, rupiah}}, and sells them to you with a margin of {{margin, rupiah}}.',
      id: 'Bank mewakilkan kepada Anda (wakalah) pembelian barang yang Anda sebutkan senilai {{price, rupiah}}, lalu menjualnya kepada Anda dengan margin {{margin, rupiah}}.',
    },
    service: {
      en: 'The bank appoints you (wakalah) to pay {{price, rupiah}} for the service you named, and provides it to you for a fee (ujrah) of {{margin, rupiah}}.',
      id: 'Bank mewakilkan kepada Anda (wakalah) pembayaran jasa yang Anda sebutkan senilai {{price, rupiah}}, lalu menyediakannya dengan imbalan (ujrah) {{margin, rupiah}}.',
    },
  },
  instalments: {
    en: 'You pay {{total, rupiah}} in {{tenorMonths}} monthly instalments, from {{firstDueDate, date}} to {{lastDueDate, date}}. This total never rises, and there is no late fee.',
    id: 'Anda membayar {{total, rupiah}} dalam {{tenorMonths}} angsuran bulanan, dari {{firstDueDate, date}} sampai {{lastDueDate, date}}. Total ini tidak pernah naik, dan tidak ada denda keterlambatan.',
  },
  earlySettlement: {
    en: 'You may settle early at any time. The margin or fee for months that have not elapsed is then waived.',
    id: 'Anda boleh melunasi lebih awal kapan saja. Margin atau ujrah untuk bulan yang belum berlalu dihapuskan.',
  },
  pawn: { en: 'Qardh, rahn and ijarah contracts', id: 'Akad qardh, rahn, dan ijarah' },
  qardh: {
    en: 'Qardh: the bank lends you {{loan, rupiah}}. You repay exactly that, in parts or at once, by {{dueDate, date}}, or renew the pawn.',
    id: 'Qardh: bank meminjamkan {{loan, rupiah}}. Anda mengembalikan sebesar itu saja, bertahap atau sekaligus, paling lambat {{dueDate, date}}, atau memperpanjang gadai.',
  },
  rahn: {
    en: 'Rahn: {{grams, grams}} of gold secures the loan. It stays yours, and returns to your holding when you redeem it.',
    id: 'Rahn: {{grams, grams}} emas menjadi jaminan. Emas tetap milik Anda dan kembali ke tabungan emas saat ditebus.',
  },
  storage: {
    en: 'Ijarah: storage costs {{storageFee, rupiah}} for each started 15 days, which is {{rate}} of the appraised value. It does not depend on how much you borrow.',
    id: 'Ijarah: biaya titip {{storageFee, rupiah}} untuk setiap 15 hari berjalan, yaitu {{rate}} dari nilai taksiran. Biaya ini tidak bergantung pada besar pinjaman.',
  },
  default: {
    en: 'If you neither redeem nor renew, we send you a notice and may sell the gold from {{firstSaleDate, date}}. We sell only the grams needed and return the rest. Any shortfall stays owed.',
    id: 'Jika tidak ditebus atau diperpanjang, kami mengirim pemberitahuan dan dapat menjual emas mulai {{firstSaleDate, date}}. Yang dijual hanya sebatas utang; sisanya dikembalikan. Kekurangan tetap menjadi utang.',
  },
};
