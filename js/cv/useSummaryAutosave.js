import {joiResolver} from '@hookform/resolvers/joi';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {AppState} from 'react-native';
import {useDiscardGuard} from '../components';
import {useCvProfile, useLogbook} from '../sync';
import {summarySchema} from './cvSchemas';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * Binds the CV's summary to a form and saves it after a pause in typing, in the background and on unmount. Leaving asks
 * first when the text cannot be saved. `saveSummary()` resolves to whether the text is stored.
 */
export function useSummaryAutosave() {
  const {summary: storedSummary} = useCvProfile();
  const {updateCvProfile} = useLogbook();
  const {control, setFocus, setValue} = useForm({
    defaultValues: {summary: storedSummary},
    resolver: joiResolver(summarySchema),
    mode: 'onChange',
  });
  const text = useWatch({control, name: 'summary'});
  const {value, error} = summarySchema.validate({summary: text});
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // The summary that the field last loaded or saved. Text that differs from it is an unsaved edit.
  const baseSummaryRef = useRef(value.summary);
  useDiscardGuard(Boolean(error) || hasSaveFailed);

  async function saveSummary() {
    if (error) {
      return false;
    }
    try {
      if (value.summary !== baseSummaryRef.current) {
        await updateCvProfile(value);
        baseSummaryRef.current = value.summary;
      }
      setHasSaveFailed(false);
      return true;
    } catch {
      setHasSaveFailed(true);
      return false;
    }
  }

  const saveCurrentSummary = useEffectEvent(saveSummary);
  const loadStoredSummary = useEffectEvent(() => {
    if (value.summary === baseSummaryRef.current && storedSummary !== value.summary) {
      baseSummaryRef.current = storedSummary;
      setValue('summary', storedSummary);
    }
  });

  // Shows another phone's edit, unless this one has an edit of its own.
  useEffect(() => loadStoredSummary(), [storedSummary]);

  useEffect(() => {
    const timer =
      value.summary === baseSummaryRef.current ? null : setTimeout(() => saveCurrentSummary(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value.summary]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveCurrentSummary());
    return () => {
      subscription.remove();
      saveCurrentSummary();
    };
  }, []);

  return {control, saveSummary, focusSummary: () => setFocus('summary'), hasSaveFailed};
}
