export const profile = {
  signOut: { en: 'Sign out', id: 'Keluar' },
  signOutTitle: { en: 'Sign out of Wafira?', id: 'Keluar dari Wafira?' },
  signOutText: {
    en: 'Your saved balances and receipts are removed from this phone. Your account stays as it is.',
    id: 'Saldo dan bukti transaksi yang tersimpan akan dihapus dari ponsel ini. Rekening Anda tidak berubah.',
  },
};
