import {createAccountsModule} from './accounts.js';
import {coursesModule} from './courses.js';
import {exportsModule} from './exports.js';
import {logbookModule} from './logbook.js';

/**
 * A group of features. Every member is optional.
 * @typedef {object} Module
 * @property {(db: import('kysely').Kysely) => object} [createRepositories] Repositories by name.
 * @property {(dependencies) => import('../http/registerRoute.js').Route[]} [createRoutes]
 * @property {(dependencies) => Record<string, Function>} [createTasks] graphile-worker tasks by name.
 * @property {import('graphile-worker').CronItem[]} [cronItems]
 * @property {(dependencies, user) => Promise<void>} [onAccountDeletion] Runs before the user's row is deleted and the
 *   deletion cascades. `dependencies.repositories` is bound to that transaction, which has locked the user.
 */

export const userDataModules = [logbookModule, coursesModule, exportsModule];

/** @type {Module[]} */
export const modules = [createAccountsModule(userDataModules), ...userDataModules];
