export type PickedFile = {
  name: string;
  /** null when the file's provider reports no size. */
  sizeBytes: number | null;
  /** Decodes the file as UTF-8. Resolves to null when reading fails. */
  readText(): Promise<string | null>;
};

type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'failed' };

export type FilesPort = {
  /** `shared` means only that the share sheet has closed, since it reports no outcome. */
  exportJsonFile(fileName: string, text: string): Promise<'shared' | 'downloaded' | 'failed'>;
  /** Opens the system's file picker. Does not read the file. */
  pickFile(): Promise<PickResult>;
};
