export const transfer = {
  title: { en: 'Transfer', id: 'Transfer' },
  newRecipient: { en: 'New recipient', id: 'Penerima baru' },
  newRecipientHint: { en: 'At Wafira or any other bank', id: 'Sesama Wafira atau bank lain' },
  searchRecipients: { en: 'Search name or number', id: 'Cari nama atau nomor' },
  ownAccounts: { en: 'My accounts', id: 'Rekening saya' },
  recent: { en: 'Recent', id: 'Terakhir' },
  saved: { en: 'Saved', id: 'Tersimpan' },
  noRecipients: {
    title: { en: 'No recipients yet', id: 'Belum ada penerima' },
    text: {
      en: 'People you pay or save appear here, one tap away.',
      id: 'Penerima transfer terakhir dan yang Anda simpan akan tampil di sini.',
    },
  },
  noMatch: {
    title: { en: 'No match', id: 'Tidak ditemukan' },
    text: {
      en: 'Check the spelling, or try fewer letters.',
      id: 'Periksa ejaannya, atau coba kata yang lebih pendek.',
    },
  },
  chooseBank: { en: 'Choose a bank', id: 'Pilih bank' },
  searchBanks: { en: 'Search banks', id: 'Cari bank' },
  ownBankHint: { en: 'Instant and free', id: 'Langsung sampai dan gratis' },
  bank: { en: 'Bank', id: 'Bank' },
  accountNumber: { en: 'Account number', id: 'Nomor rekening' },
  accountNumberHint: {
    en: "We show you the holder's name before anything is sent.",
    id: 'Nama pemilik rekening kami tampilkan sebelum dana dikirim.',
  },
  accountNumberInvalid: {
    en: 'Enter the whole account number, in digits.',
    id: 'Masukkan nomor rekening lengkap, hanya angka.',
  },
  checkAccount: { en: 'Check account', id: 'Cek rekening' },
  note: { en: 'Note', id: 'Catatan' },
  optionalNote: { en: 'Note (optional)', id: 'Catatan (opsional)' },
  notePlaceholder: { en: 'The recipient sees this', id: 'Terlihat oleh penerima' },
  remainingLimit: { en: 'Limit left today', id: 'Sisa limit hari ini' },
  send: { en: 'Transfer {{total, rupiah}}', id: 'Transfer {{total, rupiah}}' },
  labels: {
    internal: { en: 'Wafira transfer', id: 'Transfer sesama Wafira' },
    own: { en: 'Between my accounts', id: 'Antarrekening saya' },
    interbank: { en: 'Bank transfer', id: 'Transfer antarbank' },
    incoming: { en: 'Incoming transfer', id: 'Transfer masuk' },
  },
  senderBank: { en: "Sender's bank", id: 'Bank pengirim' },
  senderAccount: { en: "Sender's account", id: 'Rekening pengirim' },
  beneficiaries: {
    title: { en: 'Beneficiaries', id: 'Daftar penerima' },
    detailTitle: { en: 'Beneficiary', id: 'Penerima' },
    add: { en: 'Add beneficiary', id: 'Tambah penerima' },
    save: { en: 'Save this recipient', id: 'Simpan penerima ini' },
    savedToast: { en: '{{name}} is saved', id: '{{name}} tersimpan' },
    nickname: { en: 'Nickname (optional)', id: 'Nama panggilan (opsional)' },
    nicknameHint: { en: 'Only you see it.', id: 'Hanya Anda yang melihatnya.' },
    remove: { en: 'Remove beneficiary', id: 'Hapus penerima' },
    removeTitle: { en: 'Remove {{name}}?', id: 'Hapus {{name}}?' },
    removeText: {
      en: 'Past transfers stay in your history.',
      id: 'Transfer sebelumnya tetap ada di riwayat Anda.',
    },
    removeAction: { en: 'Remove', id: 'Hapus' },
    empty: {
      title: { en: 'No saved beneficiaries', id: 'Belum ada penerima tersimpan' },
      text: {
        en: 'Save the people you pay often, and never type their numbers again.',
        id: 'Simpan tujuan transfer rutin agar tidak perlu mengetik nomornya lagi.',
      },
    },
  },
  addMoney: {
    title: { en: 'Add money', id: 'Isi saldo' },
    bank: {
      en: '{{bankName}} · bank code {{bankCode}}',
      id: '{{bankName}} · kode bank {{bankCode}}',
    },
    copy: { en: 'Copy number', id: 'Salin nomor' },
    share: { en: 'Share details', id: 'Bagikan rekening' },
    shareText: {
      en: '{{bankName}} ({{bankCode}}) {{accountNumber}}, in the name of {{name}}',
      id: '{{bankName}} ({{bankCode}}) {{accountNumber}} a.n. {{name}}',
    },
    stepsTitle: { en: 'From another bank', id: 'Dari bank lain' },
    openBank: { en: "Open the other bank's app or ATM", id: 'Buka aplikasi atau ATM bank lain' },
    openBankHint: { en: 'Choose a transfer to another bank.', id: 'Pilih transfer ke bank lain.' },
    enterAccount: {
      en: 'Choose {{bankName}} and enter the number',
      id: 'Pilih {{bankName}}, lalu masukkan nomornya',
    },
    enterAccountHint: {
      en: 'Check that your name appears.',
      id: 'Pastikan nama Anda yang muncul.',
    },
    arrives: { en: 'We tell you when it arrives', id: 'Kami kabari saat dana masuk' },
    arrivesHint: {
      en: 'Receiving is free. The sending bank may charge a fee.',
      id: 'Dana masuk tidak dikenai biaya. Bank pengirim mungkin mengenakan biaya.',
    },
  },
  errors: {
    RECIPIENT_NOT_FOUND: {
      en: 'We could not find this account. Check the bank and the number.',
      id: 'Rekening tidak ditemukan. Periksa bank dan nomornya.',
    },
    RECIPIENT_FROZEN: {
      en: 'This account is frozen or inactive, so it cannot receive money.',
      id: 'Rekening ini dibekukan atau tidak aktif, sehingga tidak bisa menerima dana.',
    },
    RECIPIENT_CLOSED: {
      en: 'This account is closed. Ask the recipient for another.',
      id: 'Rekening ini sudah ditutup. Minta rekening lain kepada penerima.',
    },
    TRANSFER_TO_SAME_ACCOUNT: {
      en: 'This is the account you are paying from. Choose another.',
      id: 'Ini rekening sumber dana Anda. Pilih rekening lain.',
    },
    TOO_MANY_BENEFICIARIES: {
      en: 'You can save up to {{maxCount}} beneficiaries. Remove one first.',
      id: 'Maksimal {{maxCount}} penerima tersimpan. Hapus salah satu dulu.',
    },
    DAILY_LIMIT_EXCEEDED: {
      en: 'This is over your daily limit. You can still transfer {{remainingAmount, rupiah}} until midnight WIB.',
      id: 'Melebihi limit harian. Anda masih bisa transfer {{remainingAmount, rupiah}} hingga tengah malam WIB.',
    },
  },
};
