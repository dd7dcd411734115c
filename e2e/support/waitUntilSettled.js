const QUIET_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 90;

/** Waits until the DOM has stopped changing. A looping animation never stops, so the wait has a frame limit. */
async function waitUntilSettled(page) {
  await page.waitForFunction(() => !document.querySelector('canvas[data-rendering]'));
  await page.evaluate(
    async ({quietFrameCount, maxFrameCount}) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {subtree: true, childList: true, attributes: true, characterData: true});
      for (let frame = 0; frame < maxFrameCount && unchangedFrameCount < quietFrameCount; frame++) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount++;
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    {quietFrameCount: QUIET_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT},
  );
}

module.exports = {waitUntilSettled};
