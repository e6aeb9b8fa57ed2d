export const onboarding = {
  upload: {
    progress: { en: 'Uploading {{percentage}}%', id: 'Mengunggah {{percentage}}%' },
  },
  photo: {
    take: { en: 'Take photo', id: 'Ambil foto' },
    retake: { en: 'Retake', id: 'Foto ulang' },
    use: { en: 'Use photo', id: 'Pakai foto' },
    preview: { en: 'Your photo', id: 'Foto Anda' },
    check: {
      en: 'Check that the photo is sharp, bright and complete.',
      id: 'Pastikan foto tajam, terang, dan tidak terpotong.',
    },
    cameraReason: {
      en: 'We need the camera for photos that confirm it is you. Allow it in Settings, then come back.',
      id: 'Kamera diperlukan untuk foto verifikasi Anda. Izinkan di Pengaturan, lalu kembali ke sini.',
    },
  },
  errors: {
    DOCUMENT_TOO_LARGE: {
      en: 'This file is over 10 MB. Choose a smaller one.',
      id: 'Ukuran berkas lebih dari 10 MB. Pilih yang lebih kecil.',
    },
    DOCUMENT_FORMAT_UNSUPPORTED: {
      en: 'This kind of file is not accepted. Use one of: {{formats}}.',
      id: 'Jenis berkas ini tidak didukung. Gunakan salah satu: {{formats}}.',
    },
    DOCUMENT_UNREADABLE: {
      en: 'This file is damaged and cannot be opened. Try another.',
      id: 'Berkas ini rusak dan tidak bisa dibuka. Coba berkas lain.',
    },
    DOCUMENT_ENCRYPTED: {
      en: 'This PDF needs a password. Send a copy without one, or a photo.',
      id: 'PDF ini dikunci kata sandi. Kirim salinan tanpa kata sandi, atau fotonya.',
    },
    IMAGE_TOO_LARGE: {
      en: 'This picture has too many pixels. Use one of up to 50 megapixels.',
      id: 'Resolusi gambar terlalu besar. Gunakan maksimal 50 megapiksel.',
    },
    IMAGE_TOO_SMALL: {
      en: 'This picture is too small to read. Use a larger one.',
      id: 'Gambar terlalu kecil untuk dibaca. Gunakan yang lebih besar.',
    },
    ONBOARDING_STEP_CLOSED: {
      en: 'This step has already been sent.',
      id: 'Langkah ini sudah terkirim.',
    },
    APPLICANT_TOO_YOUNG: {
      en: 'You must be {{minimumAge}} or older to open an account.',
      id: 'Usia minimal untuk membuka rekening adalah {{minimumAge}} tahun.',
    },
    IDENTITY_DECISION_REFUSED: {
      en: 'This request has already been decided.',
      id: 'Pengajuan ini sudah diputuskan.',
    },
  },
  title: { en: 'Open account', id: 'Buka rekening' },
  contacts: {
    heading: { en: "Let's start with your contacts", id: 'Mulai dari kontak Anda' },
    text: {
      en: 'We send a code to each. Have your ID card (KTP) at hand for the next step.',
      id: 'Kami akan mengirim kode ke keduanya. Siapkan KTP Anda untuk langkah berikutnya.',
    },
    resume: {
      en: 'Started before? Enter the same number to pick up where you left off.',
      id: 'Pernah mendaftar? Masukkan nomor yang sama untuk melanjutkan.',
    },
  },
  idCard: {
    heading: { en: 'Photograph your ID card', id: 'Foto KTP Anda' },
    text: {
      en: 'Lay your original KTP flat and fit it inside the frame.',
      id: 'Letakkan KTP asli di bidang datar dan posisikan di dalam bingkai.',
    },
    light: { en: 'Use even light, without glare', id: 'Gunakan cahaya merata, tanpa pantulan' },
    corners: { en: 'Keep all four corners in view', id: 'Keempat sudut kartu harus terlihat' },
    privacy: {
      en: "Only the bank's staff see this photo",
      id: 'Hanya petugas bank yang melihat foto ini',
    },
  },
  selfie: {
    text: {
      en: 'Selfie {{poseNumber}} of {{poseCount}}. Keep your face inside the oval.',
      id: 'Swafoto {{poseNumber}} dari {{poseCount}}. Posisikan wajah di dalam oval.',
    },
  },
  poses: {
    look_ahead: { en: 'Look straight at the camera', id: 'Lihat lurus ke kamera' },
    smile: { en: 'Give a big smile', id: 'Tersenyumlah lebar' },
    open_mouth: { en: 'Open your mouth', id: 'Buka mulut Anda' },
    turn_head: { en: 'Turn your head to one side', id: 'Tolehkan kepala ke samping' },
    look_up: { en: 'Lift your chin and look up', id: 'Angkat dagu, lihat ke atas' },
    touch_chin: { en: 'Touch your chin', id: 'Sentuh dagu Anda' },
    two_fingers: { en: 'Hold up two fingers', id: 'Tunjukkan dua jari' },
  },
  data: {
    heading: { en: 'About you', id: 'Data diri Anda' },
    text: {
      en: 'Enter your details as they are on your ID card.',
      id: 'Isi sesuai dengan yang tertera di KTP.',
    },
    fullName: { en: 'Full name', id: 'Nama lengkap' },
    fullNameError: { en: 'Enter your name as on your ID card.', id: 'Masukkan nama sesuai KTP.' },
    address: { en: 'Address', id: 'Alamat' },
    addressError: {
      en: 'Enter the street, district and city.',
      id: 'Masukkan jalan, kecamatan, dan kota.',
    },
    occupation: { en: 'Occupation', id: 'Pekerjaan' },
    incomeBand: { en: 'Monthly income', id: 'Penghasilan per bulan' },
    accountPurpose: { en: 'Purpose of the account', id: 'Tujuan membuka rekening' },
    invalidFields: {
      en: 'Marked fields to check: {{invalidFieldCount}}',
      id: 'Periksa {{invalidFieldCount}} isian yang ditandai',
    },
    chooseError: { en: 'Choose one.', id: 'Pilih salah satu.' },
    contractSummary: {
      en: 'Your money is held in trust, with no monthly fee and no minimum balance.',
      id: 'Dana Anda dititipkan, tanpa biaya bulanan dan tanpa saldo minimum.',
    },
    consent: { en: 'I agree to the wadiah contract', id: 'Saya menyetujui akad wadiah' },
    consentError: {
      en: 'Agree to the contract to continue.',
      id: 'Setujui akad untuk melanjutkan.',
    },
  },
  occupations: {
    employee: { en: 'Private employee', id: 'Karyawan swasta' },
    civil_servant: { en: 'Civil servant, army or police', id: 'ASN, TNI, atau Polri' },
    entrepreneur: { en: 'Business owner', id: 'Wiraswasta' },
    professional: { en: 'Professional', id: 'Profesional' },
    farmer: { en: 'Farmer or fisher', id: 'Petani atau nelayan' },
    homemaker: { en: 'Homemaker', id: 'Mengurus rumah tangga' },
    student: { en: 'Student', id: 'Pelajar atau mahasiswa' },
    retired: { en: 'Retired', id: 'Pensiunan' },
    other: { en: 'Other', id: 'Lainnya' },
  },
  incomeBands: {
    under_3_million: { en: 'Under Rp3 million', id: 'Di bawah Rp3 juta' },
    from_3_to_10_million: { en: 'Rp3 to 10 million', id: 'Rp3 sampai 10 juta' },
    from_10_to_25_million: { en: 'Rp10 to 25 million', id: 'Rp10 sampai 25 juta' },
    over_25_million: { en: 'Over Rp25 million', id: 'Di atas Rp25 juta' },
  },
  purposes: {
    saving: { en: 'Saving', id: 'Menabung' },
    daily_payments: { en: 'Everyday payments', id: 'Transaksi sehari-hari' },
    salary: { en: 'Receiving a salary', id: 'Menerima gaji' },
    business: { en: 'Business', id: 'Usaha' },
    investment: { en: 'Investing', id: 'Investasi' },
    pilgrimage: { en: 'Hajj or umrah', id: 'Haji atau umrah' },
  },
  steps: {
    id_card: { en: 'ID card photo', id: 'Foto KTP' },
    selfie: { en: 'Selfies', id: 'Swafoto' },
    personal_data: { en: 'Personal data', id: 'Data diri' },
    pin: { en: 'PIN', id: 'PIN' },
  },
  leave: {
    action: { en: 'Leave', id: 'Keluar' },
    title: { en: 'Leave the application?', id: 'Keluar dari pengajuan?' },
    text: {
      en: 'The steps you finished are saved. Come back with the same number and e-mail, on any phone.',
      id: 'Langkah yang sudah selesai tersimpan. Lanjutkan dengan nomor dan e-mail yang sama, dari ponsel mana pun.',
    },
  },
  review: {
    title: { en: 'Under review', id: 'Sedang ditinjau' },
    text: {
      en: 'You can close the app. We will tell you by SMS and e-mail, and this page updates by itself.',
      id: 'Aplikasi boleh ditutup. Hasilnya kami kabarkan lewat SMS dan e-mail, dan halaman ini diperbarui otomatis.',
    },
    sent: { en: 'Application sent', id: 'Pengajuan terkirim' },
    checking: { en: 'Identity check', id: 'Pemeriksaan identitas' },
    checkingText: {
      en: 'Our staff are looking at your details',
      id: 'Petugas kami sedang memeriksa data Anda',
    },
    ready: { en: 'Account ready', id: 'Rekening siap dipakai' },
  },
  rejection: {
    title: { en: 'One more look, please', id: 'Ada yang perlu diperbaiki' },
    text: {
      en: 'We could not approve your application yet. Everything else is saved.',
      id: 'Pengajuan Anda belum bisa disetujui. Data lainnya tetap tersimpan.',
    },
    reason: { en: 'Reason', id: 'Alasan' },
    items: { en: 'What to redo', id: 'Yang perlu diulang' },
    action: { en: 'Fix and resend', id: 'Perbaiki dan kirim ulang' },
  },
};
