import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { PagedList, Screen } from '../common';
import { CaseItem } from './components/CaseItem';

export function SupportCasesScreen({ navigation }: RootScreenProps<'SupportCases'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('/support/cases', {});
  return (
    <Screen title={t('support.listTitle')} layout="fill">
      <PagedList
        query={query}
        renderItem={({ item }) => <CaseItem supportCase={item} />}
        empty={{
          icon: 'message-alert-outline',
          title: t('support.empty.title'),
          text: t('support.empty.text'),
          action: {
            label: t('support.empty.action'),
            onPress: () => navigation.navigate('History'),
          },
        }}
      />
    </Screen>
  );
}
