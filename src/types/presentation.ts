import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { ScreenLink } from '../navigation/types';
import type { Quote, Transaction, TransactionDetails } from '../services/api';
import type { ColorName, Tone } from '../theme';
import type { IconName } from './icon';

export interface DetailItem {
  label: string;
  value: string;
  color?: ColorName;
  /** Indents a part of the row above. */
  isNested?: boolean;
}

export interface Contract {
  /** Such as "Wadiah contract". */
  name: string;
  paragraphs: string[];
}

/** How one quote or transaction reads on its confirmation, its receipt and in History. */
export interface Presentation {
  icon: IconName;
  tone: Tone;
  /** The kind of transaction, such as "QR payment". */
  label: string;
  /** Defaults to the counterparty. */
  title?: string;
  /** Only on the confirmation. */
  subtitle?: string;
  /** What is paid for; on the confirmation and the receipt. */
  rows?: DetailItem[];
  /** The parts of the amount. Defaults to one "Amount" row; the bank's fee is always added. */
  amountRows?: DetailItem[];
  /** Only on the receipt. */
  receiptRows?: DetailItem[];
  /** A consequence that the customer must read before the PIN. */
  warning?: string;
  contract?: Contract;
  /** Replaces "Pay <total>" on the confirmation's button. */
  actionLabel?: string;
  /** Shows the quote's countdown and renews it when it ends. */
  hasLivePrice?: boolean;
  /** Shown on the receipt above the rows, for a thing such as a token. */
  ReceiptHighlight?: ComponentType<{ transaction: Transaction }>;
  /** Where "Pay again" leads. */
  repeatLink?: ScreenLink;
}

export type DetailsKind = TransactionDetails['kind'];

export type DetailsOf<Kind extends DetailsKind> = Extract<TransactionDetails, { kind: Kind }>;

export type Presenter<Kind extends DetailsKind> = (
  details: DetailsOf<Kind>,
  t: TFunction,
  order: Quote | Transaction
) => Presentation;
