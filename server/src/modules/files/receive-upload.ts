import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import multer, { MulterError } from 'multer';
import { ApiError, createValidationError } from '../../http/errors.js';
import type { HttpContext } from '../../http/route.js';
import { LIMITS } from '../../limits.js';
import { uploadFieldsSchema } from './files.schemas.js';

const MULTIPART_LIMITS = { fileSize: LIMITS.fileSizeBytes, files: 1, fields: 5, fieldSize: 4096 };

export interface Upload {
  domainId: string;
  name: string;
  path: string;
  sizeBytes: number;
}

function convertParserError(error: Error): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(413, 'file_too_large', `file exceeds ${LIMITS.fileSizeBytes} bytes`);
  }
  // A failed system call is the server's fault, and any other error is a malformed body.
  throw 'syscall' in error ? error : new ApiError(400, 'bad_request', error.message);
}

/** Streams a multipart upload to a temporary file, which exists only while `handleUpload` runs. */
export async function receiveUpload<Result>(
  { request, response, services }: HttpContext,
  handleUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const parser = multer({
    dest: services.fileStorage.uploadDirectory,
    limits: MULTIPART_LIMITS,
    defParamCharset: 'utf8',
  });
  await promisify(parser.single('file'))(request, response).catch(convertParserError);
  if (!request.file) {
    throw createValidationError([{ path: 'file', message: 'Expected a multipart file part' }]);
  }

  const { path, size, originalname } = request.file;
  try {
    const fields = uploadFieldsSchema.safeParse({
      name: originalname,
      ...(request.body as object),
    });
    if (!fields.success) {
      throw createValidationError(
        fields.error.issues.map((issue) => ({
          path: issue.path.join('.'),
          message: issue.message,
        })),
      );
    }
    return await handleUpload({ ...fields.data, path, sizeBytes: size });
  } finally {
    await rm(path, { force: true });
  }
}
