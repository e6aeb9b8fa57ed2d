import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconButton, ListRow, Sheet } from '../../../common';

const STEPS = [
  ['apply', 'file-send-outline'],
  ['sign', 'cash-check'],
  ['redeem', 'gold'],
  ['late', 'clock-alert-outline'],
] as const;

export function PawnGuideButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('financing.pawns.guide.title');
  return (
    <>
      <IconButton icon="information-outline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Column>
            {STEPS.map(([step, icon]) => (
              <ListRow
                key={step}
                icon={icon}
                tone="gold"
                title={t(`financing.pawns.guide.${step}Title`)}
                subtitle={t(`financing.pawns.guide.${step}Text`)}
              />
            ))}
          </Column>
          <Button variant="secondary" label={t('common.close')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
