import { lightFormat } from 'date-fns/lightFormat';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../utils/app-error';
import type { FilePickers, PickedFile } from './file-services';

const JPEG_QUALITY = 0.85;

function buildPhotoName(): string {
  return `${lightFormat(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`;
}

function rejectCamera(reason: unknown): never {
  throw new AppError({
    code: 'camera_unavailable',
    message: `Cannot open the camera: ${String(reason)}`,
  });
}

async function takePhoto(): Promise<PickedFile[]> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) {
    rejectCamera(`permission is ${permission.status}`);
  }
  const { assets } = await launchCameraAsync({ mediaTypes: 'images' }).catch(rejectCamera);
  return (assets ?? []).map(({ uri }) => ({ uri, name: buildPhotoName(), mime: 'image/jpeg' }));
}

// The system's photo picker needs no permission on either platform.
async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? buildPhotoName(),
    mime: mimeType ?? 'image/jpeg',
  }));
}

async function pickDocuments(maxCount: number, mimeTypes: string[]): Promise<PickedFile[]> {
  // The copy turns Android's content:// URI, whose permission expires, into a file.
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: maxCount > 1,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mime: mimeType || 'application/octet-stream',
    sizeBytes: size,
  }));
}

async function convertPhoto(uri: string, maxEdgePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Loading applies the EXIF orientation, so these are the upright dimensions.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxEdgePixels) {
    context.resize(
      original.width > original.height ? { width: maxEdgePixels } : { height: maxEdgePixels },
    );
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [original, image, context].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}

export const nativeFilePickers: FilePickers = {
  takePhoto,
  pickPhotos,
  pickDocuments,
  convertPhoto,
};
