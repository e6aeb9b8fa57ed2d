import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, spacing, useTheme } from '../../theme';
import { Column, Notice, Row, Screen, SegmentedTabs, Text } from '../common';

const TOPICS = ['registration', 'hajj', 'umrah'] as const;

const STEPS = {
  registration: ['save', 'validate', 'register', 'queue', 'settle'],
  hajj: ['hajjIhram', 'arafah', 'muzdalifah', 'aqabah', 'mina', 'ifadah', 'farewell'],
  umrah: ['umrahIhram', 'tawaf', 'sai', 'tahallul'],
} as const;

export function PilgrimageGuideScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('registration');
  const steps = STEPS[topic];
  return (
    <Screen title={t('hajj.guide.title')}>
      <SegmentedTabs
        options={TOPICS.map((value) => ({ value, label: t(`hajj.guide.topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      <Column>
        {steps.map((step, index) => (
          <Row key={step} align="stretch">
            <Column align="center">
              <View
                style={[styles.number, { backgroundColor: applyOpacity(colors.success, 0.14) }]}
              >
                <Text variant="label" color="success">
                  {index + 1}
                </Text>
              </View>
              {index < steps.length - 1 && (
                <View style={[styles.line, { backgroundColor: colors.border }]} />
              )}
            </Column>
            <Column isFlexible gap="xs" style={styles.step}>
              <Text variant="rowTitle" role="heading">
                {t(`hajj.guide.steps.${step}.title`)}
              </Text>
              <Text color="textSecondary">{t(`hajj.guide.steps.${step}.text`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Notice text={t('hajj.guide.note')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 2 },
  step: { paddingTop: spacing.xs, paddingBottom: spacing.gutter },
});
