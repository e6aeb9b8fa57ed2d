import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { invalidatePath } from '../../services/api';
import { formatRate } from '../../utils/formatNumbers';
import {
  Card,
  ListRow,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
} from '../common';
import { ApplicationRow } from './applications/components/ApplicationRow';
import { FinancingRow } from './components/FinancingRow';
import { PawnPromotion } from './components/PawnPromotion';
import { useCatalog } from './hooks/useCatalog';
import type { Catalog } from './types';
import { FORM_SCREENS, PRODUCT_STYLES } from './utils/products';

const SHOWN_FINANCING_COUNT = 5;
/** The server allows one open application for each product. */
const MAX_OPEN_APPLICATION_COUNT = Object.keys(FORM_SCREENS).length;

function ProductList({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offers = [
    ['gold_instalment', catalog.goldInstalment],
    ['multipurpose', catalog.multipurpose],
    ['vehicle', catalog.vehicle],
  ] as const;
  return (
    <Card isList>
      {offers.map(([product, offer]) => (
        <ListRow
          key={product}
          {...PRODUCT_STYLES[product]}
          title={t(`financing.products.${product}`)}
          subtitle={t(`financing.hub.${product}`, {
            marginRate: formatRate(offer.annualMarginRate),
            downPaymentRate: formatRate(offer.minDownPaymentRate),
            maximum: offer.maxAmount,
          })}
          onPress={() => navigation.navigate(FORM_SCREENS[product])}
        />
      ))}
    </Card>
  );
}

export function FinancingScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalogQuery = useCatalog();
  const applications = useApiQuery('/financing/applications', {
    query: { isOpen: true, limit: MAX_OPEN_APPLICATION_COUNT },
  }).data?.items;
  const financingsQuery = useApiQuery(
    '/financing/financings',
    { query: { limit: SHOWN_FINANCING_COUNT } },
    { isPersisted: true }
  );
  const financings = financingsQuery.data?.items;
  const skeleton = (
    <>
      <Skeleton height={170} />
      <SkeletonRows rowCount={3} />
    </>
  );
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Financing')}
      onRefresh={() => invalidatePath('/financing')}
    >
      {!!applications?.length && (
        <>
          <SectionHeader title={t('financing.hub.inProgress')} />
          <Card isList>
            {applications.map((application) => (
              <ApplicationRow key={application.id} application={application} />
            ))}
          </Card>
        </>
      )}
      {/* Without a catalogue, the error state below covers both queries. */}
      {financingsQuery.isLoadingError && catalogQuery.isSuccess && (
        <Notice
          tone="error"
          text={t('financing.hub.financingsFailed')}
          action={{ label: t('common.tryAgain'), onPress: financingsQuery.refetch }}
        />
      )}
      {!!financings?.length && (
        <>
          <SectionHeader
            title={t('financing.contracts.active')}
            action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Financings') }}
          />
          <Card isList>
            {financings.map((financing) => (
              <FinancingRow key={financing.id} financing={financing} />
            ))}
          </Card>
        </>
      )}
      {!!(applications?.length || financings?.length) && (
        <SectionHeader title={t('financing.hub.apply')} />
      )}
      <QueryView query={catalogQuery} skeleton={skeleton}>
        {(catalog) => (
          <>
            <PawnPromotion loanToValueRate={catalog.goldPawn.loanToValueRate} />
            <ProductList catalog={catalog} />
          </>
        )}
      </QueryView>
      <Card isList>
        <ListRow
          icon="file-document-outline"
          tone="textMuted"
          title={t('financing.applications.title')}
          subtitle={t('financing.hub.applicationsHint')}
          onPress={() => navigation.navigate('FinancingApplications')}
        />
        <ListRow
          icon="calendar-check-outline"
          tone="textMuted"
          title={t('financing.contracts.title')}
          subtitle={t('financing.hub.financingsHint')}
          onPress={() => navigation.navigate('Financings')}
        />
      </Card>
    </Screen>
  );
}
