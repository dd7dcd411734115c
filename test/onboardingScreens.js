import {buildUser, EMPTY_PROFILE} from './builders';
import {renderApp} from './renderApp';
import {enterText, pressButton} from './userActions';

export const NAME_LABEL = 'Full name, as registered';

/** Renders the app on step 1. `user` overrides the new user's fields, and other options go to `renderApp`. */
export function renderOnboarding({user, ...options} = {}) {
  return renderApp({user: buildUser({...EMPTY_PROFILE, createdAt: new Date().toISOString(), ...user}), ...options});
}

export async function openRegistrationStep() {
  await enterText(NAME_LABEL, 'Mia Trần');
  await pressButton('Continue');
}

export async function openCycleStep(registrationNo = 'DEN0001234567') {
  await openRegistrationStep();
  await enterText('Registration number', registrationNo);
  await pressButton('Continue');
}

export async function completeOnboarding(registrationNo) {
  await openCycleStep(registrationNo);
  await pressButton('Start my logbook');
}
