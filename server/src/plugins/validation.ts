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
function compileLazily(schema: z.ZodType): () => z.ZodType {
  let compiledSchema: z.ZodType | undefined;
  return () => (compiledSchema ??= z.compile(schema));
}

const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const getSchema = compileLazily(route.schema);
  return (input) => validatorCompiler({ ...route, schema: getSchema() })(input);
};

/** Checks a response and drops its undeclared fields. The type provider's serializer cannot use `z.compile`. */
const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const getSchema = compileLazily(schema);
  return (body) => JSON.stringify(getSchema().parse(body));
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
