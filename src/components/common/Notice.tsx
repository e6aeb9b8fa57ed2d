import { StyleSheet } from 'react-native';
import { getErrorText } from '../../i18n';
import { applyOpacity, radii, spacing, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/icon';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({ text, title, tone = 'accent', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  return (
    <Row
      align="flex-start"
      gap="sm"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: applyOpacity(colors[tone], 0.12) }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} size={20} color={tone} />
      <Column isFlexible align="flex-start">
        {!!title && <Text variant="label">{title}</Text>}
        <Text color={title ? 'textSecondary' : 'text'}>{text}</Text>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

/** Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="error" text={getErrorText(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
