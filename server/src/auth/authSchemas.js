import {z} from '@hono/zod-openapi';
import {LIMITS} from 'cpd-rules';

// An RFC 5322 dot-atom at a domain name. zod's own pattern refuses valid addresses such as smith&jones@example.com.
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength)
  .check(z.email({pattern: EMAIL_PATTERN}));

export const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);

/** A password to compare with the stored one. A short one is merely wrong. */
export const passwordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);

export const tokenSchema = z.string().min(1).max(256);

export const tokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()}).openapi('Tokens');
