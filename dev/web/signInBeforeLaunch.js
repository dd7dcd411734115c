import {createSession} from '../../js/sync/session';
import {consumeDeviceState, updateDeviceState} from './deviceState';

/** Runs the sign-in that a test has queued through the app's own session, as if it had happened on an earlier launch. */
export async function signInBeforeLaunch(services) {
  const pendingSignIn = consumeDeviceState('pendingSignIn');
  if (!pendingSignIn) {
    return;
  }
  const session = createSession(services);
  await session.signIn(pendingSignIn.tokens);
  if (pendingSignIn.isSynced) {
    await session.getState().logbook.actions.sync();
  }
  await session.stop();
  updateDeviceState(pendingSignIn.nextState);
}
