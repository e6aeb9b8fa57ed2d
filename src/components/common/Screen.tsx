import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { Column } from './Layout';
import { ErrorNotice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** `scroll` adds gutters and gaps; `fill` leaves both, and scrolling, to a list or a camera. */
  layout?: 'scroll' | 'fill';
  /** The primary button, kept above the keyboard. */
  footer?: ReactNode;
  /** The error of the footer's action. It shows above the footer, so that it is never out of view. */
  error?: unknown;
  /** Drawn behind everything, under the status bar too. */
  backdrop?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const {
    title,
    layout = 'scroll',
    footer,
    error,
    backdrop,
    onRefresh,
    children,
    ...headerProps
  } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = headerProps.kind === 'tab' ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and so does not resize the window: both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop}
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
        <OfflineBanner />
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {layout === 'scroll' ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && (
          <Column gap="md" style={styles.footer}>
            <ErrorNotice error={error} />
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gutter,
  },
});
