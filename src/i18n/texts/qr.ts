export const qr = {
  title: { en: 'QR Pay', id: 'Bayar QR' },
  instruction: { en: 'Point the camera at a QRIS code', id: 'Arahkan kamera ke kode QRIS' },
  checking: { en: 'Checking the code', id: 'Memeriksa kode' },
  checkFailed: { en: 'The code could not be checked', id: 'Kode belum bisa diperiksa' },
  scanAgain: { en: 'Scan again', id: 'Pindai lagi' },
  torchOn: { en: 'Turn the torch on', id: 'Nyalakan senter' },
  torchOff: { en: 'Turn the torch off', id: 'Matikan senter' },
  cameraReason: {
    en: "Wafira needs the camera to scan QRIS codes. Turn it on in your phone's settings.",
    id: 'Wafira memerlukan kamera untuk memindai QRIS. Aktifkan di pengaturan ponsel Anda.',
  },
  limitHint: {
    en: 'Up to {{maximum, rupiah}} per payment',
    id: 'Hingga {{maximum, rupiah}} per transaksi',
  },
  tip: { en: 'Tip', id: 'Tip' },
  optionalTip: { en: 'Tip (optional)', id: 'Tip (opsional)' },
  merchantFee: { en: "Merchant's fee", id: 'Biaya merchant' },
  fixedFeeNotice: {
    en: 'This merchant adds a fee of {{fee, rupiah}}.',
    id: 'Merchant ini menambahkan biaya {{fee, rupiah}}.',
  },
  percentageFeeNotice: {
    en: 'This merchant adds a fee of {{percentage}}%.',
    id: 'Merchant ini menambahkan biaya {{percentage}}%.',
  },
  city: { en: 'City', id: 'Kota' },
  merchantPan: { en: 'Merchant PAN', id: 'PAN merchant' },
  terminal: { en: 'Terminal', id: 'Terminal' },
  acquirer: { en: 'Acquirer', id: 'Acquirer' },
  chooseImage: { en: 'Pay from an image', id: 'Bayar dari gambar' },
  refund: {
    label: { en: 'Merchant refund', id: 'Pengembalian dana' },
    refundedAmount: { en: 'Refunded by merchant', id: 'Dikembalikan merchant' },
    paymentAmount: { en: 'Original payment', id: 'Pembayaran awal' },
    paymentReference: { en: 'Original reference', id: 'Referensi awal' },
    openPayment: { en: 'See the original payment', id: 'Lihat pembayaran awal' },
  },
  reasons: {
    damaged: {
      en: 'The code is damaged or incomplete. Ask the merchant for another.',
      id: 'Kode rusak atau tidak lengkap. Minta kode lain kepada merchant.',
    },
    personal_transfer: {
      en: "This is a personal transfer code, not a merchant's.",
      id: 'Ini kode transfer pribadi, bukan kode merchant.',
    },
    foreign: {
      en: 'This code is from another country or in another currency.',
      id: 'Kode ini berasal dari luar negeri atau memakai mata uang lain.',
    },
    not_payment_code: {
      en: 'This is not a QRIS payment code.',
      id: 'Ini bukan kode pembayaran QRIS.',
    },
    expired: {
      en: 'The code has expired. Ask the merchant for a new one.',
      id: 'Kode sudah kedaluwarsa. Minta kode baru kepada merchant.',
    },
    already_paid: { en: 'This code has already been paid.', id: 'Kode ini sudah dibayar.' },
    unknown_merchant: {
      en: 'This merchant is not registered for QRIS.',
      id: 'Merchant ini tidak terdaftar di QRIS.',
    },
    over_limit: {
      en: 'The amount is above the limit for one QRIS payment.',
      id: 'Nominalnya melebihi batas satu transaksi QRIS.',
    },
  },
  errors: {
    QR_IMAGE_HAS_NO_CODE: {
      en: 'We found no QR code in this image. Choose a sharp one that shows the whole code.',
      id: 'Tidak ada kode QR di gambar ini. Pilih gambar yang tajam dan memuat seluruh kode.',
    },
    QR_IMAGE_HAS_SEVERAL_CODES: {
      en: 'This image has more than one code. Crop it to the one you want to pay.',
      id: 'Gambar ini memuat lebih dari satu kode. Potong hingga tersisa kode yang ingin dibayar.',
    },
    QR_CODE_UNSUPPORTED: { en: 'Code not supported', id: 'Kode tidak didukung' },
  },
};
