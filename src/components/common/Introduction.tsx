import { Column } from './Layout';
import { Text } from './Text';

/** The heading and explanation at the top of a form's step. */
export function Introduction({ title, text }: { title: string; text: string }) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{text}</Text>
    </Column>
  );
}
