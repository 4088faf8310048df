/** A file that is uploaded before its item's request is sent. */
export interface LocalFile {
  /** Names the file's directory, and stands for its storage key in the request. */
  localKey: string;
  name: string;
  sizeBytes: number;
  /** Set once the file is on the server. */
  storageKey?: string;
}

export interface Transfer {
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}
