import type { ReactNode } from 'react';
import { ErrorBoundary as LibraryErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Column } from './Layout';
import { StateMessage } from './StateMessage';

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      isFlexible
      justify="center"
      style={[styles.message, { backgroundColor: colors.background }]}
    >
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </Column>
  );
}

/** Wraps each screen, so that a fault in one leaves the others working. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <LibraryErrorBoundary FallbackComponent={CrashMessage}>{children}</LibraryErrorBoundary>;
}

const styles = StyleSheet.create({ message: { padding: spacing.gutter } });
