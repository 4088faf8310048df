import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { shareDocument, unshareDocument } from './document-shares.service.js';
import { listDocumentVersions, uploadDocument } from './document-versions.service.js';
import {
  documentParamsSchema,
  documentSchema,
  documentVersionSchema,
  listDocumentsQuerySchema,
  shareParamsSchema,
  updateDocumentSchema,
  uploadDocumentSchema,
} from './documents.schemas.js';
import { deleteDocument, getDocument, listDocuments, updateDocument } from './documents.service.js';

export function addDocumentRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listDocuments',
      method: 'get',
      path: '/domains/:domainId/documents',
      params: domainParamsSchema,
      query: listDocumentsQuerySchema,
      status: 200,
      response: createPageSchema(documentSchema),
    },
    ({ membership, query }) => listDocuments(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'uploadDocument',
      method: 'post',
      path: '/domains/:domainId/documents',
      params: domainParamsSchema,
      body: uploadDocumentSchema,
      status: 201,
      response: documentSchema,
    },
    ({ membership, body }) => uploadDocument(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getDocument',
      method: 'get',
      path: '/domains/:domainId/documents/:documentId',
      params: documentParamsSchema,
      status: 200,
      response: documentSchema,
    },
    ({ membership, params }) => getDocument(membership, params.documentId),
  );

  addRoute(
    router,
    {
      operationId: 'updateDocument',
      method: 'patch',
      path: '/domains/:domainId/documents/:documentId',
      params: documentParamsSchema,
      body: updateDocumentSchema,
      status: 200,
      response: documentSchema,
    },
    ({ membership, params, body }) => updateDocument(membership, params.documentId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteDocument',
      method: 'delete',
      path: '/domains/:domainId/documents/:documentId',
      params: documentParamsSchema,
      status: 204,
    },
    ({ membership, params }) => deleteDocument(membership, params.documentId),
  );

  addRoute(
    router,
    {
      operationId: 'listDocumentVersions',
      method: 'get',
      path: '/domains/:domainId/documents/:documentId/versions',
      params: documentParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(documentVersionSchema),
    },
    ({ membership, params, query }) => listDocumentVersions(membership, params.documentId, query),
  );

  addRoute(
    router,
    {
      operationId: 'shareDocument',
      method: 'put',
      path: '/domains/:domainId/documents/:documentId/shares/:teamId',
      params: shareParamsSchema,
      status: 200,
      response: documentSchema,
    },
    ({ membership, params }) => shareDocument(membership, params.documentId, params.teamId),
  );

  addRoute(
    router,
    {
      operationId: 'unshareDocument',
      method: 'delete',
      path: '/domains/:domainId/documents/:documentId/shares/:teamId',
      params: shareParamsSchema,
      status: 200,
      response: documentSchema,
    },
    ({ membership, params }) => unshareDocument(membership, params.documentId, params.teamId),
  );
}
