/** @type {import('./smoke.test.js').SmokeScenario[]} */
export const exportsScenarios = [];
