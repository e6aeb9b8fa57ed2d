import { pickText } from '../../../i18n';
import type { Schemas } from '../../../services/api';
import type { Contract } from '../../../types/presentation';

export function translateContract({ name, paragraphs }: Schemas['SavingsContract']): Contract {
  return { name: pickText(name), paragraphs: paragraphs.map(pickText) };
}
