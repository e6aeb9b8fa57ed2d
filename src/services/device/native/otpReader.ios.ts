import type { OtpReader } from '../otpReader';

/** iOS lets no app read an SMS; its keyboard offers the code to a one-time-code field instead. */
export const otpReader: OtpReader = { subscribe: () => () => undefined };
