import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackHandler } from '../../../../hooks/useBackHandler';
import { formatRate, formatRupiah } from '../../../../utils/formatNumbers';
import { Card, Divider, Notice, Row, Screen, SectionHeader, Text } from '../../../common';
import { PhotoCapture } from '../../../onboarding';
import { Schedule } from '../../components/Schedule';
import { TermsDetails } from '../../components/TermsDetails';
import type { Order, Product } from '../../types';
import type { IncomeDocument } from '../hooks/useIncomeDocument';
import { useSimulation } from '../hooks/useSimulation';
import type { Submission } from '../hooks/useSubmission';
import { SubmitAction } from './SubmitAction';

interface InstalmentFormScreenProps {
  product: Product;
  /** Undefined while the inputs are incomplete. */
  order: Order | undefined;
  submission: Submission;
  incomeDocument?: IncomeDocument;
  onSubmit: () => void;
  children: ReactNode;
}

function IncomeCamera({ incomeDocument }: { incomeDocument: IncomeDocument }) {
  const { t } = useTranslation();
  const closeCamera = () => incomeDocument.setIsCapturing(false);
  useBackHandler(closeCamera);
  return (
    <PhotoCapture
      header={{ title: t('financing.applications.form.document'), onBack: closeCamera }}
      frame="page"
      heading={t('financing.applications.form.photoHeading')}
      text={t('financing.applications.form.photoText')}
      upload={incomeDocument.upload}
    />
  );
}

/** A product's fields, then its terms and schedule, with the monthly amount always in view. */
export function InstalmentFormScreen({
  product,
  order,
  submission,
  incomeDocument,
  onSubmit,
  children,
}: InstalmentFormScreenProps) {
  const { t } = useTranslation();
  const simulation = useSimulation(order);
  if (incomeDocument?.isCapturing) {
    return <IncomeCamera incomeDocument={incomeDocument} />;
  }
  const { terms, schedule, incomeCheck } = simulation.result ?? {};
  const exceededCheck = incomeCheck?.isWithinLimit === false ? incomeCheck : undefined;

  const footer = (
    <>
      {!!terms && <Divider />}
      {exceededCheck && (
        <Notice
          tone="warning"
          text={t('financing.applications.form.incomeExceeded', {
            rate: formatRate(exceededCheck.maxIncomeShare),
            maximum: exceededCheck.maxMonthlyAmount,
          })}
        />
      )}
      {terms?.kind === 'instalment' && (
        <Row gap="xs" justify="space-between" aria-live="polite" style={styles.monthlyAmount}>
          <Text color="textMuted">{t('financing.applications.form.perMonth')}</Text>
          <Text
            variant="title"
            color={simulation.isUpdating ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {formatRupiah(terms.monthlyAmount)}
          </Text>
        </Row>
      )}
      <SubmitAction
        label={t('financing.applications.form.submit')}
        simulation={simulation}
        submission={submission}
        isDisabled={!!exceededCheck || incomeDocument?.upload.isPending}
        onSubmit={onSubmit}
      />
    </>
  );

  return (
    <Screen title={t(`financing.products.${product}`)} footer={footer}>
      {children}
      {terms && schedule && (
        <>
          <SectionHeader title={t('financing.applications.form.breakdown')} />
          <Card gap="md">
            <TermsDetails terms={terms} />
          </Card>
          <Schedule schedule={schedule} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ monthlyAmount: { flexWrap: 'wrap' } });
