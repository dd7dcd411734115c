import {z} from '@hono/zod-openapi';
import {LIMITS} from 'cpd-rules';

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).check(z.email());

export const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);

/** A password to compare with the stored one. A short one is merely wrong. */
export const passwordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);

export const tokenSchema = z.string().min(1).max(256);

export const tokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()}).openapi('Tokens');
