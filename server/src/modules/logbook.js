import {createActivityRepository} from '../activities/activityRepository.js';
import {createActivityRoutes} from '../activities/activityRoutes.js';
import {createCvRepository} from '../cv/cvRepository.js';
import {createCvRoutes} from '../cv/cvRoutes.js';
import {createCycleRepository} from '../cycles/cycleRepository.js';
import {createCycleRoutes} from '../cycles/cycleRoutes.js';
import {createEvidenceRepository} from '../evidence/evidenceRepository.js';
import {createEvidenceRoutes} from '../evidence/evidenceRoutes.js';
import {removeStaleTemporaryDirectories} from '../files/temporaryDirectory.js';
import {createReminderRepository} from '../reminders/reminderRepository.js';
import {createReminderRoutes} from '../reminders/reminderRoutes.js';
import {deleteUnreferencedFiles, enqueueFileDeletionJob, FILE_DELETION_TASK} from '../storage/fileDeletion.js';
import {createFileDeletionRepository} from '../storage/fileDeletionRepository.js';
import {createSyncRepository} from '../sync/syncRepository.js';
import {createSyncRoutes} from '../sync/syncRoutes.js';

/** @type {import('./index.js').Module} */
export const logbookModule = {
  createRepositories: db => ({
    activities: createActivityRepository(db),
    cv: createCvRepository(db),
    cycles: createCycleRepository(db),
    evidence: createEvidenceRepository(db),
    fileDeletions: createFileDeletionRepository(db),
    reminders: createReminderRepository(db),
    sync: createSyncRepository(db),
  }),

  createRoutes: dependencies => [
    ...createCycleRoutes(dependencies),
    ...createActivityRoutes(dependencies),
    ...createEvidenceRoutes(dependencies),
    ...createSyncRoutes(dependencies),
    ...createCvRoutes(dependencies),
    ...createReminderRoutes(dependencies),
  ],

  createTasks: dependencies => ({
    [FILE_DELETION_TASK]: () => deleteUnreferencedFiles(dependencies),
    removeStaleTemporaryDirectories,
  }),

  cronItems: [
    {task: FILE_DELETION_TASK, match: '*/10 * * * *', options: {jobKey: FILE_DELETION_TASK}},
    {task: 'removeStaleTemporaryDirectories', match: '*/10 * * * *', options: {maxAttempts: 1}},
  ],

  onAccountDeletion: enqueueFileDeletionJob,
};
