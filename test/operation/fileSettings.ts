const TEST_S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;

/** The disk always, and an S3 store too where one has been started for the tests, as `.ci/run` does. */
export const FILE_SETTINGS = {
  disk: {},
  ...(TEST_S3_ENDPOINT && {
    S3: {
      S3_ENDPOINT: TEST_S3_ENDPOINT,
      S3_BUCKET: 'ladewell',
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: 'ladewell',
      S3_SECRET_ACCESS_KEY: 'for-tests-only',
    },
  }),
};
