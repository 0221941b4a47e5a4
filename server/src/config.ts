import { z } from 'zod';

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** An empty list trusts no proxy. */
function isProxyList(list: string): boolean {
  return (
    list === '' || list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success)
  );
}

const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a PostgreSQL URL such as postgres://user:password@host:5432/drumway',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(100).max(3_600_000).default(5_000),
  HOST: z.string().min(1).default('127.0.0.1'),
  // Coercion alone would read a blank value as 0, which listens on a random port.
  PORT: z
    .string()
    .trim()
    .min(1, 'must not be blank')
    .transform(Number)
    .pipe(z.int().min(0).max(65535))
    .default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .refine(isProxyList, 'must be comma-separated addresses or CIDR ranges')
    .default('loopback'),
  ACCOUNT_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1_200),
  INGEST_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(120_000),
  POSITION_RETENTION_DAYS: z.coerce.number().int().min(1).default(90),
});

export type Config = z.infer<typeof configSchema>;

export function loadConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
