import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { PagedList, Screen } from '../../common';
import { ApplicationRow } from './components/ApplicationRow';

export function ApplicationsScreen({ navigation }: RootScreenProps<'FinancingApplications'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('/financing/applications', {});
  return (
    <Screen title={t('financing.applications.title')} layout="fill">
      <PagedList
        query={query}
        renderItem={({ item }) => <ApplicationRow application={item} />}
        empty={{
          icon: 'file-document-outline',
          title: t('financing.applications.emptyTitle'),
          text: t('financing.applications.emptyText'),
          action: { label: t('financing.applications.seeProducts'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
