import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../../../theme';
import { formatDateTime } from '../../../../utils/formatDates';
import { Card, Column, IconBadge, Row, Text } from '../../../common';
import type { Application, ApplicationStatus } from '../../types';
import { STATUS_STYLES } from '../statusStyles';

const UPCOMING_STATUSES: Partial<Record<ApplicationStatus, ApplicationStatus[]>> = {
  submitted: ['reviewing', 'approved', 'disbursed'],
  reviewing: ['approved', 'disbursed'],
  approved: ['disbursed'],
};

/** Past statuses with their times, then the ones still to come. */
export function Timeline({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const steps = [
    ...application.events,
    ...(UPCOMING_STATUSES[application.status] ?? []).map((status) => ({ status, createdAt: null })),
  ];
  return (
    <Card>
      {steps.map(({ status, createdAt }, index) => {
        const { icon, tone } = STATUS_STYLES[status];
        const isLast = index === steps.length - 1;
        return (
          <Row key={status} align="stretch">
            <Column align="center">
              <IconBadge
                name={createdAt ? icon : 'circle-small'}
                tone={createdAt ? tone : 'textMuted'}
                size={28}
              />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </Column>
            <Column isFlexible style={[styles.step, isLast && styles.lastStep]}>
              <Text variant={createdAt ? 'label' : 'body'} color={createdAt ? 'text' : 'textMuted'}>
                {t(`financing.applications.statuses.${status}`)}
              </Text>
              {!!createdAt && (
                <Text variant="caption" color="textMuted">
                  {formatDateTime(createdAt)}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  step: { paddingTop: 3, paddingBottom: spacing.md },
  lastStep: { paddingBottom: 0 },
});
