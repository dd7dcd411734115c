import {describe, expect, it} from 'vitest';
import {loadConfig} from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://cuspid:secret-password@localhost/cuspid',
  PORT: '4000',
  PUBLIC_URL: 'https://api.cuspid.example/',
  SMTP_URL: 'smtps://mail.cuspid.example',
  QR_SIGNING_SECRET: 'x'.repeat(32),
  STORAGE_DIRECTORY: '/var/lib/cuspid',
};
const S3_ENVIRONMENT = {...ENVIRONMENT, STORAGE_DIRECTORY: '', S3_BUCKET: 'cuspid'};

describe('loadConfig', () => {
  it('applies safe defaults', () => {
    expect(loadConfig(ENVIRONMENT)).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      publicUrl: 'https://api.cuspid.example',
      mailFrom: 'Cuspid <no-reply@api.cuspid.example>',
      trustedProxyCount: 0,
      storage: {directory: '/var/lib/cuspid'},
    });
  });

  it.each(Object.keys(ENVIRONMENT))('names %s among the missing variables of an empty environment', name => {
    expect(() => loadConfig({})).toThrow(new RegExp(`${name}[^;]* is required`));
  });

  it.each([
    ['DATABASE_URL', 'localhost:5432'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'http://api.cuspid.example'],
    ['PUBLIC_URL', 'https://cuspid.example/api'],
    ['SMTP_URL', 'mail.cuspid.example'],
    ['QR_SIGNING_SECRET', 'short'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AA:BB'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => loadConfig({...ENVIRONMENT, [name]: value})).toThrow(`${name} must`);
  });

  it('does not repeat an invalid value, which may hold a password', () => {
    expect(() => loadConfig({...ENVIRONMENT, DATABASE_URL: 'mysql://cuspid:secret-password@localhost'})).toThrow(
      /^Invalid configuration: DATABASE_URL must be a postgres:\/\/ URL$/,
    );
  });

  it('refuses both kinds of storage at once', () => {
    expect(() => loadConfig({...ENVIRONMENT, S3_BUCKET: 'cuspid'})).toThrow('exactly one of');
  });

  it.each(['ap-southeast-2', 'ap-southeast-4', 'australia-southeast1', 'syd1', 'ap-sydney-1'])(
    'accepts the region %s',
    region => {
      expect(loadConfig({...S3_ENVIRONMENT, S3_REGION: region}).storage).toEqual({bucket: 'cuspid', region});
    },
  );

  it.each(['', 'us-east-1', 'ap-southeast-1', 'ap-southeast-6', 'auto'])('refuses the region %j', region => {
    expect(() => loadConfig({...S3_ENVIRONMENT, S3_REGION: region})).toThrow('S3_REGION');
  });
});
