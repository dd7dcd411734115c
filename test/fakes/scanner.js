import {createComponentProbe} from './componentProbe.js';

export function createFakeScanner() {
  const {Probe, getProps} = createComponentProbe('code-scanner');
  return {
    CodeScanner: Probe,

    getProps,
    /** An inactive camera sees nothing, so the code is then dropped. */
    emitCode(text) {
      const {isActive, onCode} = getProps();
      if (isActive) {
        onCode(text);
      }
    },
    emitReady: ({hasTorch = true} = {}) => getProps().onReady({hasTorch}),
    emitUnavailable: () => getProps().onUnavailable(),
  };
}
