import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../i18n';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../../types/icon';
import { Button, type ButtonProps } from './Button';
import { IconBadge } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: ButtonProps;
}

/** An empty, error or result state: what happened, and what to do next. */
export function StateMessage({ icon, tone, title, text, action }: StateMessageProps) {
  return (
    <Column align="center" gap="md" style={styles.container}>
      <IconBadge name={icon} tone={tone} size={60} />
      <Column gap="xs" style={styles.texts}>
        <Text variant="section" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {text}
        </Text>
      </Column>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      text={getErrorText(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl },
  texts: { maxWidth: 330 },
  action: { minWidth: 180, marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
