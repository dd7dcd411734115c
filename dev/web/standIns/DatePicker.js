import {useEffect, useRef} from 'react';
import {createPortal} from 'react-dom';

function DateDialog({value, minimumDate, maximumDate, onConfirm, onCancel}) {
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(event.target.elements.date.value);
  }

  return (
    <dialog ref={dialogRef} className="date-picker" aria-label="Select date" onCancel={() => onCancel()}>
      <form onSubmit={handleSubmit}>
        <label>
          Select date
          <input name="date" type="date" required defaultValue={value ?? ''} min={minimumDate} max={maximumDate} />
        </label>
        <button type="button" onClick={() => onCancel()}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}

export function DatePicker({isVisible, ...dialogProps}) {
  return isVisible ? createPortal(<DateDialog {...dialogProps} />, document.body) : null;
}
