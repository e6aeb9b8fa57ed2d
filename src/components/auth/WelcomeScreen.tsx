import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useAppNavigation';
import { getLanguage } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { usePreferences } from '../../services/preferences';
import { useSession } from '../../services/session';
import { DarkSurfaceContext, heroGradients, palettes, spacing } from '../../theme';
import {
  Button,
  Column,
  ListRow,
  Logo,
  Notice,
  Pill,
  Row,
  Screen,
  StarBackdrop,
  Text,
} from '../common';
import { usePublicLink } from './hooks/usePublicLink';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isFocused = useIsFocused();
  const endReason = useSession((state) => state.endReason);
  const publicLink = usePublicLink();
  const toggleLanguage = () =>
    usePreferences.setState({ language: getLanguage() === 'id' ? 'en' : 'id' });

  const footer = (
    <>
      <Button label={t('onboarding.title')} onPress={() => navigation.navigate('OpenAccount')} />
      <Button
        variant="secondary"
        label={t('auth.activate')}
        onPress={() => navigation.navigate('Activation')}
      />
      <Row justify={publicLink ? 'space-between' : 'center'} style={styles.links}>
        <Button
          variant="link"
          label={t('auth.signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
        {publicLink && (
          <Button
            variant="quiet"
            icon={publicLink.icon}
            label={t(publicLink.labelKey)}
            onPress={() => openLink(publicLink.link)}
          />
        )}
      </Row>
    </>
  );

  return (
    <DarkSurfaceContext value>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        backdrop={
          <StarBackdrop
            startColor={heroGradients.banking[0]}
            endColor={palettes.dark.background}
            fade="bottom"
          />
        }
        footer={footer}
      >
        <Row justify="flex-end" style={styles.language}>
          <Pill
            tone="onHero"
            icon="translate"
            label={t('common.languageName')}
            onPress={toggleLanguage}
          />
        </Row>
        <Column justify="center" gap="lg" style={styles.introduction}>
          <Logo size={76} />
          <Column gap="xs">
            <Text variant="amount" role="heading">
              Wafira
            </Text>
            <Text color="textSecondary" style={styles.tagline}>
              {t('auth.welcome.tagline')}
            </Text>
          </Column>
          {endReason && endReason !== 'signed_out' ? (
            <Notice tone="warning" text={t(`auth.sessionEnded.${endReason}`)} />
          ) : (
            <Column>
              <ListRow
                icon="card-account-details-outline"
                title={t('auth.welcome.noBranch')}
                subtitle={t('auth.welcome.noBranchText')}
              />
              <ListRow
                icon="scale-balance"
                tone="gold"
                title={t('auth.welcome.clearContract')}
                subtitle={t('auth.welcome.clearContractText')}
              />
            </Column>
          )}
        </Column>
      </Screen>
    </DarkSurfaceContext>
  );
}

const styles = StyleSheet.create({
  language: { marginTop: spacing.lg },
  introduction: { flexGrow: 1 },
  tagline: { fontSize: 18, lineHeight: 26 },
  links: { flexWrap: 'wrap', marginBottom: -spacing.sm },
});
