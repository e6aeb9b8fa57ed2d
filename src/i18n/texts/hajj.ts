export const hajj = {
  shortcut: { en: 'Hajj', id: 'Haji' },
  title: { en: 'Hajj and umrah', id: 'Haji dan umrah' },
  savings: { en: 'Hajj savings', id: 'Tabungan haji' },
  progress: {
    en: '{{balance, rupiah}} of {{target, rupiah}}',
    id: '{{balance, rupiah}} dari {{target, rupiah}}',
  },
  progressLabel: { en: 'Progress to the registration deposit', id: 'Progres setoran awal' },
  remaining: {
    en: '{{percentage}}% of the {{target, rupiah}} registration deposit',
    id: '{{percentage}}% dari setoran awal {{target, rupiah}}',
  },
  projected: { en: 'On track for {{month}}', id: 'Tercapai sekitar {{month}}' },
  reached: { en: 'You have reached the registration deposit', id: 'Setoran awal sudah terpenuhi' },
  howToRegister: { en: 'How to register', id: 'Cara mendaftar' },
  nextDeposit: {
    en: 'Next deposit {{amount, rupiah}} on {{date, date}}',
    id: 'Setoran berikutnya {{amount, rupiah}} pada {{date, date}}',
  },
  frozen: {
    en: 'This account is frozen. Contact us to use it again.',
    id: 'Rekening ini dibekukan. Hubungi kami untuk menggunakannya kembali.',
  },
  intro: {
    title: { en: 'Start saving for hajj', id: 'Mulai menabung untuk haji' },
    text: {
      en: 'Reach the {{target, rupiah}} deposit that secures your place on the waiting list.',
      id: 'Kumpulkan setoran awal {{target, rupiah}} untuk mendapatkan nomor porsi.',
    },
    start: { en: 'Start from {{amount, rupiah}}', id: 'Mulai dari {{amount, rupiah}}' },
    startText: { en: 'No opening or monthly fee', id: 'Tanpa biaya pembukaan dan bulanan' },
    schedule: { en: 'Save automatically', id: 'Menabung otomatis' },
    scheduleText: { en: 'Choose an amount and a day', id: 'Pilih nominal dan tanggalnya' },
    separate: { en: 'Kept apart for hajj', id: 'Khusus untuk haji' },
    separateText: {
      en: 'Close it any time for a full refund',
      id: 'Bisa ditutup, dana kembali utuh',
    },
  },
  open: { en: 'Open hajj savings', id: 'Buka tabungan haji' },
  deposit: {
    action: { en: 'Deposit', id: 'Setor' },
    title: { en: 'Deposit to hajj savings', id: 'Setor tabungan haji' },
    firstAmount: { en: 'First deposit', id: 'Setoran pertama' },
    minimum: {
      en: 'At least {{minimum, rupiah}}. No fee.',
      id: 'Minimal {{minimum, rupiah}}. Tanpa biaya.',
    },
    restriction: {
      en: 'Hajj savings cannot pay for anything else. Closing the account returns all of it.',
      id: 'Dana tabungan haji tidak bisa dipakai untuk transaksi lain. Jika rekening ditutup, seluruhnya kembali.',
    },
    label: { en: 'Hajj deposit', id: 'Setoran haji' },
    scheduledLabel: { en: 'Scheduled hajj deposit', id: 'Setoran haji terjadwal' },
    confirm: { en: 'Deposit {{total, rupiah}}', id: 'Setor {{total, rupiah}}' },
  },
  accountNumber: { en: 'Hajj account', id: 'Rekening haji' },
  viewSavings: { en: 'View hajj savings', id: 'Lihat tabungan haji' },
  contract: {
    name: { en: 'Wadiah contract', id: 'Akad wadiah' },
    custody: {
      en: 'You entrust this money to the bank, which guarantees all of it and may use it in line with sharia. The bank promises no return and charges no fee.',
      id: 'Anda menitipkan dana ini kepada bank, yang menjamin seluruhnya dan boleh mengelolanya sesuai syariah. Bank tidak menjanjikan imbalan dan tidak memungut biaya.',
    },
    purpose: {
      en: 'The money is set aside for hajj. It cannot be spent or transferred until you close the account, when all of it returns to your savings.',
      id: 'Dana ini dikhususkan untuk haji. Dana tidak dapat dibelanjakan atau ditransfer hingga rekening ditutup, lalu seluruhnya kembali ke tabungan Anda.',
    },
  },
  closing: {
    action: { en: 'Close hajj savings', id: 'Tutup tabungan haji' },
    label: { en: 'Hajj savings closed', id: 'Penutupan tabungan haji' },
    warning: {
      en: 'The account closes and its schedule stops. The whole balance returns to your savings.',
      id: 'Rekening ditutup dan jadwal setoran berhenti. Seluruh saldo kembali ke tabungan Anda.',
    },
    confirm: {
      en: 'Close and receive {{total, rupiah}}',
      id: 'Tutup dan terima {{total, rupiah}}',
    },
  },
  plan: {
    title: { en: 'Scheduled savings', id: 'Setoran terjadwal' },
    invitation: {
      en: 'Save every month without having to remember',
      id: 'Menabung otomatis tiap bulan',
    },
    setUp: { en: 'Set up a schedule', id: 'Atur jadwal setoran' },
    active: { en: 'Active', id: 'Aktif' },
    paused: { en: 'Paused', id: 'Dijeda' },
    pausedText: { en: 'Scheduled savings are paused', id: 'Setoran terjadwal sedang dijeda' },
    amount: { en: 'Monthly amount', id: 'Nominal per bulan' },
    day: { en: 'Day of the month', id: 'Tanggal setoran' },
    everyMonth: { en: 'Day {{day}} of each month', id: 'Setiap tanggal {{day}}' },
    source: { en: 'From account', id: 'Dari rekening' },
    nextRun: { en: 'Next deposit', id: 'Setoran berikutnya' },
    targetDate: { en: 'Target reached', id: 'Target tercapai' },
    retryRule: {
      en: 'No fee. If your balance is too low, we try again on the next 3 days, then skip that month and tell you.',
      id: 'Tanpa biaya. Jika saldo kurang, kami coba lagi selama 3 hari. Jika masih kurang, setoran bulan itu dilewati dan Anda kami beri tahu.',
    },
    retrying: {
      en: 'The deposit of {{dueDate, date}} did not go through. We try again on {{nextRun, date}}.',
      id: 'Setoran {{dueDate, date}} belum berhasil. Kami coba lagi pada {{nextRun, date}}.',
    },
    save: { en: 'Save schedule', id: 'Simpan jadwal' },
    saved: { en: 'Schedule saved', id: 'Jadwal tersimpan' },
    authorization: {
      en: '{{amount, rupiah}} on day {{day}} of each month',
      id: '{{amount, rupiah}} setiap tanggal {{day}}',
    },
    change: { en: 'Change', id: 'Ubah' },
    pause: { en: 'Pause', id: 'Jeda' },
    resume: { en: 'Resume', id: 'Lanjutkan' },
    stop: { en: 'Stop schedule', id: 'Hentikan jadwal' },
    stopShort: { en: 'Stop', id: 'Hentikan' },
    stopTitle: { en: 'Stop scheduled savings?', id: 'Hentikan setoran terjadwal?' },
    stopText: {
      en: 'No more deposits are taken. What you have saved stays in your hajj savings.',
      id: 'Tidak ada lagi setoran otomatis. Dana yang terkumpul tetap di tabungan haji Anda.',
    },
  },
  runs: {
    title: { en: 'Schedule history', id: 'Riwayat setoran terjadwal' },
    emptyTitle: { en: 'No scheduled deposits yet', id: 'Belum ada setoran terjadwal' },
    emptyText: {
      en: "Each month's deposit appears here after its day.",
      id: 'Setoran tiap bulan akan tampil di sini setelah tanggalnya tiba.',
    },
    statuses: {
      success: { en: 'Deposited', id: 'Berhasil' },
      retrying: { en: 'Retrying', id: 'Dicoba lagi' },
      skipped: { en: 'Skipped', id: 'Dilewati' },
      cancelled: { en: 'Cancelled', id: 'Dibatalkan' },
    },
    failures: {
      insufficient_funds: { en: 'Balance too low', id: 'Saldo kurang' },
      account_unavailable: { en: 'Account not active', id: 'Rekening tidak aktif' },
    },
  },
  prepare: { en: 'Prepare your journey', id: 'Siapkan perjalanan' },
  packages: {
    title: { en: 'Hajj and umrah packages', id: 'Paket haji dan umrah' },
    subtitle: { en: 'Prices and departures', id: 'Harga dan jadwal berangkat' },
    kinds: {
      hajj: { en: 'Hajj', id: 'Haji' },
      umrah: { en: 'Umrah', id: 'Umrah' },
    },
    perPerson: { en: 'Per person', id: 'Per orang' },
    duration: { en: 'Duration', id: 'Lama perjalanan' },
    dayCount: { en: '{{dayCount}} days', id: '{{dayCount}} hari' },
    departure: { en: 'Departure', id: 'Keberangkatan' },
    waitingList: { en: 'By waiting list', id: 'Sesuai antrean' },
    city: { en: 'From', id: 'Dari' },
    organizer: { en: 'Organiser', id: 'Penyelenggara' },
    phone: { en: 'Phone', id: 'Telepon' },
    included: { en: 'Included', id: 'Sudah termasuk' },
    call: { en: 'Call the organiser', id: 'Telepon penyelenggara' },
    disclaimer: {
      en: 'You book with the organiser. Check its licence with the ministry before you pay.',
      id: 'Pemesanan dilakukan langsung ke penyelenggara. Periksa izinnya di kementerian sebelum membayar.',
    },
    emptyTitle: { en: 'No packages now', id: 'Belum ada paket' },
    emptyText: {
      en: 'New departures appear here when they open.',
      id: 'Keberangkatan baru akan tampil di sini saat dibuka.',
    },
  },
  guide: {
    title: { en: 'Pilgrimage guide', id: 'Panduan haji dan umrah' },
    subtitle: {
      en: 'Registering, and the rites step by step',
      id: 'Cara daftar dan manasik',
    },
    note: {
      en: "A summary only. Follow your group's guide and the ministry's current rules.",
      id: 'Ini hanya ringkasan. Ikuti pembimbing Anda dan ketentuan terbaru kementerian.',
    },
    topics: {
      registration: { en: 'Register', id: 'Daftar' },
      hajj: { en: 'Hajj', id: 'Haji' },
      umrah: { en: 'Umrah', id: 'Umrah' },
    },
    steps: {
      save: {
        title: { en: 'Save the registration deposit', id: 'Kumpulkan setoran awal' },
        text: {
          en: 'Fill your hajj savings up to the target, at once or month by month.',
          id: 'Isi tabungan haji hingga target, sekaligus atau bertahap tiap bulan.',
        },
      },
      validate: {
        title: { en: 'Get a validation number', id: 'Dapatkan nomor validasi' },
        text: {
          en: 'Pay the deposit at a bank appointed to receive it, with your ID card. You get a receipt with a validation number.',
          id: 'Bayarkan setoran awal di bank penerima setoran dengan membawa KTP. Anda menerima bukti berisi nomor validasi.',
        },
      },
      register: {
        title: { en: 'Register within 5 working days', id: 'Daftar dalam 5 hari kerja' },
        text: {
          en: "Take the receipt, your ID card, family card and birth certificate to the ministry's office in your regency or city.",
          id: 'Bawa bukti setoran, KTP, kartu keluarga, dan akta lahir ke kantor kementerian di kabupaten atau kota Anda.',
        },
      },
      queue: {
        title: { en: 'Receive your queue number', id: 'Terima nomor porsi' },
        text: {
          en: 'The number (nomor porsi) sets your place on the waiting list and your estimated year.',
          id: 'Nomor porsi menentukan urutan antrean dan perkiraan tahun keberangkatan Anda.',
        },
      },
      settle: {
        title: { en: 'Pay the rest and depart', id: 'Lunasi dan berangkat' },
        text: {
          en: 'In your year, pass the health check, pay the remaining cost and attend the training (manasik).',
          id: 'Pada tahun keberangkatan, jalani pemeriksaan kesehatan, lunasi sisa biaya, dan ikuti manasik.',
        },
      },
      hajjIhram: {
        title: { en: 'Ihram, 8 Dhul Hijjah', id: 'Ihram, 8 Zulhijah' },
        text: {
          en: 'Bathe, put on ihram, make the intention for hajj and recite the talbiyah.',
          id: 'Mandi, kenakan pakaian ihram, berniat haji, lalu perbanyak talbiyah.',
        },
      },
      arafah: {
        title: { en: 'Standing at Arafah, 9 Dhul Hijjah', id: 'Wukuf di Arafah, 9 Zulhijah' },
        text: {
          en: 'Stay at Arafah from midday until sunset in prayer and remembrance.',
          id: 'Berdiam di Arafah sejak tergelincir matahari hingga terbenam, dengan doa dan zikir.',
        },
      },
      muzdalifah: {
        title: { en: 'The night at Muzdalifah', id: 'Mabit di Muzdalifah' },
        text: {
          en: 'Stay until past midnight and gather pebbles.',
          id: 'Bermalam hingga lewat tengah malam dan kumpulkan kerikil.',
        },
      },
      aqabah: {
        title: { en: 'Jamrat al-Aqabah, 10 Dhul Hijjah', id: 'Jumrah Aqabah, 10 Zulhijah' },
        text: {
          en: 'Throw seven pebbles, then shave or trim your hair for the first release from ihram.',
          id: 'Lontarkan tujuh kerikil, lalu cukur atau potong rambut untuk tahalul awal.',
        },
      },
      mina: {
        title: { en: 'Days at Mina, 11–13 Dhul Hijjah', id: 'Mabit di Mina, 11–13 Zulhijah' },
        text: {
          en: 'Stay two or three nights, and stone the three jamarat each day.',
          id: 'Bermalam dua atau tiga malam, dan lontar ketiga jumrah setiap hari.',
        },
      },
      ifadah: {
        title: { en: "Tawaf al-Ifadah and sa'i", id: 'Tawaf ifadah dan sai' },
        text: {
          en: "From 10 Dhul Hijjah, circle the Ka'bah seven times, then walk seven times between Safa and Marwah.",
          id: "Mulai 10 Zulhijah, kelilingi Ka'bah tujuh kali, lalu berjalan tujuh kali antara Safa dan Marwah.",
        },
      },
      farewell: {
        title: { en: 'Farewell tawaf', id: 'Tawaf wada' },
        text: {
          en: "Circle the Ka'bah seven times just before you leave Makkah.",
          id: "Kelilingi Ka'bah tujuh kali menjelang meninggalkan Makkah.",
        },
      },
      umrahIhram: {
        title: { en: 'Ihram at the miqat', id: 'Ihram dari mikat' },
        text: {
          en: 'Put on ihram and make the intention for umrah before you pass the miqat.',
          id: 'Kenakan pakaian ihram dan berniat umrah sebelum melewati mikat.',
        },
      },
      tawaf: {
        title: { en: 'Tawaf', id: 'Tawaf' },
        text: {
          en: "In a state of purity, circle the Ka'bah seven times from the Black Stone, with the Ka'bah on your left.",
          id: "Dalam keadaan suci, kelilingi Ka'bah tujuh kali mulai dari Hajar Aswad, dengan Ka'bah di sisi kiri.",
        },
      },
      sai: {
        title: { en: "Sa'i", id: 'Sai' },
        text: {
          en: 'Walk seven times between the two hills, starting at Safa and ending at Marwah.',
          id: 'Berjalan tujuh kali antara dua bukit, mulai dari Safa dan berakhir di Marwah.',
        },
      },
      tahallul: {
        title: { en: 'Tahallul', id: 'Tahalul' },
        text: {
          en: 'Shave or trim your hair. The restrictions of ihram then end.',
          id: 'Cukur atau potong rambut. Larangan ihram pun berakhir.',
        },
      },
    },
  },
};
