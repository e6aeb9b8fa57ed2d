export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type FileKind = 'image' | 'imageOrPdf';

export interface Files {
  /** Resolves to null when the customer cancels. */
  pickFile(kind: FileKind): Promise<LocalFile | null>;
  /** Adds `file` to a multipart body. */
  appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}
