import {createComponentProbe} from './componentProbe.js';

export function createFakeDatePicker() {
  const {Probe, getProps} = createComponentProbe('date-picker');

  function DatePicker(props) {
    return props.isVisible ? <Probe {...props} /> : null;
  }

  return {
    DatePicker,

    getProps,
    /** Confirms `date` (YYYY-MM-DD) in the visible picker. Throws for a date that the picker would not offer. */
    confirmDate(date) {
      const {minimumDate, maximumDate, onConfirm} = getProps();
      if ((minimumDate && date < minimumDate) || (maximumDate && date > maximumDate)) {
        throw new Error(`date ${date} is outside minimumDate ${minimumDate} and maximumDate ${maximumDate}`);
      }
      onConfirm(date);
    },
    cancel: () => getProps().onCancel(),
  };
}
