import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  createFolderSchema,
  folderParamsSchema,
  folderSchema,
  updateFolderSchema,
} from './folders.schemas.js';
import {
  createFolder,
  deleteFolder,
  getFolder,
  listFolders,
  updateFolder,
} from './folders.service.js';

export function addFolderRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listFolders',
      method: 'get',
      path: '/domains/:domainId/folders',
      params: domainParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(folderSchema),
    },
    ({ membership, query }) => listFolders(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createFolder',
      method: 'post',
      path: '/domains/:domainId/folders',
      params: domainParamsSchema,
      body: createFolderSchema,
      status: 201,
      response: folderSchema,
    },
    ({ membership, body }) => createFolder(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getFolder',
      method: 'get',
      path: '/domains/:domainId/folders/:folderId',
      params: folderParamsSchema,
      status: 200,
      response: folderSchema,
    },
    ({ membership, params }) => getFolder(membership, params.folderId),
  );

  addRoute(
    router,
    {
      operationId: 'updateFolder',
      method: 'patch',
      path: '/domains/:domainId/folders/:folderId',
      params: folderParamsSchema,
      body: updateFolderSchema,
      status: 200,
      response: folderSchema,
    },
    ({ membership, params, body }) => updateFolder(membership, params.folderId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteFolder',
      method: 'delete',
      path: '/domains/:domainId/folders/:folderId',
      params: folderParamsSchema,
      status: 204,
    },
    ({ membership, params }) => deleteFolder(membership, params.folderId),
  );
}
