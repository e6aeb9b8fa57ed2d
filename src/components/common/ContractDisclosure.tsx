import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { Contract } from '../../types/presentation';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A contract's (akad's) name, which expands in place to its terms. */
export function ContractDisclosure({ contract }: { contract: Contract }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Icon name="scale-balance" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.name}>
          {contract.name}
        </Text>
        <Button
          variant="link"
          label={t(isExpanded ? 'common.contract.hide' : 'common.contract.read')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      </Row>
      {isExpanded &&
        contract.paragraphs.map((paragraph) => (
          <Text key={paragraph} color="textSecondary">
            {paragraph}
          </Text>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, toggle: { marginVertical: -spacing.md } });
