export const profile = {
  personalData: { en: 'Personal data', id: 'Data diri' },
  security: { en: 'Security', id: 'Keamanan' },
  app: { en: 'App', id: 'Aplikasi' },
  language: { en: 'Language', id: 'Bahasa' },
  theme: { en: 'Theme', id: 'Tema' },
  themes: {
    dark: { en: 'Dark', id: 'Gelap' },
    light: { en: 'Light', id: 'Terang' },
    system: { en: 'Same as phone', id: 'Ikuti ponsel' },
  },
  contractAccepted: {
    en: 'Savings contract, accepted {{date, date}}',
    id: 'Akad tabungan, disetujui {{date, date}}',
  },
  correctionHint: {
    en: 'These details follow your ID card. If something is wrong, contact the bank.',
    id: 'Data ini mengikuti KTP Anda. Jika ada yang keliru, hubungi bank.',
  },
  device: {
    title: { en: 'Signed-in device', id: 'Perangkat aktif' },
    current: { en: 'This phone', id: 'Ponsel ini' },
    since: { en: 'Since {{signedInAt, instant}}', id: 'Sejak {{signedInAt, instant}}' },
    single: { en: 'One phone at a time', id: 'Hanya satu ponsel' },
    singleText: {
      en: 'Signing in on another phone signs this one out, and we tell you by SMS and e-mail.',
      id: 'Jika masuk dari ponsel lain, sesi di ponsel ini berakhir dan Anda kami kabari lewat SMS dan e-mail.',
    },
    lock: { en: 'Locks by itself', id: 'Terkunci otomatis' },
    lockText: {
      en: "At launch and after 5 minutes away. Open it with your phone's lock or your PIN.",
      id: 'Saat aplikasi dimulai dan setelah ditinggalkan 5 menit. Buka dengan kunci ponsel atau PIN Anda.',
    },
  },
  licences: {
    title: { en: 'Licences and credits', id: 'Lisensi dan atribusi' },
    worship: { en: "Qur'an and prayer times", id: "Al-Qur'an dan jadwal salat" },
    worshipText: {
      en: 'Sources of the text, translations and calculation',
      id: 'Sumber teks, terjemahan, dan perhitungan',
    },
    fonts: { en: 'Fonts', id: 'Font' },
    fontsText: {
      en: 'Plus Jakarta Sans by Tokotype, and an Arabic font derived from Scheherazade New by SIL Global. SIL Open Font License 1.1.',
      id: 'Plus Jakarta Sans karya Tokotype, dan font Arab turunan Scheherazade New karya SIL Global. SIL Open Font License 1.1.',
    },
    icons: { en: 'Icons', id: 'Ikon' },
    iconsText: {
      en: 'Material Design Icons by Pictogrammers. Apache License 2.0.',
      id: 'Material Design Icons karya Pictogrammers. Apache License 2.0.',
    },
    regions: { en: 'Cities and regencies', id: 'Kota dan kabupaten' },
    regionsText: {
      en: 'Names from idn-area-data and some coordinates from the Countries States Cities Database, under the Open Database License (opendatacommons.org/licenses/odbl/1-0). Other coordinates from GeoNames, under CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
      id: 'Nama dari idn-area-data dan sebagian koordinat dari Countries States Cities Database, berlisensi Open Database License (opendatacommons.org/licenses/odbl/1-0). Koordinat lainnya dari GeoNames, berlisensi CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
    },
    texts: { en: 'Licence texts', id: 'Naskah lisensi' },
  },
  signOut: { en: 'Sign out', id: 'Keluar' },
  signOutTitle: { en: 'Sign out of Wafira?', id: 'Keluar dari Wafira?' },
  signOutText: {
    en: 'Your saved balances and receipts are removed from this phone. Your account stays as it is.',
    id: 'Saldo dan bukti transaksi yang tersimpan akan dihapus dari ponsel ini. Rekening Anda tidak berubah.',
  },
};
