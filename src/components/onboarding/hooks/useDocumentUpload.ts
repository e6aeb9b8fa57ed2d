import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, type Schemas } from '../../../services/api';
import { useDevice } from '../../../services/device';
import type { LocalFile } from '../../../services/device/files';

// 10 MB takes minutes on a weak mobile connection.
const UPLOAD_TIMEOUT_MILLISECONDS = 300_000;

export type UploadedDocument = Schemas['DocumentResponse'];

interface UploadOptions {
  type: UploadedDocument['type'];
  /** The upload stays pending until a returned promise settles, and fails if it rejects. */
  onUploaded: (document: UploadedDocument, file: LocalFile) => unknown;
}

export type DocumentUpload = ReturnType<typeof useDocumentUpload>;

export function useDocumentUpload({ type, onUploaded }: UploadOptions) {
  const { files } = useDevice();
  const [progress, setProgress] = useState(0);
  const { mutate, reset, variables, error, isPending } = useMutation({
    async mutationFn(file: LocalFile) {
      setProgress(0);
      const body = new FormData();
      body.append('type', type);
      await files.appendFile(body, 'file', file);
      const document = await api.post('/kyc/documents', {
        body,
        timeout: UPLOAD_TIMEOUT_MILLISECONDS,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      });
      await onUploaded(document, file);
    },
  });
  return {
    start: (file: LocalFile) => mutate(file),
    /** Sends the last file again. */
    retry: () => variables && mutate(variables),
    reset,
    file: variables,
    /** From 0 to 1. */
    progress,
    isPending,
    error,
  };
}
