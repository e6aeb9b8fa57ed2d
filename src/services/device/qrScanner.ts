export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called on every frame that holds a code, so many times for one code. */
  onScan: (payload: string) => void;
  onError: (error: Error) => void;
}
