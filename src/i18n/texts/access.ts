export const access = {
  forgotPin: { en: 'Forgot PIN', id: 'Lupa PIN' },
  lostContact: { en: 'Lost your number or e-mail?', id: 'Nomor atau e-mail hilang?' },
  capNotice: {
    en: 'For your safety, payments are capped at {{amount, rupiah}} in total for {{hourCount}} hours after the change. Until then you cannot take new financing, sell investments or change a card, other than to freeze it.',
    id: 'Demi keamanan, total transaksi dibatasi {{amount, rupiah}} selama {{hourCount}} jam setelah perubahan. Selama itu, pembiayaan baru, penjualan investasi, dan perubahan kartu selain pembekuan belum bisa dilakukan.',
  },
  lock: {
    greeting: { en: "Assalamu'alaikum", id: "Assalamu'alaikum" },
    text: { en: 'Enter your PIN to open Wafira.', id: 'Masukkan PIN untuk membuka Wafira.' },
    prompt: { en: 'Unlock Wafira', id: 'Buka Wafira' },
    useDevice: { en: 'Use phone lock', id: 'Pakai kunci ponsel' },
    offlineWithDevice: {
      en: 'Your PIN cannot be checked offline. Use your fingerprint, face or screen lock.',
      id: 'PIN tidak bisa diperiksa saat offline. Gunakan sidik jari, wajah, atau kunci layar Anda.',
    },
    offline: {
      en: "Your PIN cannot be checked offline. Prayer times and the Qur'an still work.",
      id: "PIN tidak bisa diperiksa saat offline. Jadwal salat dan Al-Qur'an tetap bisa dibuka.",
    },
  },
  reset: {
    heading: { en: 'Set a new PIN', id: 'Atur ulang PIN' },
    text: {
      en: 'We send a code to your phone and another to your e-mail, then ask for your ID number.',
      id: 'Kami akan mengirim kode ke ponsel dan e-mail Anda. Siapkan juga NIK Anda.',
    },
    identityHeading: { en: 'Confirm it is you', id: 'Verifikasi identitas' },
    identityText: {
      en: 'Enter these as they are on your ID card.',
      id: 'Isi sesuai dengan yang tertera di KTP.',
    },
    done: { en: 'Your new PIN is ready', id: 'PIN baru Anda sudah aktif' },
  },
  newPin: { en: 'Create a new PIN', id: 'Buat PIN baru' },
  recovery: {
    title: { en: 'Recover access', id: 'Pulihkan akses' },
    heading: { en: 'Where can we reach you now?', id: 'Kontak Anda saat ini' },
    text: {
      en: 'Enter a number and an e-mail that you can open. If you still have one of the old ones, enter it again.',
      id: 'Masukkan nomor dan e-mail yang bisa Anda akses. Kontak lama yang masih aktif boleh dipakai lagi.',
    },
    needs: {
      en: 'You will need your ID card (KTP). No branch visit is needed.',
      id: 'Siapkan KTP Anda. Tidak perlu datang ke cabang.',
    },
    registeredPhone: { en: 'Registered mobile number', id: 'Nomor ponsel terdaftar' },
    registeredPhoneHint: {
      en: 'The one on your account, even if it is lost',
      id: 'Yang tercatat di rekening, meski sudah hilang',
    },
    cardTitle: { en: 'Opened at a branch?', id: 'Rekening dibuka di cabang?' },
    cardText: {
      en: 'Then we also need these. Leave them empty if you opened your account in the app.',
      id: 'Jika ya, isi juga data berikut. Kosongkan jika rekening dibuka lewat aplikasi.',
    },
    pinText: {
      en: 'Without your PIN the request needs a second check by our staff.',
      id: 'Tanpa PIN, permintaan perlu diperiksa oleh dua petugas kami.',
    },
    withoutPin: { en: 'Send without PIN', id: 'Kirim tanpa PIN' },
    restart: {
      title: { en: 'Start again?', id: 'Mulai dari awal?' },
      text: {
        en: 'Your request has not been sent. You will need new codes and new photos.',
        id: 'Permintaan Anda belum terkirim. Verifikasi kode dan foto perlu diulang.',
      },
      action: { en: 'Start again', id: 'Mulai dari awal' },
    },
    sentTitle: { en: 'Request sent', id: 'Permintaan terkirim' },
    sentText: {
      en: 'Our staff will compare your photos with your account, and send the result to the number and e-mail you just verified. Once it is approved, you sign in with them.',
      id: 'Petugas kami akan mencocokkan foto dengan data rekening, lalu mengirim hasilnya ke nomor dan e-mail yang baru Anda verifikasi. Jika disetujui, Anda bisa masuk dengan kontak tersebut.',
    },
  },
  changePin: {
    title: { en: 'Change PIN', id: 'Ubah PIN' },
    current: { en: 'Enter your current PIN', id: 'Masukkan PIN saat ini' },
    currentText: { en: 'Next you choose the new one.', id: 'Setelah ini, buat PIN yang baru.' },
    done: { en: 'Your PIN was changed', id: 'PIN Anda telah diubah' },
  },
  contact: {
    phone: {
      title: { en: 'Change mobile number', id: 'Ubah nomor ponsel' },
      heading: { en: 'Your new number', id: 'Nomor baru Anda' },
      done: { en: 'Your number was changed', id: 'Nomor Anda telah diubah' },
    },
    email: {
      title: { en: 'Change e-mail', id: 'Ubah e-mail' },
      heading: { en: 'Your new e-mail', id: 'E-mail baru Anda' },
      done: { en: 'Your e-mail was changed', id: 'E-mail Anda telah diubah' },
    },
    text: {
      en: 'You enter your PIN, then we send a code to the new contact.',
      id: 'Setelah Anda memasukkan PIN, kami akan mengirim kode ke kontak baru ini.',
    },
    pinText: { en: 'To change to {{contact}}', id: 'Untuk mengganti ke {{contact}}' },
  },
  errors: {
    PHONE_IN_USE: {
      en: 'This number belongs to another account. Use a different one.',
      id: 'Nomor ini dipakai akun lain. Gunakan nomor yang berbeda.',
    },
    CONTACT_UNCHANGED: {
      en: 'This is what we already have on your account.',
      id: 'Kontak ini sama dengan yang sudah terdaftar.',
    },
  },
};
