import type { ReactNode } from 'react';
import type { Schemas } from '../../../services/api';
import type { ScreenHeaderProps } from '../../common';

export type Verification = Schemas['VerificationResponse'];

export interface VerificationStepProps {
  verification: Verification;
  onChange: (verification: Verification) => void;
  header: ScreenHeaderProps;
  /** Shown under a code's field, such as a link for a lost phone number. */
  extraAction?: ReactNode;
}
