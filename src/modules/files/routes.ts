import type { FileInfo } from '../../api/files/file-info';

export type FileRoutes = {
  FileViewer: { file: FileInfo };
};
