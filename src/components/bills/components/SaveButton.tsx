import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../../theme';
import { IconButton, Pill } from '../../common';

// On a narrower screen the label would take the room of the customer's name.
const MIN_LABELLED_WIDTH = 375;

export function SaveButton({ isSaved, onPress }: { isSaved: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const props = {
    icon: isSaved ? 'star' : 'star-outline',
    label: t(isSaved ? 'bills.saved.title' : 'common.save'),
    onPress,
  } as const;
  return width < MIN_LABELLED_WIDTH ? (
    <IconButton {...props} color="accent" style={styles.icon} />
  ) : (
    <Pill {...props} />
  );
}

const styles = StyleSheet.create({ icon: { marginHorizontal: -spacing.md } });
