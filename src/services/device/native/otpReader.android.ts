import { addListener, getOtp } from 'react-native-otp-verify';
import type { OtpReader } from '../otpReader';

export const otpReader: OtpReader = {
  subscribe(listener) {
    const subscription = addListener((message) => {
      const code = /\b\d{6}\b/.exec(message)?.[0];
      if (code) {
        listener(code);
      }
    });
    // Without Google Play services the retriever cannot start, and the customer types the code.
    getOtp().catch(() => subscription.remove());
    return () => subscription.remove();
  },
};
