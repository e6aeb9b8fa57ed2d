import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type Tone } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon, IconBadge } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** Replaces the chevron that a pressable row without a value shows. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, value, trailing, onPress } = props;
  const content = (
    <>
      {props.leading ?? (icon && <IconBadge name={icon} tone={props.tone} />)}
      <Column isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={props.subtitleColor ?? 'textMuted'}>
            {subtitle}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text variant="label" color={props.valueColor} align="right" isTabular style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && !value && <Icon name="chevron-right" size={20} color="textMuted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={props.isDisabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: 9,
  },
  value: { maxWidth: '52%' },
});
