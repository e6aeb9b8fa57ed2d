import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../../services/device';
import type { LocalFile } from '../../../../services/device/files';
import { useDocumentUpload } from '../../../onboarding';

export type IncomeDocument = ReturnType<typeof useIncomeDocument>;

/** Uploads the income document from a file, the photo library or the camera, and reports its id. */
export function useIncomeDocument(onUploaded: (documentId: string) => void) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [name, setName] = useState<string>();
  const [isCapturing, setIsCapturing] = useState(false);
  const upload = useDocumentUpload({
    type: 'income_proof',
    onUploaded(document, file) {
      setName(isCapturing ? t('financing.applications.form.photo') : file.name);
      setIsCapturing(false);
      onUploaded(document.id);
    },
  });
  const picking = useMutation({
    mutationFn: (pick: () => Promise<LocalFile | null>) => pick(),
    onSuccess: (file) => file && upload.start(file),
  });
  return {
    name,
    upload,
    isCapturing,
    setIsCapturing,
    pickDocument: () => picking.mutate(files.pickDocument),
    pickPhoto: () => picking.mutate(files.pickPhoto),
    pickError: picking.error,
  };
}
