import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type Tone } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon, IconBadge } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  subtitleLineCount?: number;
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
      <Row isFlexible isWrapping>
        <Column style={styles.description}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="caption"
              color={props.subtitleColor ?? 'textMuted'}
              numberOfLines={props.subtitleLineCount}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {!!value && (
          <Text variant="label" color={props.valueColor} isTabular style={styles.value}>
            {value}
          </Text>
        )}
      </Row>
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
  // A value that would leave the description less than its basis moves below it.
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '42%' },
  value: { maxWidth: '100%' },
});
