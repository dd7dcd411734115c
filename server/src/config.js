import {z} from 'zod';

// AWS names its Sydney and Melbourne regions by number. Other providers' names contain "au", "syd" or "mel".
const AUSTRALIAN_REGION_PATTERN = /^ap-southeast-[24]$|^australia|(^|-)(au|syd(ney)?|mel(bourne)?)\d*(-|$)/;
const CERTIFICATE_FINGERPRINT_PATTERN = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

function createUrlSchema(protocol, description) {
  return z.url({protocol, error: issue => (issue.input === undefined ? 'is required' : `must be ${description}`)});
}

function createIntegerSchema(maximum) {
  const error = issue => (issue.input === undefined ? 'is required' : `must be an integer from 0 to ${maximum}`);
  return z.string({error}).regex(/^\d+$/, {error}).transform(Number).pipe(z.number().max(maximum, {error}));
}

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'a postgres:// URL'),
  PORT: createIntegerSchema(65535),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: createUrlSchema(/^https$/, 'an https:// URL').refine(
    url => !URL.canParse(url) || new URL(url).pathname === '/',
    'must have no path',
  ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().includes('@', 'must contain an email address').optional(),
  QR_SIGNING_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10).default(0),
  STORAGE_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z
    .string()
    .regex(AUSTRALIAN_REGION_PATTERN, 'must be an Australian region, such as ap-southeast-2')
    .optional(),
  S3_ENDPOINT: createUrlSchema(/^https?$/, 'an http:// or https:// URL').optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capital letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(text => text.toUpperCase().split(/\s*,\s*/))
    .pipe(
      z.array(z.string().regex(CERTIFICATE_FINGERPRINT_PATTERN, 'must be SHA-256 fingerprints, separated by commas')),
    )
    .optional(),
  LOG_LEVEL: z.enum(['warn', 'info', 'debug'], 'must be warn, info or debug').default('info'),
});

function listStorageProblems({STORAGE_DIRECTORY, S3_BUCKET, S3_REGION}) {
  if (Boolean(STORAGE_DIRECTORY) === Boolean(S3_BUCKET)) {
    return ['exactly one of STORAGE_DIRECTORY and S3_BUCKET is required'];
  }
  return S3_BUCKET && !S3_REGION ? ['S3_REGION is required with S3_BUCKET'] : [];
}

/** Throws an error that names every missing or invalid variable, and none of their values. An empty one is missing. */
export function loadConfig(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const {data, error} = environmentSchema.safeParse(variables);
  const problems = [
    ...(error?.issues ?? []).map(issue => `${issue.path[0]} ${issue.message}`),
    ...listStorageProblems(variables),
  ];
  if (problems.length > 0) {
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }

  const publicUrl = new URL(data.PUBLIC_URL);
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: publicUrl.origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Cuspid <no-reply@${publicUrl.hostname}>`,
    qrSigningSecret: data.QR_SIGNING_SECRET,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    storage: data.S3_BUCKET
      ? {bucket: data.S3_BUCKET, region: data.S3_REGION, endpoint: data.S3_ENDPOINT}
      : {directory: data.STORAGE_DIRECTORY},
    appleTeamId: data.APPLE_TEAM_ID,
    androidCertificateFingerprints: data.ANDROID_CERTIFICATE_FINGERPRINTS,
    logLevel: data.LOG_LEVEL,
  };
}
