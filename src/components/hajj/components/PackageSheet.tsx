import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { pickText } from '../../../i18n';
import type { Schemas } from '../../../services/api';
import { formatDate } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import {
  Button,
  Column,
  DetailList,
  Divider,
  Icon,
  Row,
  Sheet,
  Text,
  useCopyText,
} from '../../common';

export type PilgrimagePackage = Schemas['PilgrimagePackageResponse'];

export function describeDeparture({ departureDate }: PilgrimagePackage, t: TFunction): string {
  return departureDate ? formatDate(departureDate) : t('hajj.packages.waitingList');
}

export function PackageSheet({ item, onClose }: { item: PilgrimagePackage; onClose: () => void }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const inclusions = pickText(item.inclusions).split(/\s*\n\s*/);
  // A device that cannot dial gets the number on its clipboard.
  const callOrganizer = () =>
    Linking.openURL(`tel:${item.contactPhone.replace(/[^+\d]/g, '')}`).catch(() =>
      copyText(item.contactPhone)
    );

  return (
    <Sheet title={pickText(item.name)} onClose={onClose}>
      <Text color="textSecondary">{pickText(item.description)}</Text>
      <DetailList
        items={[
          { label: t('hajj.packages.perPerson'), value: formatRupiah(item.price) },
          { label: t('hajj.packages.departure'), value: describeDeparture(item, t) },
          { label: t('hajj.packages.city'), value: item.departureCity },
          {
            label: t('hajj.packages.duration'),
            value: t('hajj.packages.dayCount', { dayCount: item.dayCount }),
          },
          { label: t('hajj.packages.organizer'), value: item.organizer },
          { label: t('hajj.packages.phone'), value: item.contactPhone },
        ]}
      />
      <Divider />
      <Column gap="sm">
        <Text variant="label">{t('hajj.packages.included')}</Text>
        {inclusions.map((inclusion, index) => (
          <Row key={index} gap="sm">
            <Icon name="check" size={18} color="success" />
            <Column isFlexible>
              <Text color="textSecondary">{inclusion}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Button label={t('hajj.packages.call')} icon="phone-outline" onPress={callOrganizer} />
    </Sheet>
  );
}
