import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../src/components/common';
import type { QrScannerProps } from '../../src/services/device/qrScanner';
import { useFakeDevice } from './fakeDevice';

const FRAME_INTERVAL_MILLISECONDS = 100;

/** Reports the visible code on every frame, as a real camera does. */
export function QrScanner({ isActive, isTorchOn, onScan }: QrScannerProps) {
  const payload = useFakeDevice((state) => state.visibleQrCode);
  const handleScan = useEffectEvent(onScan);
  useEffect(() => {
    if (!isActive || payload === null) {
      return undefined;
    }
    const timer = setInterval(() => handleScan(payload), FRAME_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [isActive, payload]);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.picture,
        { backgroundColor: isTorchOn ? '#6b6458' : '#2e2b27' },
      ]}
    >
      {payload !== null && <Icon name="qrcode" size={220} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', paddingBottom: 32 },
});
