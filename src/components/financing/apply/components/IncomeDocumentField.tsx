import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  FieldFrame,
  ListRow,
  Row,
  type FormFieldProps,
} from '../../../common';
import { UploadStatus } from '../../../onboarding';
import type { IncomeDocument } from '../hooks/useIncomeDocument';

/** Its form value is the uploaded document's id. */
export function IncomeDocumentField<Values extends FieldValues, Output>({
  incomeDocument,
  ...fieldProps
}: FormFieldProps<Values, Output> & { incomeDocument: IncomeDocument }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(fieldProps);
  const { name, upload, pickDocument, pickPhoto, pickError, setIsCapturing } = incomeDocument;
  const buttonProps = {
    variant: 'secondary',
    needsConnection: true,
    isDisabled: upload.isPending,
    style: styles.button,
  } as const;
  return (
    <FieldFrame
      label={t('financing.applications.form.document')}
      hint={t('financing.applications.form.documentHint')}
      error={fieldState.error?.message}
    >
      {!!field.value && (
        <Card isList>
          <ListRow
            icon="file-check-outline"
            tone="success"
            title={name ?? t('financing.applications.form.earlierDocument')}
            subtitle={t('financing.applications.form.documentUploaded')}
          />
        </Card>
      )}
      <UploadStatus upload={upload} />
      <ErrorNotice error={pickError} />
      <Column gap="md">
        <Row>
          <Button
            {...buttonProps}
            icon="paperclip"
            label={t('financing.applications.form.pickFile')}
            onPress={pickDocument}
          />
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={t('financing.applications.form.takePhoto')}
            onPress={() => setIsCapturing(true)}
          />
        </Row>
        <Button
          {...buttonProps}
          icon="image-outline"
          label={t('financing.applications.form.pickPhoto')}
          onPress={pickPhoto}
        />
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
