import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** A rejection handler for the library's dialogs, which reject when the customer cancels. */
export function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
