import {ASSEMBLY_TASK, createAssemblyTask} from '../evidenceExports/exportJob.js';
import {createExportRepository} from '../evidenceExports/exportRepository.js';
import {createExportRoutes} from '../evidenceExports/exportRoutes.js';
import {deleteUserExport} from '../evidenceExports/exportService.js';

const CLEANUP_TASK = 'deleteExpiredExports';

/** @type {import('./index.js').Module} */
export const exportsModule = {
  createRepositories: db => ({evidenceExports: createExportRepository(db)}),
  createRoutes: createExportRoutes,
  createTasks: dependencies => ({
    [ASSEMBLY_TASK]: createAssemblyTask(dependencies),
    [CLEANUP_TASK]: () => dependencies.repositories.evidenceExports.deleteExpiredExports(dependencies.clock.now()),
  }),
  cronItems: [{task: CLEANUP_TASK, match: '47 * * * *', options: {maxAttempts: 3}}],
  onAccountDeletion: deleteUserExport,
};
