import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Column, Skeleton } from '../../common';

export function AyahSkeleton() {
  const { t } = useTranslation();
  return (
    <Column gap="xl" role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {[1, 2, 3].map((ayahNumber) => (
        <Column key={ayahNumber} gap="md">
          <Skeleton width={38} height={38} />
          <Column align="flex-end">
            <Skeleton width="75%" height={40} />
          </Column>
          <Skeleton height={12} />
          <Skeleton width="60%" height={12} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
