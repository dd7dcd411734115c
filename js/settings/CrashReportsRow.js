import {useEffect, useState} from 'react';
import {SwitchRow, useSnackbar} from '../components';
import {useServices} from '../services/ServicesContext';
import {settingsStrings} from '../strings/settings';

const strings = settingsStrings.privacy;

export function CrashReportsRow() {
  const {crashReporter} = useServices();
  const showSnackbar = useSnackbar();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    crashReporter.isEnabled().then(setIsEnabled, error => crashReporter.recordError(error));
  }, [crashReporter]);

  function changeSetting(value) {
    setIsEnabled(value);
    crashReporter.setEnabled(value).catch(() => {
      setIsEnabled(!value);
      showSnackbar(strings.crashReportsFailed);
    });
  }

  return (
    <SwitchRow
      icon="bug-outline"
      title={strings.crashReports}
      subtitle={strings.crashReportsDescription}
      value={isEnabled}
      onValueChange={changeSetting}
    />
  );
}
