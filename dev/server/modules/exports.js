import {createExportRepositories} from '../memory/exportRepositories.js';

/** @type {import('./index.js').DevModule} */
export const exportsDevModule = {createMemoryRepositories: createExportRepositories};
