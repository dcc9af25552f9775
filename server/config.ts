import { z } from 'zod';

const requiredSchema = z.string({ error: 'is missing' });
const numberSchema = z.coerce.number('must be a number');
const positiveIntegerSchema = numberSchema.pipe(z.int().positive());
const listSchema = requiredSchema
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.string()).min(1, 'must list at least one value'));
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges',
});

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverConfigSchema = databaseConfigSchema
  .extend({
    GOOGLE_CLIENT_IDS: listSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: numberSchema.pipe(z.int().min(0).max(65_535)).default(3000),
    DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
    TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).optional(),
    RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(1200),
    ACCOUNT_STORAGE_MB: positiveIntegerSchema.default(10_240),
    OCR_WORKERS: positiveIntegerSchema.default(1),
    OCR_TIMEOUT_MS: positiveIntegerSchema.default(45_000),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.email('must be an e-mail address without a name').optional(),
    MAIL_DAILY_LIMIT: positiveIntegerSchema.default(50),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((config) => (config.SMTP_URL === undefined) === (config.MAIL_FROM === undefined), {
    path: ['MAIL_FROM'],
    error: 'must be set together with SMTP_URL',
    // By default, zod skips a refinement once another variable is invalid.
    when: () => true,
  });
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid variable. An empty one counts as unset. */
export function parseConfig<T>(schema: z.ZodType<T>, environment: Environment): T {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}
