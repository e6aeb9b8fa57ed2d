export interface OtpReader {
  /** Calls `listener` with the code of the next SMS. Returns the unsubscribe function. */
  subscribe(listener: (code: string) => void): () => void;
}
