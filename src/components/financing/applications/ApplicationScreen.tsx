import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../../navigation/types';
import { api, invalidatePath } from '../../../services/api';
import { Button, Card, Notice, QueryScreen, Screen, SectionHeader } from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { FigureCard } from '../components/FigureCard';
import { TermsDetails } from '../components/TermsDetails';
import type { Application } from '../types';
import { FORM_SCREENS, getProductTitle } from '../utils/products';
import { CancelApplication } from './components/CancelApplication';
import { Timeline } from './components/Timeline';

export function ApplicationScreen({ route }: RootScreenProps<'FinancingApplication'>) {
  const { t } = useTranslation();
  const query = useApiQuery('/financing/applications/{id}', {
    path: { id: route.params.applicationId },
  });
  return (
    <QueryScreen title={t('financing.applications.detailTitle')} query={query}>
      {(application) => <ApplicationDetails application={application} />}
    </QueryScreen>
  );
}

function StatusNotice({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { status, reason, acceptBy, terms } = application;
  switch (status) {
    case 'submitted':
    case 'reviewing':
      return <Notice text={t('financing.applications.waiting')} />;
    case 'approved': {
      const repricing = terms.grams ? ` ${t('financing.applications.repricing')}` : '';
      return (
        <Notice
          tone="success"
          text={t('financing.applications.acceptBy', { acceptBy }) + repricing}
        />
      );
    }
    case 'rejected':
      return <Notice tone="error" title={t('financing.applications.reason')} text={reason ?? ''} />;
    default:
      return null;
  }
}

function ApplicationDetails({ application }: { application: Application }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flow = usePaymentFlow();
  const { id: applicationId, product, status, terms } = application;
  const isOpen = status === 'submitted' || status === 'reviewing' || status === 'approved';

  const renderAction = () => {
    if (status === 'approved') {
      const requestQuote = () =>
        api.post('/financing/acceptances/quotes', { body: { applicationId } });
      return (
        <QuoteButton
          flow={flow}
          label={t('financing.applications.accept')}
          onPress={() => flow.startPayment(requestQuote)}
        />
      );
    }
    if (status === 'disbursed') {
      const openFinancing = () =>
        product === 'gold_pawn'
          ? navigation.popTo('Pawn', { pawnId: applicationId })
          : navigation.popTo('InstalmentContract', { contractId: applicationId });
      return <Button label={t('financing.applications.openFinancing')} onPress={openFinancing} />;
    }
    return (
      !isOpen && (
        <Button
          label={t('financing.applications.resubmit')}
          onPress={() => navigation.navigate(FORM_SCREENS[product], { applicationId })}
        />
      )
    );
  };

  return (
    <Screen
      title={getProductTitle(product, terms.grams, t)}
      error={flow.quoteError}
      footer={renderAction()}
      onRefresh={() => invalidatePath('/financing')}
    >
      <FigureCard
        product={product}
        label={t(`financing.terms.${terms.kind === 'pawn' ? 'netCash' : 'monthlyAmount'}`)}
        amount={terms.kind === 'pawn' ? terms.netCash : terms.monthlyAmount}
      />
      <StatusNotice application={application} />
      <Timeline application={application} />
      <SectionHeader
        title={t(
          `financing.applications.${status === 'disbursed' ? 'signedTerms' : 'submittedTerms'}`
        )}
      />
      <Card gap="md">
        <TermsDetails terms={terms} />
      </Card>
      {isOpen && <CancelApplication applicationId={applicationId} />}
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
