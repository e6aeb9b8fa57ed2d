import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProfile } from '../../../hooks/useProfile';
import { pickText } from '../../../i18n';
import { formatPhoneNumber } from '../../../utils/formatNumbers';
import { Button, Card, FormTextField, ListRow, Pill, Row, Screen } from '../../common';
import { cacheBiller } from '../hooks/useBillers';
import { useSavedNumbers } from '../hooks/useSavedNumbers';
import type { Biller } from '../types';
import { CATEGORY_STYLES } from '../utils/categories';
import { createCustomerNumberField } from '../utils/customerNumbers';
import { describeBiller } from './BillerMatches';
import { SavedNumberList } from './SavedNumberList';

export function BillNumberForm({ biller }: { biller: Biller }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownPhone = useProfile().data?.phone;
  const savedNumbers = (useSavedNumbers().data?.items ?? []).filter(
    (saved) => saved.biller.id === biller.id
  );
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { customerNumber: '' },
    resolver: zodResolver(z.object({ customerNumber: createCustomerNumberField(biller, t) })),
  });
  const handleCheck = handleSubmit(({ customerNumber }) => {
    cacheBiller(biller);
    navigation.navigate('BillInquiry', { billerId: biller.id, customerNumber });
  });
  const isPhone = biller.numberFormat === 'phone';

  return (
    <Screen
      title={t(`bills.categories.${biller.category}`)}
      footer={
        <Button
          label={t(biller.orderKind === 'bills' ? 'bills.number.checkBills' : 'bills.number.check')}
          needsConnection
          onPress={handleCheck}
        />
      }
    >
      <Card isList>
        <ListRow
          {...CATEGORY_STYLES[biller.category]}
          title={biller.name}
          subtitle={describeBiller(biller, t)}
        />
      </Card>
      <FormTextField
        control={control}
        name="customerNumber"
        label={pickText(biller.numberLabel)}
        hint={t(
          biller.category === 'education' ? 'bills.number.educationHint' : 'bills.number.hint'
        )}
        inputMode={isPhone ? 'tel' : 'numeric'}
        autoComplete={isPhone ? 'tel' : 'off'}
        autoFocus={savedNumbers.length === 0}
        onSubmitEditing={() => handleCheck()}
      />
      {isPhone && !!ownPhone && (
        <Row>
          <Pill
            icon="cellphone"
            label={t('bills.number.useOwn')}
            onPress={() =>
              setValue('customerNumber', formatPhoneNumber(ownPhone), { shouldValidate: true })
            }
          />
        </Row>
      )}
      <SavedNumberList savedNumbers={savedNumbers} />
    </Screen>
  );
}
