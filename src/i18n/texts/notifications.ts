export const notifications = {
  title: { en: 'Notifications', id: 'Notifikasi' },
  bellWithUnread: {
    en: 'Notifications, {{unreadCount}} unread',
    id: 'Notifikasi, {{unreadCount}} belum dibaca',
  },
  unread: { en: 'Unread', id: 'Belum dibaca' },
  markAllRead: { en: 'Mark all as read', id: 'Tandai semua dibaca' },
  dismiss: { en: 'Dismiss notification', id: 'Tutup notifikasi' },
  empty: {
    title: { en: 'No notifications yet', id: 'Belum ada notifikasi' },
    text: {
      en: 'Money received, due dates and replies from the bank appear here.',
      id: 'Dana masuk, jatuh tempo, dan balasan dari bank akan tampil di sini.',
    },
  },
  settings: {
    title: { en: 'Notification settings', id: 'Pengaturan notifikasi' },
    text: {
      en: 'What you turn off stays in your inbox, without a banner or an unread mark.',
      id: 'Notifikasi yang dimatikan tetap tersimpan di kotak masuk, tanpa pemberitahuan atau tanda belum dibaca.',
    },
    mandatory: {
      en: "Security notices and urgent deadlines, such as a pawn's due date, always reach you, also by SMS and e-mail.",
      id: 'Pemberitahuan keamanan dan tenggat penting, seperti jatuh tempo gadai, selalu dikirim, juga lewat SMS dan e-mail.',
    },
    alwaysOn: { en: 'Always on', id: 'Selalu aktif' },
  },
  categories: {
    transaction: {
      title: { en: 'Transactions', id: 'Transaksi' },
      text: {
        en: 'Money received, card purchases and delayed payments',
        id: 'Dana masuk, belanja kartu, dan pembayaran tertunda',
      },
    },
    reminder: {
      title: { en: 'Reminders', id: 'Pengingat' },
      text: { en: 'Due dates of bills and instalments', id: 'Jatuh tempo tagihan dan angsuran' },
    },
    application: {
      title: { en: 'Applications and reports', id: 'Pengajuan dan laporan' },
      text: { en: 'Decisions and replies from the bank', id: 'Keputusan dan balasan dari bank' },
    },
    security: {
      title: { en: 'Security', id: 'Keamanan' },
      text: { en: 'Sign-ins and PIN changes', id: 'Aktivitas masuk dan perubahan PIN' },
    },
  },
};
