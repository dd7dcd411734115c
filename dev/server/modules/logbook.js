/** @type {import('./index.js').DevModule} */
export const logbookDevModule = {};
