import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { DetailItem } from '../../types/presentation';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Label and value rows, as on a receipt. A value too long for its label's line moves below it. */
export function DetailList({ items }: { items: DetailItem[] }) {
  return (
    <Column gap="sm">
      {items.map(({ label, value, color, isNested }, index) => (
        <Row key={index} align="flex-start" justify="flex-end" isWrapping>
          <Text color="textMuted" style={[styles.label, isNested && styles.nested]}>
            {label}
          </Text>
          <Text variant="label" color={color} align="right" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: '32%' },
  nested: { paddingLeft: spacing.md },
  value: { maxWidth: '100%' },
});
