import { useMutation } from '@tanstack/react-query';
import type { AxiosProgressEvent } from 'axios';
import { useState } from 'react';
import { api, type Schemas } from '../../../services/api';
import { useDevice } from '../../../services/device';
import type { LocalFile } from '../../../services/device/files';

// 10 MB takes minutes on a weak mobile connection.
const UPLOAD_TIMEOUT_MILLISECONDS = 300_000;

type UploadedDocument = Schemas['DocumentResponse'];
export type DocumentUpload = ReturnType<typeof useFileUpload>;

/** The options of an `api.post` call. Append the route's other fields to `body`. */
export interface UploadRequest {
  body: FormData;
  timeout: number;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

export function useFileUpload(send: (request: UploadRequest, file: LocalFile) => Promise<unknown>) {
  const { files } = useDevice();
  const [progress, setProgress] = useState(0);
  const { mutate, reset, variables, error, isPending } = useMutation({
    async mutationFn(file: LocalFile) {
      setProgress(0);
      const body = new FormData();
      await files.appendFile(body, 'file', file);
      await send(
        {
          body,
          timeout: UPLOAD_TIMEOUT_MILLISECONDS,
          onUploadProgress: (event) => setProgress(event.progress ?? 0),
        },
        file
      );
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

export function postDocument(
  type: UploadedDocument['type'],
  request: UploadRequest
): Promise<UploadedDocument> {
  request.body.append('type', type);
  return api.post('/kyc/documents', request);
}

interface UploadOptions {
  type: UploadedDocument['type'];
  /** The upload stays pending until a returned promise settles, and fails if it rejects. */
  onUploaded: (document: UploadedDocument, file: LocalFile) => unknown;
}

export function useDocumentUpload({ type, onUploaded }: UploadOptions): DocumentUpload {
  return useFileUpload(async (request, file) =>
    onUploaded(await postDocument(type, request), file)
  );
}
