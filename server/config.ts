/** The server's settings, read from the environment. */
import * as z from 'zod';

function commaList(item: z.ZodType<string, string>) {
    return z
        .string()
        .default('')
        .transform((list) => list.split(/[\s,]+/).filter(Boolean))
        .pipe(z.array(item));
}

const webAddress = (error: string) => z.url({ protocol: /^https?$/, error });
const notPort = 'must be a number from 0 to 65535';

const settings = z
    .object({
        DATABASE_URL: z
            .string('is not set. Give it as postgres://user:password@host:5432/database')
            .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
        PORT: z.coerce.number(notPort).int(notPort).min(0, notPort).max(65535, notPort).default(3000),
        HOST: z.string().default('127.0.0.1'),
        CORS_ORIGINS: commaList(
            webAddress('must list origins such as https://example.org').transform((url) => new URL(url).origin),
        ),
        TRUSTED_PROXIES: commaList(
            z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges such as 10.0.0.0/8'),
        ),
        AI_BASE_URL: webAddress('must be an http or https address').optional(),
        AI_MODEL: z.string().optional(),
    })
    .refine((env) => !env.AI_BASE_URL || env.AI_MODEL, { path: ['AI_MODEL'], error: 'must be set with AI_BASE_URL' })
    .transform((env) => ({
        databaseUrl: env.DATABASE_URL,
        port: env.PORT,
        host: env.HOST,
        corsOrigins: env.CORS_ORIGINS,
        trustedProxies: env.TRUSTED_PROXIES,
        ai: env.AI_BASE_URL && env.AI_MODEL ? { baseUrl: env.AI_BASE_URL, model: env.AI_MODEL } : undefined,
    }));

export type Config = z.output<typeof settings>;

/** A blank setting counts as unset. A wrong one throws one line that names it. */
export function readConfig(env: Record<string, string | undefined>): Config {
    const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
    const { data, error } = settings.safeParse(Object.fromEntries(given));
    if (error) throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '));
    return data;
}
