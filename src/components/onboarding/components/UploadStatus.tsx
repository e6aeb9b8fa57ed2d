import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../../i18n';
import { isRefusal } from '../../../services/api';
import { Column, Notice, ProgressBar, Text } from '../../common';
import type { DocumentUpload } from '../hooks/useDocumentUpload';

/** The upload's progress, or its error with a retry where the same file can still succeed. */
export function UploadStatus({ upload }: { upload: DocumentUpload }) {
  const { t } = useTranslation();
  if (upload.isPending) {
    const label = t('onboarding.upload.progress', {
      percentage: Math.round(upload.progress * 100),
    });
    return (
      <Column gap="sm">
        <ProgressBar progress={upload.progress} label={label} />
        <Text variant="caption" color="textMuted" align="center" isTabular>
          {label}
        </Text>
      </Column>
    );
  }
  if (!upload.error) {
    return null;
  }
  const retryAction = { label: t('common.tryAgain'), onPress: upload.retry };
  return (
    <Notice
      tone="error"
      text={getErrorText(upload.error)}
      action={isRefusal(upload.error) ? undefined : retryAction}
    />
  );
}
