import { investBonds } from './investBonds';
import { investDeposits } from './investDeposits';
import { investErrors } from './investErrors';
import { investFunds } from './investFunds';
import { investGold } from './investGold';

export const invest = {
  portfolioValue: { en: 'Portfolio value', id: 'Nilai portofolio' },
  gain: { en: 'Gain {{amount, rupiah}} ({{rate}})', id: 'Untung {{amount, rupiah}} ({{rate}})' },
  loss: { en: 'Loss {{amount, rupiah}} ({{rate}})', id: 'Rugi {{amount, rupiah}} ({{rate}})' },
  start: {
    title: { en: 'Grow your money the halal way', id: 'Kembangkan dana Anda secara halal' },
    text: {
      en: 'Choose a product below. You see every cost and the contract before you pay.',
      id: 'Pilih produk di bawah. Semua biaya dan akadnya terlihat sebelum Anda membayar.',
    },
  },
  ranges: {
    '1m': { en: '1M', id: '1 bln' },
    '3m': { en: '3M', id: '3 bln' },
    '1y': { en: '1Y', id: '1 thn' },
    'all': { en: 'All', id: 'Semua' },
  },
  chart: {
    summary: {
      en: '{{title}}: {{firstValue}} on {{firstDate, date}}, {{lastValue}} on {{lastDate, date}}. Lowest {{lowest}}, highest {{highest}}.',
      id: '{{title}}: {{firstValue}} pada {{firstDate, date}}, {{lastValue}} pada {{lastDate, date}}. Terendah {{lowest}}, tertinggi {{highest}}.',
    },
    firstDay: { en: 'The chart grows from tomorrow', id: 'Perkembangannya terlihat mulai besok' },
  },
  principal: { en: 'Principal', id: 'Pokok' },
  tenor: { en: 'Tenor', id: 'Tenor' },
  oneMonth: { en: '1 month', id: '1 bulan' },
  months: { en: '{{monthCount}} months', id: '{{monthCount}} bulan' },
  perYear: { en: '{{rate}} a year', id: '{{rate}} per tahun' },
  maturity: { en: 'Maturity', id: 'Jatuh tempo' },
  tax: { en: 'Tax', id: 'Pajak' },
  gold: investGold,
  bonds: investBonds,
  deposits: investDeposits,
  funds: investFunds,
  errors: investErrors,
};
