import buildStringify, { type AnySchema } from 'fast-json-stringify';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

const WRONG_TYPE_MESSAGES: Record<string, string> = {
  number: 'Enter a number.',
  int: 'Enter a whole number.',
  string: 'Enter some text.',
  boolean: 'Use true or false.',
  array: 'Send a list.',
  object: 'Send a JSON object.',
};

/** Words an issue for the user when its schema has no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'This is required.';
  switch (issue.code) {
    case 'invalid_type':
      return WRONG_TYPE_MESSAGES[issue.expected];
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    case 'too_small':
      return issue.origin === 'number' ? `Enter at least ${issue.minimum}.` : undefined;
    case 'too_big':
      return issue.origin === 'number' ? `Enter at most ${issue.maximum}.` : undefined;
    default:
      return undefined;
  }
}

/** Compiles on first use, since compiling every route's schemas would delay the start. */
function compileLazily<Result>(
  schema: z.ZodType,
  compile: (schema: z.ZodType) => Result,
): () => Result {
  let result: Result | undefined;
  return () => (result ??= compile(schema));
}

const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const getSchema = compileLazily(route.schema, z.compile);
  return (input) => validatorCompiler({ ...route, schema: getSchema() })(input);
};

/** Checks a response and drops its undeclared fields. The type provider's serializer cannot use `z.compile`. */
const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const getSchema = compileLazily(schema, z.compile);
  return (body) => JSON.stringify(getSchema().parse(body));
};

function compileStringify(schema: z.ZodType): (body: unknown) => string {
  const jsonSchema = z.toJSONSchema(schema, {
    // This target marks a type as nullable, where the others need a union.
    target: 'openapi-3.0',
    // Without the schemas' ids, so that they are inlined.
    metadata: z.registry(),
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema }) => {
      if (zodSchema instanceof z.ZodDate) {
        Object.assign(jsonSchema, { type: 'string', format: 'date-time' });
      }
    },
  });
  return buildStringify(jsonSchema as AnySchema);
}

/** Takes half the time of `compileSerializer` for thousands of dates, but longer for a schema with a union. */
export const compileBulkSerializer: FastifySerializerCompiler<unknown> = (route) => {
  // Fastify types a route's own compiler as if it received the route's whole schema.
  const schema = route.schema as z.ZodType;
  const getSchema = compileLazily(schema, z.compile);
  const getStringify = compileLazily(schema, compileStringify);
  return (body) => getStringify()(getSchema().parse(body));
};

export const validationPlugin = fastifyPlugin(async (app) => {
  z.config({ customError: describeIssue });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);

  // Many clients send a content type with every request. Fastify would parse the empty body and fail.
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) headers['content-type'] = undefined;
  });
});
