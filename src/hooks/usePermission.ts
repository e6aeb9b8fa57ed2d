import { useCallback, useEffect, useRef, useState } from 'react';
import { useDevice } from '../services/device';
import type { PermissionName, PermissionStatus } from '../services/device/permissions';
import { useIsAppActive } from './useIsAppActive';

/** `status` is null until known, and is checked again when the customer returns from Settings. */
export function usePermission(name: PermissionName, { isRequestedOnMount = false } = {}) {
  const { permissions } = useDevice();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isRequestDue = useRef(isRequestedOnMount);

  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.requestPermission(name);
    setStatus(newStatus);
    return newStatus;
  }, [name, permissions]);

  useEffect(() => {
    if (isRequestDue.current) {
      isRequestDue.current = false;
      void requestPermission();
    } else if (isAppActive) {
      void permissions.checkPermission(name).then(setStatus);
    }
  }, [isAppActive, name, permissions, requestPermission]);

  return { status, requestPermission, openSettings: permissions.openSettings };
}
