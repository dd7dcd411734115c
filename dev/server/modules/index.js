import {coursesDevModule} from './courses.js';
import {exportsDevModule} from './exports.js';
import {logbookDevModule} from './logbook.js';

/**
 * The development side of one of the server's modules. Every member is optional.
 * @typedef {object} DevModule
 * @property {(store: {getTable: (name: string) => Map}) => object} [createMemoryRepositories] Repositories by name.
 *   Deleting a user deletes every row of every table whose `userId` is that user's.
 * @property {(dependencies, accounts) => Promise<void>} [seed] Runs at every start, in both modes. `accounts` is
 *   `{mia, newcomer}`, each `{user, isNew}`; `isNew` is true when this start created the user.
 * @property {(dependencies) => Promise<{title: string, description: string, text: string}[]>} [listQrCodes] The codes
 *   for the dev page. `text` is the content of the code.
 * @property {(app: import('hono').Hono, dependencies) => void} [addRoutes] Adds routes under /dev.
 */

/** @type {DevModule[]} */
export const devModules = [logbookDevModule, coursesDevModule, exportsDevModule];
