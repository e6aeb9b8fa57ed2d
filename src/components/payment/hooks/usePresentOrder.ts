import { useTranslation } from 'react-i18next';
import { useFeatures } from '../../../hooks/useFeatures';
import type { Quote, Transaction } from '../../../services/api';
import type { DetailsKind, Presentation, Presenter } from '../../../types/presentation';

/** Returns the function that presents an order through the feature that owns its kind. */
export function usePresentOrder(): (
  order: Quote | Transaction
) => Presentation & { title: string } {
  const { t } = useTranslation();
  const features = useFeatures();
  return (order) => {
    const presenter = features
      .map((feature) => feature.presenters?.[order.details.kind])
      .find(Boolean) as Presenter<DetailsKind> | undefined;
    // A newer server can send a kind that this version of the app does not know.
    const presentation = presenter?.(order.details, t, order) ?? {
      icon: 'swap-horizontal',
      tone: 'accent',
      label: t(`payment.types.${order.type}`),
    };
    return { ...presentation, title: presentation.title ?? order.counterparty };
  };
}
