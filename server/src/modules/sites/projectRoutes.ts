import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import { createProject, listProjects, requireProject, updateProject } from './projectService.ts';
import {
  newProjectSchema,
  projectChangesSchema,
  projectPageSchema,
  projectSchema,
  siteQuerySchema,
} from './schemas.ts';

export const projectRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/projects',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'listProjects',
        querystring: siteQuerySchema,
        response: { 200: projectPageSchema },
      },
    },
    (request) => listProjects(app.context.db, getCompanyActor(request).company.id, request.query),
  );

  app.post(
    '/projects',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'createProject',
        body: newProjectSchema,
        response: { 200: projectSchema, 201: projectSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await createProject(
        app.context,
        getCompanyActor(request).company.id,
        request.body,
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/projects/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'getProject',
        params: idParamsSchema,
        response: { 200: projectSchema },
      },
    },
    (request) =>
      requireProject(app.context.db, getCompanyActor(request).company.id, request.params.id),
  );

  app.patch(
    '/projects/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'updateProject',
        params: idParamsSchema,
        body: projectChangesSchema,
        response: { 200: projectSchema },
      },
    },
    (request) =>
      updateProject(
        app.context,
        getCompanyActor(request).company.id,
        request.params.id,
        request.body,
      ),
  );
};
