export const common = {
  languageName: { en: 'English', id: 'Indonesia' },
  back: { en: 'Back', id: 'Kembali' },
  close: { en: 'Close', id: 'Tutup' },
  continue: { en: 'Continue', id: 'Lanjutkan' },
  done: { en: 'Done', id: 'Selesai' },
  save: { en: 'Save', id: 'Simpan' },
  notNow: { en: 'Not now', id: 'Nanti saja' },
  choose: { en: 'Choose', id: 'Pilih' },
  clear: { en: 'Clear', id: 'Hapus' },
  share: { en: 'Share', id: 'Bagikan' },
  copied: { en: 'Copied', id: 'Tersalin' },
  seeAll: { en: 'See all', id: 'Lihat semua' },
  tryAgain: { en: 'Try again', id: 'Coba lagi' },
  openSettings: { en: 'Open settings', id: 'Buka pengaturan' },
  openCalendar: { en: 'Open calendar', id: 'Buka kalender' },
  datePlaceholder: { en: 'DD/MM/YYYY', id: 'HH/BB/TTTT' },
  loading: { en: 'Loading', id: 'Memuat' },
  loadFailed: { en: 'This could not be loaded', id: 'Belum bisa dimuat' },
  today: { en: 'Today', id: 'Hari ini' },
  yesterday: { en: 'Yesterday', id: 'Kemarin' },
  step: {
    en: 'Step {{stepNumber}} of {{stepCount}}',
    id: 'Langkah {{stepNumber}} dari {{stepCount}}',
  },
  cameraDenied: { en: 'Allow the camera', id: 'Izinkan kamera' },
  cameraFailed: {
    title: { en: 'The camera did not start', id: 'Kamera tidak bisa dibuka' },
    text: {
      en: 'Close any other app that uses the camera, then try again.',
      id: 'Tutup aplikasi lain yang memakai kamera, lalu coba lagi.',
    },
  },
  discard: {
    title: { en: 'Leave without sending?', id: 'Keluar tanpa mengirim?' },
    text: {
      en: 'What you entered has not been sent and will be lost.',
      id: 'Isian Anda belum terkirim dan akan hilang.',
    },
    action: { en: 'Leave', id: 'Ya, keluar' },
  },
  sheet: {
    name: { en: 'Dialog', id: 'Dialog' },
    dismiss: { en: 'Dismiss dialog', id: 'Tutup dialog' },
  },
  tabs: {
    Home: { en: 'Home', id: 'Beranda' },
    Invest: { en: 'Invest', id: 'Investasi' },
    Financing: { en: 'Financing', id: 'Pembiayaan' },
    Worship: { en: 'Worship', id: 'Ibadah' },
    Profile: { en: 'Profile', id: 'Profil' },
  },
  accountTypes: {
    savings: { en: 'Wadiah Savings', id: 'Tabungan Wadiah' },
    hajj_savings: { en: 'Hajj Savings', id: 'Tabungan Haji' },
    deposit: { en: 'Time Deposit', id: 'Deposito' },
  },
  contract: {
    read: { en: 'Read contract', id: 'Baca akad' },
    hide: { en: 'Hide', id: 'Tutup akad' },
  },
  offline: {
    banner: {
      en: 'You are offline. Payments are unavailable for now.',
      id: 'Sedang offline. Belum bisa bertransaksi.',
    },
    title: { en: 'Not available offline', id: 'Belum tersedia saat offline' },
    text: {
      en: 'This loads by itself once you are back online.',
      id: 'Halaman ini dimuat otomatis saat koneksi kembali.',
    },
  },
  crash: {
    title: { en: 'This page ran into a problem', id: 'Halaman ini mengalami kendala' },
    text: {
      en: 'Your money is safe. Try opening it again.',
      id: 'Dana Anda aman. Coba buka sekali lagi.',
    },
  },
  pin: {
    enter: { en: 'Enter your PIN', id: 'Masukkan PIN' },
    create: { en: 'Create your PIN', id: 'Buat PIN Anda' },
    createText: {
      en: 'Six digits that approve every payment. Avoid your birth date and simple patterns.',
      id: 'Enam angka untuk menyetujui setiap transaksi. Hindari tanggal lahir dan pola sederhana.',
    },
    confirm: { en: 'Repeat your PIN', id: 'Ulangi PIN Anda' },
    confirmText: {
      en: 'Enter the same six digits once more.',
      id: 'Masukkan enam angka yang sama sekali lagi.',
    },
    mismatch: { en: 'The PINs differ. Start again.', id: 'PIN tidak sama. Ulangi dari awal.' },
    progress: {
      en: '{{digitCount}} of 6 digits entered',
      id: '{{digitCount}} dari 6 angka terisi',
    },
    deleteDigit: { en: 'Delete digit', id: 'Hapus angka' },
  },
  validation: {
    required: { en: 'Fill this in.', id: 'Wajib diisi.' },
    amount: {
      en: 'Enter an amount in whole rupiah.',
      id: 'Masukkan nominal rupiah tanpa desimal.',
    },
    minimum: { en: 'The minimum is {{minimum}}.', id: 'Minimal {{minimum}}.' },
    maximum: { en: 'The maximum is {{maximum}}.', id: 'Maksimal {{maximum}}.' },
    grams: {
      en: 'Enter grams with up to 4 decimals, such as 0,5.',
      id: 'Masukkan gram hingga 4 desimal, misalnya 0,5.',
    },
    digits: { en: 'Enter {{digitCount}} digits.', id: 'Masukkan {{digitCount}} angka.' },
    phone: {
      en: 'Enter an Indonesian mobile number, such as 0812 3456 7890.',
      id: 'Masukkan nomor ponsel Indonesia, misalnya 0812 3456 7890.',
    },
    email: {
      en: 'Enter an address such as name@example.com.',
      id: 'Masukkan alamat seperti nama@contoh.com.',
    },
    date: {
      en: 'Enter day, month and year, such as 17/08/1990.',
      id: 'Masukkan tanggal, bulan, dan tahun, misalnya 17/08/1990.',
    },
  },
  errors: {
    NO_ANSWER: {
      en: 'We could not reach the bank. Check your connection and try again.',
      id: 'Bank belum bisa dihubungi. Periksa koneksi Anda, lalu coba lagi.',
    },
    INTERNAL_ERROR: {
      en: 'Something went wrong on our side. Try again in a moment.',
      id: 'Ada kendala di sistem kami. Coba beberapa saat lagi.',
    },
    INVALID_REQUEST: {
      en: 'Some of the details are not valid. Check them and try again.',
      id: 'Ada data yang belum sesuai. Periksa, lalu coba lagi.',
    },
    UNAUTHENTICATED: { en: 'Sign in to continue.', id: 'Masuk untuk melanjutkan.' },
    SESSION_ENDED: {
      en: 'Your session has ended. Sign in again.',
      id: 'Sesi Anda berakhir. Silakan masuk lagi.',
    },
    NOT_FOUND: { en: 'We could not find this.', id: 'Data tidak ditemukan.' },
    REQUEST_TOO_LARGE: {
      en: 'This is too large to send.',
      id: 'Ukurannya terlalu besar untuk dikirim.',
    },
    RATE_LIMITED: {
      en: 'Too many attempts. Try again in {{retryAt, minutesUntil}} min.',
      id: 'Terlalu banyak percobaan. Coba lagi dalam {{retryAt, minutesUntil}} menit.',
    },
    PARTNER_UNAVAILABLE: {
      en: 'This service is having trouble. No money has left your account.',
      id: 'Layanan ini sedang gangguan. Saldo Anda tidak terpotong.',
    },
    PIN_INCORRECT: {
      en: 'Wrong PIN. Attempts left: {{remainingAttemptCount}}.',
      id: 'PIN salah. Sisa {{remainingAttemptCount}} percobaan.',
    },
    PIN_LOCKED: {
      en: 'Three wrong PINs. Payments are locked for {{lockedUntil, minutesUntil}} min.',
      id: 'PIN salah tiga kali. Anda bisa bertransaksi lagi dalam {{lockedUntil, minutesUntil}} menit.',
    },
    PIN_TOO_SIMPLE: {
      en: 'Too easy to guess. Avoid repeats, runs and your birth date.',
      id: 'Terlalu mudah ditebak. Hindari angka berulang, berurutan, dan tanggal lahir.',
    },
  },
};
