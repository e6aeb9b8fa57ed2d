import { useTranslation } from 'react-i18next';
import { formatRate } from '../../../utils/formatNumbers';
import { Pill, Row } from '../../common';

const TREND_STYLES = {
  gain: { tone: 'success', icon: 'trending-up' },
  loss: { tone: 'error', icon: 'trending-down' },
} as const;

interface GainPillProps {
  gain: number;
  cost: number;
  /** Green and red lack contrast on a hero card. */
  isOnHero?: boolean;
}

/** Renders nothing while there is neither a gain nor a loss. */
export function GainPill({ gain, cost, isOnHero }: GainPillProps) {
  const { t } = useTranslation();
  if (!gain || !cost) {
    return null;
  }
  const trend = gain > 0 ? 'gain' : 'loss';
  const { tone, icon } = TREND_STYLES[trend];
  const label = t(`invest.${trend}`, {
    amount: Math.abs(gain),
    rate: formatRate(Math.abs(gain) / cost),
  });
  return (
    <Row>
      <Pill tone={isOnHero ? 'onHero' : tone} icon={icon} label={label} />
    </Row>
  );
}
