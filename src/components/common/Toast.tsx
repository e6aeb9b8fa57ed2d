import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { useDevice } from '../../services/device';
import { radii, spacing } from '../../theme';

const TOAST_DURATION_MILLISECONDS = 3_000;

const useToast = create(() => ({ text: '', isVisible: false }));

/** Briefly confirms an action that changes nothing on screen. */
export function showToast(text: string): void {
  useToast.setState({ text, isVisible: true });
}

export function hideToast(): void {
  useToast.setState({ isVisible: false });
}

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  return (text) => {
    sharing.copyText(text);
    showToast(t('common.copied'));
  };
}

export function ToastHost() {
  const { text, isVisible } = useToast();
  return (
    <Snackbar
      visible={isVisible}
      duration={TOAST_DURATION_MILLISECONDS}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a screen's primary button.
  wrapper: { bottom: 84 },
  toast: { marginHorizontal: spacing.gutter, borderRadius: radii.control },
});
