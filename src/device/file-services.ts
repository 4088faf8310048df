import type { ComponentType } from 'react';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

/**
 * Files on the phone. Each file is alone in its directory, so that it can keep its own name. A
 * directory is a relative path under `documents/`, or under `cache/`, which the system may purge.
 */
export interface FileStore {
  /** Resolves to the file's size in bytes. */
  copyFile: (sourceUri: string, directory: string, name: string) => Promise<number>;
  /** The directory stays empty unless the download completes. */
  downloadFile: (request: DownloadRequest, directory: string, name: string) => Promise<void>;
  findFileUri: (directory: string) => Promise<string | null>;
  appendToFormData: (formData: FormData, fieldName: string, uri: string) => Promise<void>;
  listSubdirectories: (directory: string) => Promise<string[]>;
  removeDirectory: (directory: string) => Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes?: number;
}

/** A cancelled picker resolves to an empty array. */
export interface FilePickers {
  /** Rejects with `camera_unavailable` when the camera is denied or absent. */
  takePhoto: () => Promise<PickedFile[]>;
  pickPhotos: (maxCount: number) => Promise<PickedFile[]>;
  pickDocuments: (maxCount: number, mimeTypes: string[]) => Promise<PickedFile[]>;
  /** Re-encodes an image as an upright JPEG without metadata, at most `maxEdgePixels` long. */
  convertPhoto: (uri: string, maxEdgePixels: number) => Promise<string>;
}

export interface PdfViewProps {
  uri: string;
  label: string;
  onError: () => void;
}

export interface FileServices {
  fileStore: FileStore;
  filePickers: FilePickers;
  shareFile: (uri: string, name: string) => Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
}
