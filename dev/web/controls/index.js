// The page around the app. The app runs in an iframe, so that its window has the size of a phone.
import {createRef} from 'react';
import {createRoot} from 'react-dom/client';
import {updateDeviceState} from '../deviceState';
import {ControlPanel} from './ControlPanel';

const PREVIEW_LOCK = 'cuspid-preview';
const linkChannel = new BroadcastChannel('cuspid-links');
const root = createRoot(document.getElementById('root'));
const frameRef = createRef();

function getControls() {
  return frameRef.current.contentWindow.deviceControls;
}

function renderPreview() {
  linkChannel.onmessage = event => getControls().openLink(event.data);
  root.render(
    <>
      <div className="phone">
        <iframe ref={frameRef} title="Cuspid" src="/app.html" />
      </div>
      <ControlPanel getControls={getControls} />
    </>,
  );
  // The promise never settles, so the lock is held until the tab closes.
  return new Promise(() => {});
}

// The dev page opens /?link=URL or /?code=TEXT. All tabs share one store, so only one of them runs the app.
async function startPage() {
  const {link, code} = Object.fromEntries(new URLSearchParams(window.location.search));
  window.history.replaceState(null, '', '/');
  if (code) {
    updateDeviceState({pendingCode: code});
  }
  const {held} = await navigator.locks.query();
  if (held.some(lock => lock.name === PREVIEW_LOCK)) {
    root.render(
      <p>{link || code ? 'Sent to the preview in your other tab.' : 'The preview is open in another tab.'}</p>,
    );
    if (link) {
      linkChannel.postMessage(link);
    }
  } else if (link) {
    updateDeviceState({initialUrl: link});
  }
  await navigator.locks.request(PREVIEW_LOCK, renderPreview);
}

startPage();
