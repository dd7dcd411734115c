/** @type {import('./index.js').DevModule} */
export const exportsDevModule = {};
