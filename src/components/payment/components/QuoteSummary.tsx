import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../services/api';
import {
  Amount,
  Column,
  ContractDisclosure,
  DetailList,
  Divider,
  IconBadge,
  Notice,
  Text,
} from '../../common';
import { usePresentOrder } from '../hooks/usePresentOrder';
import { getCostRows } from '../utils/costRows';
import { QuoteCountdown } from './QuoteCountdown';

interface QuoteSummaryProps {
  quote: Quote;
  onExpire: () => void;
}

/** Everything that the customer agrees to: payee, total, each cost and the contract. */
export function QuoteSummary({ quote, onExpire }: QuoteSummaryProps) {
  const { t } = useTranslation();
  const presentation = usePresentOrder()(quote);
  const { icon, tone, title, subtitle, rows, warning, contract, hasLivePrice } = presentation;
  return (
    <>
      <Column align="center" gap="sm">
        <IconBadge name={icon} tone={tone} size={52} />
        <Column>
          <Text variant="header" align="center" role="heading">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textMuted" align="center">
              {subtitle}
            </Text>
          )}
        </Column>
        <Amount value={quote.total} size={42} align="center" />
        {hasLivePrice && <QuoteCountdown expiresAt={quote.expiresAt} onExpire={onExpire} />}
      </Column>
      {!!rows?.length && (
        <>
          <DetailList items={rows} />
          <Divider />
        </>
      )}
      <DetailList items={getCostRows(quote, presentation, t)} />
      {contract && <ContractDisclosure contract={contract} />}
      {!!warning && <Notice tone="warning" text={warning} />}
      {!!quote.duplicatePaidAt && (
        <Notice
          tone="warning"
          text={t('payment.duplicateWarning', { paidAt: quote.duplicatePaidAt })}
        />
      )}
    </>
  );
}
