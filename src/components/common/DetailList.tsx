import { StyleSheet } from 'react-native';
import type { DetailItem } from '../../types/presentation';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Label and value rows, as on a receipt. */
export function DetailList({ items }: { items: DetailItem[] }) {
  return (
    <Column gap="sm">
      {items.map(({ label, value, color }, index) => (
        <Row key={index} align="flex-start" justify="space-between">
          <Text color="textMuted" style={styles.label}>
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

const styles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '66%' } });
