import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { commentSchema, createCommentSchema } from '../comments/comments.schemas.js';
import { deleteChecklistItem, putChecklistItem, updateChecklistItem } from './checklist.service.js';
import { addTaskAttachment, deleteTaskAttachment } from './task-attachments.service.js';
import { createTaskComment, listTaskComments } from './task-comments.service.js';
import {
  addAttachmentSchema,
  attachmentParamsSchema,
  attachmentSchema,
  checklistItemParamsSchema,
  createTaskSchema,
  listTasksQuerySchema,
  putChecklistItemSchema,
  taskParamsSchema,
  taskSchema,
  updateChecklistItemSchema,
  updateTaskSchema,
} from './tasks.schemas.js';
import { createTask, deleteTask, getTask, listTasks, updateTask } from './tasks.service.js';

export function addTaskRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listTasks',
      method: 'get',
      path: '/domains/:domainId/tasks',
      params: domainParamsSchema,
      query: listTasksQuerySchema,
      status: 200,
      response: createPageSchema(taskSchema),
    },
    ({ membership, query }) => listTasks(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createTask',
      method: 'post',
      path: '/domains/:domainId/tasks',
      params: domainParamsSchema,
      body: createTaskSchema,
      status: 201,
      response: taskSchema,
    },
    ({ membership, body }) => createTask(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getTask',
      method: 'get',
      path: '/domains/:domainId/tasks/:taskId',
      params: taskParamsSchema,
      status: 200,
      response: taskSchema,
    },
    ({ membership, params }) => getTask(membership, params.taskId),
  );

  addRoute(
    router,
    {
      operationId: 'updateTask',
      method: 'patch',
      path: '/domains/:domainId/tasks/:taskId',
      params: taskParamsSchema,
      body: updateTaskSchema,
      status: 200,
      response: taskSchema,
    },
    ({ membership, params, body }) => updateTask(membership, params.taskId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteTask',
      method: 'delete',
      path: '/domains/:domainId/tasks/:taskId',
      params: taskParamsSchema,
      status: 204,
    },
    ({ membership, params }) => deleteTask(membership, params.taskId),
  );

  addRoute(
    router,
    {
      operationId: 'putChecklistItem',
      method: 'put',
      path: '/domains/:domainId/tasks/:taskId/checklist/:itemId',
      params: checklistItemParamsSchema,
      body: putChecklistItemSchema,
      status: 200,
      response: taskSchema,
    },
    ({ membership, params, body }) =>
      putChecklistItem(membership, params.taskId, { id: params.itemId, ...body }),
  );

  addRoute(
    router,
    {
      operationId: 'updateChecklistItem',
      method: 'patch',
      path: '/domains/:domainId/tasks/:taskId/checklist/:itemId',
      params: checklistItemParamsSchema,
      body: updateChecklistItemSchema,
      status: 200,
      response: taskSchema,
    },
    ({ membership, params, body }) =>
      updateChecklistItem(membership, params.taskId, params.itemId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteChecklistItem',
      method: 'delete',
      path: '/domains/:domainId/tasks/:taskId/checklist/:itemId',
      params: checklistItemParamsSchema,
      status: 200,
      response: taskSchema,
    },
    ({ membership, params }) => deleteChecklistItem(membership, params.taskId, params.itemId),
  );

  addRoute(
    router,
    {
      operationId: 'listTaskComments',
      method: 'get',
      path: '/domains/:domainId/tasks/:taskId/comments',
      params: taskParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(commentSchema),
    },
    ({ membership, params, query }) => listTaskComments(membership, params.taskId, query),
  );

  addRoute(
    router,
    {
      operationId: 'createTaskComment',
      method: 'post',
      path: '/domains/:domainId/tasks/:taskId/comments',
      params: taskParamsSchema,
      body: createCommentSchema,
      status: 201,
      response: commentSchema,
    },
    ({ membership, params, body }) => createTaskComment(membership, params.taskId, body),
  );

  addRoute(
    router,
    {
      operationId: 'listTaskAttachments',
      method: 'get',
      path: '/domains/:domainId/tasks/:taskId/attachments',
      params: taskParamsSchema,
      status: 200,
      response: createPageSchema(attachmentSchema),
    },
    async ({ membership, params }) => ({
      items: (await getTask(membership, params.taskId)).attachments,
      nextCursor: null,
    }),
  );

  addRoute(
    router,
    {
      operationId: 'addTaskAttachment',
      method: 'post',
      path: '/domains/:domainId/tasks/:taskId/attachments',
      params: taskParamsSchema,
      body: addAttachmentSchema,
      status: 201,
      response: taskSchema,
    },
    ({ membership, params, body }) => addTaskAttachment(membership, params.taskId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteTaskAttachment',
      method: 'delete',
      path: '/domains/:domainId/tasks/:taskId/attachments/:attachmentId',
      params: attachmentParamsSchema,
      status: 200,
      response: taskSchema,
    },
    ({ membership, params }) =>
      deleteTaskAttachment(membership, params.taskId, params.attachmentId),
  );
}
