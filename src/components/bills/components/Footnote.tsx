import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../common';

export function Footnote({ text }: { text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="information-outline" size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
