import {randomUUID} from 'node:crypto';
import {CreateBucketCommand} from '@aws-sdk/client-s3';
import {createS3Client} from '../src/storage/s3Storage.js';

export const S3_TEST_ENDPOINT = process.env.S3_TEST_ENDPOINT;

/** Returns the options of `createStorage` for a new bucket at `endpoint`, which this function does not contact. */
export function buildS3Options(endpoint) {
  return {
    bucket: `cuspid-test-${randomUUID()}`,
    endpoint,
    region: 'ap-southeast-2',
    credentials: {accessKeyId: 'cuspid-test', secretAccessKey: 'cuspid-test-secret'},
  };
}

/** Creates a bucket at S3_TEST_ENDPOINT, and returns its options for `createStorage`. */
export async function createTestBucket() {
  const options = buildS3Options(S3_TEST_ENDPOINT);
  const {bucket, ...clientOptions} = options;
  await createS3Client(clientOptions).send(new CreateBucketCommand({Bucket: bucket}));
  return options;
}
