import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../../lib/pagination.ts';
import { idParamsSchema } from '../../../lib/schemas.ts';
import { getCompanyActor } from '../../../plugins/authentication.ts';
import {
  gradeListSchema,
  newTaskSchema,
  taskChangesSchema,
  taskCompletionSchema,
  taskTotalsQuerySchema,
  taskListQuerySchema,
  taskSchema,
  taskTotalsSchema,
} from './schemas.ts';
import { getTaskTotals, listGrades, listTasks } from './taskListService.ts';
import { getTask } from './taskQueries.ts';
import { cancelTask, completeTask, createTask, updateTask } from './taskService.ts';

const config = { access: 'dispatch' } as const;
const singleTaskSchema = { params: idParamsSchema, response: { 200: taskSchema } };

export const taskRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/tasks',
    {
      config,
      schema: {
        operationId: 'listTasks',
        querystring: taskListQuerySchema,
        response: { 200: createPageSchema(taskSchema).meta({ id: 'TaskPage' }) },
      },
    },
    (request) => listTasks(context, getCompanyActor(request).company, request.query),
  );

  app.get(
    '/tasks/totals',
    {
      config,
      schema: {
        operationId: 'getTaskTotals',
        querystring: taskTotalsQuerySchema,
        response: { 200: taskTotalsSchema },
      },
    },
    (request) => getTaskTotals(context, getCompanyActor(request).company, request.query),
  );

  app.get(
    '/grades',
    { config, schema: { operationId: 'listGrades', response: { 200: gradeListSchema } } },
    async (request) => ({
      items: await listGrades(context.db, getCompanyActor(request).company.id),
    }),
  );

  app.post(
    '/tasks',
    {
      config,
      schema: {
        operationId: 'createTask',
        body: newTaskSchema,
        response: { 200: taskSchema, 201: taskSchema },
      },
    },
    async (request, reply) => {
      const { company } = getCompanyActor(request);
      const { statusCode, entity } = await createTask(context, company, request.body);
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/tasks/:id',
    { config, schema: { operationId: 'getTask', ...singleTaskSchema } },
    (request) => getTask(context.db, getCompanyActor(request).company.id, request.params.id),
  );

  app.patch(
    '/tasks/:id',
    { config, schema: { operationId: 'updateTask', body: taskChangesSchema, ...singleTaskSchema } },
    (request) => updateTask(context, getCompanyActor(request), request.params.id, request.body),
  );

  app.post(
    '/tasks/:id/complete',
    {
      config,
      schema: {
        operationId: 'completeTask',
        body: taskCompletionSchema.nullish(),
        ...singleTaskSchema,
      },
    },
    (request) =>
      completeTask(context, getCompanyActor(request), request.params.id, request.body ?? {}),
  );

  app.post(
    '/tasks/:id/cancel',
    { config, schema: { operationId: 'cancelTask', ...singleTaskSchema } },
    (request) => cancelTask(context, getCompanyActor(request), request.params.id),
  );
};
