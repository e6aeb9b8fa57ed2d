import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Column, IconBadge, Text, type StateMessageProps } from '../../common';

/** The top of a screen that ends a flow. */
export function ResultHeading({ icon, tone, title, text }: Omit<StateMessageProps, 'action'>) {
  return (
    <Column align="center" gap="md" style={styles.heading}>
      <IconBadge name={icon} tone={tone} size={84} />
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
