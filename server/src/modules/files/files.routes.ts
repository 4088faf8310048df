import { open } from 'node:fs/promises';
import { z } from 'zod';
import type { FileInfo } from '../../database/models/stored-file.js';
import { requireMembership } from '../../http/authentication.js';
import { addSessionRoute, type ApiRouter, type HttpContext } from '../../http/route.js';
import { streamResponse } from '../../http/stream-response.js';
import { fileInfoSchema, fileParamsSchema, uploadFieldsSchema } from './files.schemas.js';
import { findReadableFile, storeFile } from './files.service.js';
import { receiveUpload } from './receive-upload.js';

async function streamFile({ response, services }: HttpContext, file: FileInfo): Promise<void> {
  const handle = await open(services.fileStorage.getFilePath(file.storageKey));
  // With helmet's nosniff header, these keep a browser from rendering or running the content.
  response.attachment(file.name).set({
    'Content-Type': file.mime,
    'Content-Length': file.sizeBytes,
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Cache-Control': 'no-store, no-transform',
  });
  await streamResponse(response, handle.createReadStream());
}

export function addFileRoutes(router: ApiRouter): void {
  addSessionRoute(
    router,
    {
      operationId: 'uploadFile',
      method: 'post',
      path: '/files',
      status: 201,
      response: fileInfoSchema,
      hasOwnTransaction: true,
      openApi: {
        requestBody: {
          content: {
            'multipart/form-data': { schema: uploadFieldsSchema.extend({ file: z.file() }) },
          },
        },
      },
    },
    ({ session, ...context }) =>
      receiveUpload(context, async (upload) => {
        await requireMembership(session, upload.domainId);
        return storeFile(context.services.fileStorage, session.userId, upload);
      }),
  );

  addSessionRoute(
    router,
    {
      operationId: 'downloadFile',
      method: 'get',
      path: '/files/:storageKey',
      params: fileParamsSchema,
      status: 200,
      openApi: {
        responses: {
          200: {
            description: "The file's bytes",
            content: { 'application/octet-stream': { schema: z.file() } },
          },
        },
      },
    },
    async ({ session, params, ...context }) =>
      streamFile(context, await findReadableFile(session, params.storageKey)),
  );
}
