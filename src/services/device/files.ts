export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Each picker resolves to null when the customer cancels, and needs no permission. */
export interface Files {
  /** Opens the photo library, and resolves to a JPEG or PNG whatever the photo's own format. */
  pickPhoto(): Promise<LocalFile | null>;
  /** Opens the file browser, for a PDF, JPEG or PNG. */
  pickDocument(): Promise<LocalFile | null>;
  /** Adds `file` to a multipart body. */
  appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Deletes the photos, receipts and statements that the camera, pickers and sharing wrote. */
  deleteTemporaryFiles(): Promise<void>;
}
