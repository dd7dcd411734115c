import {createMemoryRepositories} from '../logbook/memoryRepositories.js';
import {seedLogbook} from '../logbook/seedLogbook.js';

/** @type {import('./index.js').DevModule} */
export const logbookDevModule = {createMemoryRepositories, seed: seedLogbook};
