import { Text } from 'react-native';

/** `files` maps each directory to the URI of its file. */
export function createFakeFileServices() {
  const files = new Map();
  const findDirectories = (parent) =>
    [...files.keys()].filter((directory) => `${directory}/`.startsWith(`${parent}/`));
  return {
    fileStore: {
      files,
      copyFile: async (_sourceUri, directory, name) => {
        files.set(directory, `file:///${directory}/${name}`);
        return 1000;
      },
      downloadFile: jest.fn(
        async (_request, directory, name) =>
          void files.set(directory, `file:///${directory}/${name}`),
      ),
      findFileUri: async (directory) => files.get(directory) ?? null,
      appendToFormData: async (formData, fieldName, uri) => formData.append(fieldName, uri),
      listSubdirectories: async (parent) =>
        findDirectories(parent).map(
          (directory) => directory.slice(parent.length + 1).split('/')[0],
        ),
      removeDirectory: async (parent) =>
        findDirectories(parent).forEach((directory) => files.delete(directory)),
    },
    filePickers: {
      takePhoto: jest
        .fn()
        .mockResolvedValue([{ uri: 'file:///camera.jpg', name: 'camera.jpg', mime: 'image/jpeg' }]),
      pickPhotos: jest
        .fn()
        .mockResolvedValue([{ uri: 'file:///photo.heic', name: 'photo.heic', mime: 'image/heic' }]),
      pickDocuments: jest
        .fn()
        .mockResolvedValue([
          { uri: 'file:///plan.pdf', name: 'plan.pdf', mime: 'application/pdf', sizeBytes: 1000 },
        ]),
      convertPhoto: jest.fn().mockResolvedValue('file:///converted.jpg'),
    },
    shareFile: jest.fn().mockResolvedValue(),
    PdfView: ({ label }) => <Text>PDF view of {label}</Text>,
  };
}
