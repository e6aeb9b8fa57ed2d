export const invest = {
  errors: {
    GOLD_TRADING_PAUSED: {
      en: 'Gold trading is paused until we have a reliable price. Try again in a few minutes.',
      id: 'Transaksi emas dijeda sampai harga yang andal tersedia. Coba lagi beberapa menit lagi.',
    },
    INSUFFICIENT_GOLD: {
      en: 'You do not have that much free gold.',
      id: 'Saldo emas bebas Anda tidak mencukupi.',
    },
  },
};
