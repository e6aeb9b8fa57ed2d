import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../services/api';
import { palettes, radii } from '../../../theme';
import { formatPhoneNumber } from '../../../utils/formatNumbers';
import { getInitials } from '../../../utils/initials';
import { Column, HeroCard, Row, Text } from '../../common';

export function ProfileCard({ profile }: { profile: Schemas['ProfileResponse'] }) {
  return (
    <HeroCard>
      <Row gap="lg">
        <Column align="center" justify="center" aria-hidden style={styles.avatar}>
          <Text variant="header" color="onAccent" maxFontSizeMultiplier={1.2}>
            {getInitials(profile.fullName)}
          </Text>
        </Column>
        <Column isFlexible>
          <Text variant="header" numberOfLines={2}>
            {profile.fullName}
          </Text>
          <Text color="onHeroMuted">{formatPhoneNumber(profile.phone)}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    backgroundColor: palettes.dark.accent,
  },
});
