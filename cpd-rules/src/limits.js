const MEBIBYTE = 1024 * 1024;

export const LIMITS = {
  emailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 128,
  fullNameLength: 120,
  titleLength: 120,
  providerNameLength: 120,
  longTextLength: 4000,
  qualificationLength: 200,
  qualificationCount: 30,
  hoursStep: 0.25,
  hoursPerDay: 24,
  activitiesPerUser: 5000,
  evidenceFileBytes: 10 * MEBIBYTE,
  evidenceFilesPerActivity: 10,
  evidenceBytesPerUser: 2048 * MEBIBYTE,
  jsonBodyBytes: 256 * 1024,
};
