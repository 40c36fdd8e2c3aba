import * as z from 'zod';

const databaseSchema = z.object({
  DATABASE_URL: z
    .string('is not set')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
});

const serverSchema = databaseSchema.extend({
  JWT_SECRET: z
    .string('is not set')
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 8,
      'is too weak: use at least 32 random characters',
    ),
  MEDIA_DIR: z.string('is not set').min(1, 'is not set'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY: z.string().optional(),
});

export type Config = z.infer<typeof serverSchema>;
export const CONFIG = Symbol('config');

function read<T>(schema: z.ZodType<T>): T {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
  );
}

export function readConfig(): Config {
  return read(serverSchema);
}

export function readDatabaseUrl(): string {
  return read(databaseSchema).DATABASE_URL;
}
