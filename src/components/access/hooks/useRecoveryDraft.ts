import { useEffect, useState } from 'react';
import type { Schemas } from '../../../services/api';
import { getCurrentTime } from '../../../services/clock';
import { useDevice } from '../../../services/device';
import type { Verification } from '../../auth';

// In the keychain, because the verification's token is a secret.
const STORAGE_KEY = 'recoveryDraft';
/** The server's `VERIFICATION_LIFETIME`. */
const LIFETIME_MILLISECONDS = 30 * 60_000;

export interface RecoveryDraft {
  verification: Verification;
  /** Null until the requester's details have matched. */
  progress: Schemas['EvidenceProgress'] | null;
  /** In epoch milliseconds. */
  startedAt: number;
}

/** The request in progress. It outlasts a restart for as long as its verification is valid. */
export function useRecoveryDraft() {
  const { secureStorage } = useDevice();
  const [draft, setDraft] = useState<RecoveryDraft | null>(null);

  useEffect(() => {
    void secureStorage.getItem(STORAGE_KEY).then((storedText) => {
      const storedDraft = storedText && (JSON.parse(storedText) as RecoveryDraft);
      if (storedDraft && getCurrentTime() - storedDraft.startedAt < LIFETIME_MILLISECONDS) {
        setDraft(storedDraft);
      }
    });
  }, [secureStorage]);

  const saveDraft = (newDraft: RecoveryDraft) => {
    setDraft(newDraft);
    void secureStorage.setItem(STORAGE_KEY, JSON.stringify(newDraft));
  };
  const removeDraft = () => {
    setDraft(null);
    void secureStorage.removeItem(STORAGE_KEY);
  };

  return { draft, saveDraft, removeDraft };
}
