import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Column, Row } from './Layout';

const TITLE_WIDTHS = ['70%', '52%', '80%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

export function Skeleton({ width = '100%', height }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii.hero, backgroundColor: colors.surfaceElevated }}
    />
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={40} height={40} />
          <Column isFlexible gap="sm">
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={12} />
            <Skeleton width="34%" height={9} />
          </Column>
          <Skeleton width={70} height={12} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: 58 } });
