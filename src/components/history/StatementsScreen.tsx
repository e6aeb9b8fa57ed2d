import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useAccounts } from '../../hooks/useAccounts';
import { useApiQuery } from '../../hooks/useApiQuery';
import { getLanguage } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { useDevice } from '../../services/device';
import { formatMonth } from '../../utils/formatDates';
import {
  Card,
  Column,
  ErrorNotice,
  Icon,
  ListRow,
  QueryView,
  Screen,
  SelectField,
  Text,
} from '../common';
import { useAccountOptions } from './hooks/useAccountOptions';

const DOWNLOAD_TIMEOUT_MILLISECONDS = 60_000;

export function StatementsScreen({ route }: RootScreenProps<'Statements'>) {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  const options = useAccountOptions();
  const [chosenAccountId, setChosenAccountId] = useState(route.params?.accountId);
  const accountId = chosenAccountId ?? options[0]?.value;
  return (
    <Screen title={t('history.statements.title')}>
      <Text color="textSecondary">{t('history.statements.text')}</Text>
      <QueryView query={accountsQuery}>
        {() => (
          <>
            <SelectField
              label={t('history.filters.account')}
              options={options}
              value={accountId}
              onChange={setChosenAccountId}
            />
            {!!accountId && <StatementMonths key={accountId} accountId={accountId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function StatementMonths({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const query = useApiQuery('/accounts/{id}/statements', { path: { id: accountId } });
  const download = useMutation({
    async mutationFn(month: string) {
      const file = await api.get('/accounts/{id}/statements/{month}', {
        path: { id: accountId, month },
        query: { language: getLanguage() },
        timeout: DOWNLOAD_TIMEOUT_MILLISECONDS,
      });
      await sharing.sharePdf(file.base64Content, file.fileName);
    },
  });
  return (
    <QueryView query={query}>
      {({ items }) => (
        <Card isList>
          {items.map((month, index) => {
            const isChosen = month === download.variables;
            return (
              <Column key={month}>
                <ListRow
                  icon="file-document-outline"
                  title={formatMonth(`${month}-01`)}
                  subtitle={t(
                    index === 0
                      ? 'history.statements.currentMonth'
                      : 'history.statements.wholeMonth'
                  )}
                  trailing={
                    isChosen && download.isPending ? (
                      <ActivityIndicator size={20} aria-label={t('common.loading')} />
                    ) : (
                      <Icon name="tray-arrow-down" color="accent" />
                    )
                  }
                  isDisabled={download.isPending}
                  onPress={() => download.mutate(month)}
                />
                {isChosen && <ErrorNotice error={download.error} />}
              </Column>
            );
          })}
        </Card>
      )}
    </QueryView>
  );
}
