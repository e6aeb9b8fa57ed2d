import { StyleSheet } from 'react-native';
import { useTheme } from '../../../theme';
import { Column, Logo } from '../../common';

export function PrivacyCover() {
  const backgroundColor = useTheme().colors.background;
  return (
    <Column align="center" justify="center" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Logo size={76} />
    </Column>
  );
}
