import { useTranslation } from 'react-i18next';
import { formatRate } from '../../../utils/formatNumbers';
import { Pill, Row } from '../../common';

/** Renders nothing while there is neither a gain nor a loss. */
export function GainPill({ gain, cost }: { gain: number; cost: number }) {
  const { t } = useTranslation();
  if (!gain || !cost) {
    return null;
  }
  const figures = { amount: Math.abs(gain), rate: formatRate(Math.abs(gain) / cost) };
  return (
    <Row>
      {gain > 0 ? (
        <Pill tone="success" icon="trending-up" label={t('invest.gain', figures)} />
      ) : (
        <Pill tone="error" icon="trending-down" label={t('invest.loss', figures)} />
      )}
    </Row>
  );
}
