import type { TFunction } from 'i18next';
import type { Contract } from '../../../types/presentation';

export function getHajjContract(t: TFunction): Contract {
  return {
    name: t('hajj.contract.name'),
    paragraphs: [t('hajj.contract.custody'), t('hajj.contract.purpose')],
  };
}
