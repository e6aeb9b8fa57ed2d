import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../../services/device';
import { useDocumentUpload } from '../../../onboarding';

export type IncomeDocument = ReturnType<typeof useIncomeDocument>;

/** Uploads the income document from the file picker or the camera, and reports its id. */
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
    mutationFn: () => files.pickFile('imageOrPdf'),
    onSuccess: (file) => file && upload.start(file),
  });
  return {
    name,
    upload,
    isCapturing,
    setIsCapturing,
    pickFile: picking.mutate,
    pickError: picking.error,
  };
}
