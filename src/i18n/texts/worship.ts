export const worship = {
  title: { en: 'Worship', id: 'Ibadah' },
  publicLink: { en: "Prayer times & Qur'an", id: "Jadwal salat & Al-Qur'an" },
  times: {
    imsak: { en: 'Imsak', id: 'Imsak' },
    fajr: { en: 'Fajr', id: 'Subuh' },
    sunrise: { en: 'Sunrise', id: 'Terbit' },
    dhuha: { en: 'Dhuha', id: 'Duha' },
    dhuhr: { en: 'Dhuhr', id: 'Zuhur' },
    asr: { en: 'Asr', id: 'Asar' },
    maghrib: { en: 'Maghrib', id: 'Magrib' },
    isha: { en: 'Isha', id: 'Isya' },
  },
  countdown: {
    minutes: { en: 'In {{minutes}} min', id: '{{minutes}} menit lagi' },
    hours: { en: 'In {{hours}} h', id: '{{hours}} jam lagi' },
    hoursAndMinutes: {
      en: 'In {{hours}} h {{minutes}} min',
      id: '{{hours}} jam {{minutes}} menit lagi',
    },
  },
  day: {
    previous: { en: 'Previous day', id: 'Hari sebelumnya' },
    next: { en: 'Next day', id: 'Hari berikutnya' },
    tomorrow: { en: 'Tomorrow', id: 'Besok' },
  },
  hijri: {
    monthNames: {
      en: "Muharram, Safar, Rabi al-Awwal, Rabi al-Thani, Jumada al-Ula, Jumada al-Akhirah, Rajab, Sha'ban, Ramadan, Shawwal, Dhu al-Qa'dah, Dhu al-Hijjah",
      id: 'Muharam, Safar, Rabiulawal, Rabiulakhir, Jumadilawal, Jumadilakhir, Rajab, Syakban, Ramadan, Syawal, Zulkaidah, Zulhijah',
    },
    date: { en: '{{day}} {{monthName}} {{year}} AH', id: '{{day}} {{monthName}} {{year}} H' },
    estimate: { en: '{{hijriDate}} (estimate)', id: '{{hijriDate}} (perkiraan)' },
    title: { en: 'Hijri date', id: 'Tanggal Hijriah' },
    text: {
      en: 'The date is an estimate. The government announces the start of Ramadan and both Eids; correct the date here if it differs.',
      id: 'Tanggal ini perkiraan. Awal Ramadan, Idulfitri, dan Iduladha ditetapkan pemerintah; sesuaikan di sini bila berbeda.',
    },
    minusOne: { en: '−1 day', id: '−1 hari' },
    unchanged: { en: 'As calculated', id: 'Sesuai hisab' },
    plusOne: { en: '+1 day', id: '+1 hari' },
  },
  location: {
    title: { en: 'Location', id: 'Lokasi' },
    saudiArabia: { en: 'Saudi Arabia', id: 'Arab Saudi' },
    abroad: { en: 'Abroad', id: 'Luar negeri' },
    prompt: {
      en: 'These are the times for Central Jakarta.',
      id: 'Jadwal ini untuk Jakarta Pusat.',
    },
    choose: { en: 'Set my location', id: 'Atur lokasi saya' },
    useCurrent: { en: 'Use current location', id: 'Gunakan lokasi saat ini' },
    useCurrentText: {
      en: 'Follows you when you travel, abroad too',
      id: 'Ikut berubah saat bepergian',
    },
    locating: { en: 'Finding your location…', id: 'Mencari lokasi Anda…' },
    denied: {
      en: 'Location access is off. Choose your city below, or allow it in settings.',
      id: 'Izin lokasi tidak aktif. Pilih kota Anda di bawah, atau izinkan lewat pengaturan.',
    },
    unavailable: {
      en: "Your location could not be found. Turn on the phone's location and try again, or choose your city below.",
      id: 'Lokasi Anda tidak ditemukan. Nyalakan lokasi ponsel lalu coba lagi, atau pilih kota Anda di bawah.',
    },
    search: { en: 'Search for a city or regency', id: 'Cari kota atau kabupaten' },
    emptyTitle: { en: 'No city found', id: 'Kota tidak ditemukan' },
    emptyText: {
      en: 'Check the spelling, or search by the name of the regency or province.',
      id: 'Periksa ejaannya, atau cari dengan nama kabupaten atau provinsi.',
    },
  },
  reminders: {
    toggle: { en: '{{prayerName}} reminder', id: 'Pengingat {{prayerName}}' },
    channelName: { en: 'Prayer reminders', id: 'Pengingat salat' },
    title: { en: 'Time for {{prayerName}}', id: 'Waktunya salat {{prayerName}}' },
    closingTitle: { en: 'Keep your prayer reminders going', id: 'Lanjutkan pengingat salat Anda' },
    closingText: {
      en: 'Open Wafira to schedule the next ones.',
      id: 'Buka Wafira untuk menjadwalkan pengingat berikutnya.',
    },
    denied: {
      en: 'Notifications are off for Wafira, so prayer reminders cannot sound.',
      id: 'Notifikasi Wafira tidak aktif, sehingga pengingat salat tidak bisa berbunyi.',
    },
    inexact: {
      en: 'Reminders may come late. Allow "Alarms & reminders" to get them on time.',
      id: 'Pengingat bisa terlambat. Izinkan "Alarm & pengingat" agar berbunyi tepat waktu.',
    },
    failed: {
      en: 'The reminders could not be scheduled.',
      id: 'Pengingat belum berhasil dijadwalkan.',
    },
  },
  settings: {
    title: { en: 'Prayer settings', id: 'Pengaturan salat' },
    method: { en: 'Calculation method', id: 'Metode perhitungan' },
  },
  methods: {
    automatic: {
      name: { en: 'Automatic', id: 'Otomatis' },
      text: {
        en: 'Follows your location; now {{methodName}}',
        id: 'Mengikuti lokasi; saat ini {{methodName}}',
      },
    },
    kemenag: {
      name: { en: 'Kemenag', id: 'Kemenag' },
      text: { en: "Indonesia's Ministry of Religious Affairs", id: 'Kementerian Agama RI' },
    },
    umm_al_qura: {
      name: { en: 'Umm al-Qura', id: 'Ummul Qura' },
      text: { en: 'Saudi Arabia', id: 'Arab Saudi' },
    },
    muslim_world_league: {
      name: { en: 'Muslim World League', id: 'Liga Muslim Dunia' },
      text: { en: 'Europe, East Asia and Australia', id: 'Eropa, Asia Timur, dan Australia' },
    },
    singapore: {
      name: { en: 'MUIS', id: 'MUIS' },
      text: { en: 'Singapore and its neighbours', id: 'Singapura dan sekitarnya' },
    },
    egyptian: {
      name: { en: 'Egyptian Survey Authority', id: 'Otoritas Survei Mesir' },
      text: { en: 'Egypt and Africa', id: 'Mesir dan Afrika' },
    },
    north_america: {
      name: { en: 'ISNA', id: 'ISNA' },
      text: { en: 'North America', id: 'Amerika Utara' },
    },
  },
  quran: {
    title: { en: "Qur'an", id: "Al-Qur'an" },
    search: { en: 'Search: Yasin, 18 or 2:255', id: 'Cari: Yasin, 18, atau 2:255' },
    emptyTitle: { en: 'No surah found', id: 'Surah tidak ditemukan' },
    emptyText: {
      en: "Search by a surah's name or number, with an ayah if you like, such as 2:255.",
      id: 'Cari dengan nama atau nomor surah, boleh dengan nomor ayat, misalnya 2:255.',
    },
    lastRead: { en: 'Last read', id: 'Terakhir dibaca' },
    continue: { en: 'Continue reading', id: 'Lanjutkan membaca' },
    position: {
      en: '{{surahName}}, ayah {{ayahNumber}}',
      id: '{{surahName}}, ayat {{ayahNumber}}',
    },
    ayah: { en: 'Ayah {{ayahNumber}}', id: 'Ayat {{ayahNumber}}' },
    surah: { en: 'Surah {{surahNumber}}', id: 'Surah {{surahNumber}}' },
    ayahCount: { en: '{{ayahCount}} ayat', id: '{{ayahCount}} ayat' },
    meccan: { en: 'Meccan', id: 'Makkiyah' },
    medinan: { en: 'Medinan', id: 'Madaniyah' },
    textSize: { en: 'Text size', id: 'Ukuran teks' },
    goToAyah: { en: 'Go to ayah', id: 'Buka ayat' },
    ayahField: { en: 'Ayah number', id: 'Nomor ayat' },
    ayahError: {
      en: 'Enter a number from 1 to {{ayahCount}}',
      id: 'Masukkan angka 1 sampai {{ayahCount}}',
    },
    go: { en: 'Go', id: 'Buka' },
    end: { en: 'End of {{surahName}}', id: 'Akhir surah {{surahName}}' },
    nextSurah: { en: 'Continue to {{surahName}}', id: 'Lanjut ke {{surahName}}' },
    translationCredit: {
      en: 'Translation: Saheeh International, from QuranEnc.com',
      id: 'Terjemahan: Kompleks Raja Fahd, dari QuranEnc.com',
    },
  },
  sources: {
    title: { en: 'Sources and licences', id: 'Sumber dan lisensi' },
    arabic: {
      name: { en: 'Arabic text', id: 'Teks Arab' },
      text: {
        en: 'The Indonesian Standard Mushaf of the Ministry of Religious Affairs (LPMQ), from quran-pack 1.0.0.',
        id: 'Mushaf Standar Indonesia, Kementerian Agama (LPMQ), dari quran-pack 1.0.0.',
      },
    },
    translations: {
      name: { en: 'Translations', id: 'Terjemahan' },
      text: {
        en: 'Indonesian: King Fahd Complex edition, version 1.0.1. English: Saheeh International, a revision close to version 1.1.2. Both from QuranEnc.com, where the footnotes that the small numbers mark can be read.',
        id: 'Indonesia: edisi Kompleks Raja Fahd, versi 1.0.1. Inggris: Saheeh International, revisi yang mendekati versi 1.1.2. Keduanya dari QuranEnc.com; catatan kaki yang ditandai angka kecil dapat dibaca di sana.',
      },
    },
    font: {
      name: { en: 'Arabic typeface', id: 'Huruf Arab' },
      text: {
        en: 'Derived from Scheherazade New by SIL Global, under the SIL Open Font License 1.1.',
        id: 'Turunan Scheherazade New karya SIL Global, dengan SIL Open Font License 1.1.',
      },
    },
    times: {
      name: { en: 'Prayer times and Hijri date', id: 'Jadwal salat dan tanggal Hijriah' },
      text: {
        en: "Calculated on your phone with Adhan and hijri-converter (MIT). In Indonesia the calculation follows the Ministry of Religious Affairs' timetable.",
        id: 'Dihitung di ponsel Anda dengan Adhan dan hijri-converter (MIT). Di Indonesia, perhitungannya mengikuti jadwal Kementerian Agama.',
      },
    },
    cities: {
      name: { en: 'Cities and regencies', id: 'Kota dan kabupaten' },
      text: {
        en: 'idn-area-data and Countries States Cities Database (ODbL), with coordinates from GeoNames (CC BY 4.0).',
        id: 'idn-area-data dan Countries States Cities Database (ODbL), dengan koordinat dari GeoNames (CC BY 4.0).',
      },
    },
  },
};
