import { isImage, isPdf, type FileInfo } from '../../api/files/file-info';
import type { IconTileProps } from '../IconTile';

const APPEARANCES_BY_EXTENSION: [RegExp, IconTileProps][] = [
  [/\.(xlsx?|csv|ods|numbers)$/i, { icon: 'grid', tone: 'success' }],
  [/\.(docx?|odt|rtf|txt|pages)$/i, { icon: 'document', tone: 'info' }],
  [/\.(pptx?|odp|key)$/i, { icon: 'easel', tone: 'warning' }],
  [/\.(mp4|mov|webm)$/i, { icon: 'videocam', tone: 'accent' }],
  [/\.(zip|7z|gz|rar)$/i, { icon: 'archive', tone: 'neutral' }],
];

export function getFileAppearance(file: Pick<FileInfo, 'name' | 'mime'>): IconTileProps {
  if (isPdf(file)) {
    return { icon: 'document-text', tone: 'danger' };
  }
  if (isImage(file)) {
    return { icon: 'image', tone: 'accent' };
  }
  return (
    APPEARANCES_BY_EXTENSION.find(([pattern]) => pattern.test(file.name))?.[1] ?? {
      icon: 'document',
      tone: 'neutral',
    }
  );
}
