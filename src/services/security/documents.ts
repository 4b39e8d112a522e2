export interface PickedDocument {
  name: string;
  /** Known before the content is read, so that an oversized file is refused at once. */
  byteCount: number;
  uri: string;
  /** Decodes the content as UTF-8. */
  readText(): Promise<string>;
}

/** Files that enter through the system's file picker or leave through its share sheet. */
export interface Documents {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Shares `text` as `fileName`. It resolves alike whether the user shares or cancels. */
  shareText(fileName: string, text: string): Promise<void>;
  /** Like `shareText` for the generated file at `sourceUri`, which it takes over. */
  shareFile(fileName: string, sourceUri: string): Promise<void>;
  /** Deletes picked and shared copies. A recipient may read one after its share has resolved. */
  deleteTemporaryFiles(): void;
}
