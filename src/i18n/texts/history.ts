export const history = {
  title: { en: 'History', id: 'Riwayat' },
};
