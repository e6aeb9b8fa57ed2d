import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { radii, spacing, useTheme } from '../../theme';
import { Column } from './Layout';
import { Text } from './Text';
import { hideToast } from './Toast';

interface SheetProps {
  title?: string;
  /** While true, the customer cannot close the sheet. */
  isBusy?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Opens on mount: render it as `{isOpen && <Sheet onClose={…}>}`. Text fields belong on a screen.
 * It is hidden while another screen covers its own.
 */
export function Sheet(props: SheetProps) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

// The library's own background and handle announce themselves, in English, as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.textMuted }]} />;
}

function PresentedSheet({ title, isBusy, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  // After `dismiss()` on a modal that is not presented, `present()` does nothing; so never call it.
  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    // A toast would cover a cost or a PIN key.
    hideToast();
    modal.current?.present();
    return () => {
      isMounted.current = false;
    };
  }, []);
  useBackHandler(() => !isBusy && onClose());

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={isDark ? 0.7 : 0.5}
        accessibilityLabel={t('common.sheet.dismiss')}
        accessibilityHint=""
        pressBehavior={isBusy ? 0 : 'close'}
      />
    ),
    [isBusy, isDark, t]
  );

  return (
    <BottomSheetModal
      ref={modal}
      // The library also reports the dismissal that follows an unmount.
      onDismiss={() => isMounted.current && onClose()}
      enablePanDownToClose={!isBusy}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView>
        <Column
          gap="lg"
          role="dialog"
          aria-modal
          aria-label={title ?? t('common.sheet.name')}
          onAccessibilityEscape={isBusy ? undefined : onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          {!!title && (
            <Text variant="header" align="center" role="heading">
              {title}
            </Text>
          )}
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    opacity: 0.5,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
