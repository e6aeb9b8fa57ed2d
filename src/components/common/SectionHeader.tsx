import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between">
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  // Keeps the full touch target without making the header taller.
  action: { marginVertical: -spacing.md },
});
