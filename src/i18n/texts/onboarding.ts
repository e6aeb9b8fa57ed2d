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
  },
};
