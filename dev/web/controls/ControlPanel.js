import {useEffect, useState} from 'react';
import {getDeviceState, subscribeToDeviceState, updateDeviceState} from '../deviceState';
import {decodeQrImage} from './decodeQrImage';

const SWITCH_LABELS = {isOffline: 'Offline', isStorageFull: 'Storage is full', hasCamera: 'Has a camera'};
const PERMISSION_LABELS = {camera: 'Camera', location: 'Location', notifications: 'Notifications'};
const STATUS_LABELS = {denied: 'Not granted', granted: 'Granted', blocked: 'Blocked', unavailable: 'Unavailable'};
const ANSWER_LABELS = {granted: 'Allow', denied: 'Deny once', blocked: 'Deny for good'};

function PermissionFields({title, values, optionLabels, onChange}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <label key={name}>
          {label}
          <select value={values[name]} onChange={event => onChange(name, event.target.value)}>
            {Object.entries(optionLabels).map(([value, optionLabel]) => (
              <option key={value} value={value}>
                {optionLabel}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}

function TextCommand({label, placeholder, onSubmit}) {
  return (
    <form action={formData => onSubmit(formData.get('text').trim())}>
      <label>
        {label}
        <input type="text" name="text" required placeholder={placeholder} />
      </label>
    </form>
  );
}

function ScannerFields({pendingCode}) {
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);

  async function handleImageChange({target}) {
    const code = await decodeQrImage(target.files[0]).catch(() => null);
    target.value = '';
    setHasDecodeFailed(code === null);
    updateDeviceState({pendingCode: code});
  }

  return (
    <>
      <label>
        Scan an image
        <input type="file" accept="image/*" onChange={handleImageChange} />
      </label>
      <TextCommand
        label="Scan text"
        placeholder="Paste, then Enter"
        onSubmit={code => updateDeviceState({pendingCode: code})}
      />
      {hasDecodeFailed && <p role="alert">That image has no QR code.</p>}
      {pendingCode && <p role="status">A code is waiting. Open Scan in the app.</p>}
    </>
  );
}

function NotificationList({scheduled, displayed, onPress}) {
  return (
    <>
      <h2>Notifications</h2>
      {displayed.map(notification => (
        <button key={notification.id} className="notification" onClick={() => onPress(notification)}>
          <strong>{notification.title}</strong>
          <p>{notification.body}</p>
        </button>
      ))}
      <details>
        <summary>{scheduled.length} scheduled</summary>
        {scheduled.map(notification => (
          <button key={notification.id} className="notification" onClick={() => onPress(notification)}>
            <strong>{notification.title}</strong>
            <p>{new Date(notification.fireAt).toLocaleString('en-AU')}</p>
          </button>
        ))}
      </details>
    </>
  );
}

export function ControlPanel({getControls}) {
  const [state, setState] = useState(getDeviceState);
  useEffect(() => subscribeToDeviceState(setState), []);

  return (
    <aside>
      <h1>Cuspid preview</h1>
      <p>
        Test logins, mail and course codes are on the{' '}
        <a href="/dev-page" target="_blank">
          dev page
        </a>
        .
      </p>
      <h2>Phone</h2>
      {Object.entries(SWITCH_LABELS).map(([key, label]) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={state[key]}
            onChange={({target}) => updateDeviceState({[key]: target.checked})}
          />
        </label>
      ))}
      <TextCommand label="Open a link" placeholder="cuspid://" onSubmit={url => getControls().openLink(url)} />
      <ScannerFields pendingCode={state.pendingCode} />
      <PermissionFields
        title="Permissions"
        values={state.permissionStatuses}
        optionLabels={STATUS_LABELS}
        onChange={(name, status) => getControls().changePermission(name, status)}
      />
      <PermissionFields
        title="Answer when asked"
        values={state.permissionAnswers}
        optionLabels={ANSWER_LABELS}
        onChange={(name, answer) => getControls().setPermissionAnswer(name, answer)}
      />
      <NotificationList
        scheduled={state.scheduledNotifications}
        displayed={state.displayedNotifications}
        onPress={notification => getControls().pressNotification(notification)}
      />
      {state.crashReports.length > 0 && <h2>Crash reports</h2>}
      {state.crashReports.map((report, index) => (
        <p key={index}>{report}</p>
      ))}
    </aside>
  );
}
