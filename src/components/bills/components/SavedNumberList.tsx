import { useTranslation } from 'react-i18next';
import { Card, Column, SectionHeader } from '../../common';
import type { SavedBillNumber } from '../types';
import { SavedNumberRow } from './SavedNumberRow';

interface SavedNumberListProps {
  savedNumbers: SavedBillNumber[];
  title?: string;
}

/** Renders nothing for an empty list. */
export function SavedNumberList({ savedNumbers, title }: SavedNumberListProps) {
  const { t } = useTranslation();
  if (savedNumbers.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeader title={title ?? t('bills.saved.title')} />
      <Card isList>
        {savedNumbers.map((savedNumber) => (
          <SavedNumberRow key={savedNumber.id} savedNumber={savedNumber} />
        ))}
      </Card>
    </Column>
  );
}
