import { useState } from 'react';
import { EmailStep } from './EmailStep';
import { OtpStep } from './OtpStep';
import type { Verification, VerificationStepProps } from './types';

/** The screen for a verification's current step. Render it until the step is `verified`. */
export function VerificationSteps({ onChange, ...stepProps }: VerificationStepProps) {
  const [isChangingEmail, setIsChangingEmail] = useState(false);
  const { step } = stepProps.verification;

  const handleChange = (verification: Verification) => {
    setIsChangingEmail(false);
    onChange(verification);
  };

  return step === 'email_address' || isChangingEmail ? (
    <EmailStep {...stepProps} onChange={handleChange} />
  ) : (
    <OtpStep
      key={step}
      {...stepProps}
      onChange={handleChange}
      onChangeEmail={() => setIsChangingEmail(true)}
    />
  );
}
