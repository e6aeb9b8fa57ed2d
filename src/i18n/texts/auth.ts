export const auth = {
  activate: { en: 'Activate existing account', id: 'Aktivasi rekening yang ada' },
  fields: {
    phone: { en: 'Mobile number', id: 'Nomor ponsel' },
    email: { en: 'E-mail address', id: 'Alamat e-mail' },
    emailPlaceholder: { en: 'name@example.com', id: 'nama@contoh.com' },
    nationalId: { en: 'ID number (NIK)', id: 'Nomor KTP (NIK)' },
    birthDate: { en: 'Date of birth', id: 'Tanggal lahir' },
    accountNumber: { en: 'Account number', id: 'Nomor rekening' },
    cardLastDigits: { en: 'Last 6 digits of your card', id: '6 angka terakhir kartu' },
    cardHint: { en: 'On the front of your debit card', id: 'Tertera di bagian depan kartu debit' },
    digits: { en: '{{digitCount}} digits', id: '{{digitCount}} angka' },
  },
  sendCode: { en: 'Send code', id: 'Kirim kode' },
  alreadyActivated: {
    en: 'This account is already activated. Sign in with its PIN.',
    id: 'Rekening ini sudah diaktifkan. Masuk dengan PIN Anda.',
  },
  welcome: {
    tagline: {
      en: 'Save, pay and invest the sharia way.',
      id: 'Menabung, membayar, dan berinvestasi sesuai syariah.',
    },
    noBranch: { en: 'No branch visit', id: 'Tanpa ke cabang' },
    noBranchText: { en: 'All you need is your ID card', id: 'Cukup siapkan KTP' },
    clearContract: { en: 'Clear contracts', id: 'Akad yang jelas' },
    clearContractText: {
      en: 'Every cost is shown before your PIN',
      id: 'Semua biaya tampil sebelum PIN',
    },
  },
  sessionEnded: {
    other_device: {
      en: 'You were signed out because your account was opened on another phone.',
      id: 'Sesi berakhir karena akun Anda dibuka di ponsel lain.',
    },
    credentials_changed: {
      en: 'You were signed out because your PIN or contact details changed.',
      id: 'Sesi berakhir karena PIN atau kontak Anda berubah.',
    },
    expired: {
      en: 'Your session has ended. Sign in again.',
      id: 'Sesi Anda berakhir. Silakan masuk lagi.',
    },
  },
  activation: {
    title: { en: 'Activate account', id: 'Aktivasi rekening' },
    heading: { en: 'Your account details', id: 'Data rekening Anda' },
    text: {
      en: 'We match these with your account, then send a code to your registered phone.',
      id: 'Jika data ini cocok, kami akan mengirim kode ke nomor ponsel yang terdaftar.',
    },
  },
  signIn: {
    title: { en: 'Sign in', id: 'Masuk' },
    heading: { en: 'Welcome back', id: 'Selamat datang kembali' },
    text: {
      en: 'Enter the mobile number of your account, and we will send a code.',
      id: 'Masukkan nomor ponsel yang terdaftar. Kami akan mengirim kode verifikasi.',
    },
    pinText: { en: 'The last step to sign in.', id: 'Langkah terakhir untuk masuk.' },
    notActivatedTitle: {
      en: 'This number is not in the app yet',
      id: 'Nomor ini belum aktif di aplikasi',
    },
    notActivatedText: {
      en: 'If you have an account with us, activate it with your account number and card. If not, open one here.',
      id: 'Jika sudah punya rekening, aktifkan dengan nomor rekening dan kartu Anda. Jika belum, buka rekening di sini.',
    },
  },
  otp: {
    phoneTitle: { en: 'Check your SMS', id: 'Periksa SMS Anda' },
    emailTitle: { en: 'Check your e-mail', id: 'Periksa e-mail Anda' },
    text: {
      en: 'We sent a 6-digit code to {{recipient}}. It is valid for 5 minutes.',
      id: 'Kami mengirim kode 6 angka ke {{recipient}}. Kode berlaku 5 menit.',
    },
    code: { en: 'Verification code', id: 'Kode verifikasi' },
    verify: { en: 'Verify', id: 'Verifikasi' },
    resend: { en: 'Send a new code', id: 'Kirim kode baru' },
    resendIn: { en: 'Send a new code in {{countdown}}', id: 'Kirim kode baru dalam {{countdown}}' },
    resent: { en: 'A new code is on its way', id: 'Kode baru sedang dikirim' },
  },
  email: {
    title: { en: 'Add your e-mail', id: 'Tambahkan e-mail' },
    text: {
      en: 'It protects your account when you sign in on a new phone.',
      id: 'E-mail melindungi akun Anda saat masuk dari ponsel baru.',
    },
    change: { en: 'Use another address', id: 'Pakai alamat lain' },
  },
  errors: {
    DETAILS_MISMATCH: { en: 'Details do not match', id: 'Data tidak cocok' },
    OTP_INCORRECT: {
      en: 'Wrong code. Attempts left: {{remainingAttemptCount}}.',
      id: 'Kode salah. Sisa {{remainingAttemptCount}} percobaan.',
    },
    OTP_EXPIRED: {
      en: 'This code is no longer valid. Ask for a new one.',
      id: 'Kode ini sudah tidak berlaku. Minta kode baru.',
    },
    VERIFICATION_EXPIRED: {
      en: 'This took too long. Go back and start again.',
      id: 'Waktunya habis. Kembali dan mulai dari awal.',
    },
    VERIFICATION_STEP_INVALID: {
      en: 'This step is no longer available. Go back and start again.',
      id: 'Langkah ini sudah tidak berlaku. Kembali dan mulai dari awal.',
    },
  },
};
