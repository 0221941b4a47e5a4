import fastifySwagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '../lib/schemas.ts';
import type { RouteAccess } from './authentication.ts';

function getSecurity(access: RouteAccess | undefined): Record<string, string[]>[] {
  if (access === 'public') return [];
  return access === 'ingest_key' ? [{ ingestKey: [] }] : [{ sessionToken: [] }];
}

export const openApiPlugin = fastifyPlugin(async (app) => {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Drumway API', version: '1.4.0' },
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          ingestKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: (document) => {
      const access = document.route.config?.access;
      const schema = {
        ...document.schema,
        response: { ...(document.schema.response as object), default: errorResponseSchema },
        security: getSecurity(access),
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema });
    },
    transformObject: jsonSchemaTransformObject,
  });
});
