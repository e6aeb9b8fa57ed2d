import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { spacing } from '../../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A tab has a large title, no back button, and the tab bar below it. */
  kind?: 'back' | 'close' | 'tab';
  /** Defaults to going back. */
  onBack?: () => void;
  headerAction?: ReactNode;
  step?: { number: number; count: number };
}

/**
 * Makes Android's back button go back one step of a flow, as the header's button does.
 * Disables iOS's back swipe, which would leave the whole flow.
 */
function StepBackHandler({ onBack }: { onBack: () => void }) {
  const navigation = useNavigation();
  useBackHandler(onBack);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  return null;
}

export function ScreenHeader({
  title,
  kind = 'back',
  onBack,
  headerAction,
  step,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTab = kind === 'tab';
  const stepLabel = step && t('common.step', { stepNumber: step.number, stepCount: step.count });
  return (
    <>
      {onBack && isFocused && <StepBackHandler onBack={onBack} />}
      <Row gap="xs" style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            icon={kind === 'close' ? 'close' : 'arrow-left'}
            label={t(`common.${kind}`)}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <Text
          variant={isTab ? 'title' : 'header'}
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAction}
      </Row>
      {step && stepLabel && (
        <Column gap="sm" style={styles.step}>
          <ProgressBar progress={step.number / step.count} label={stepLabel} />
          <Text variant="caption" color="textMuted">
            {stepLabel}
          </Text>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.sm },
  tabHeader: { minHeight: 68, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  step: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
