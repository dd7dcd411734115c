import {randomUUID} from 'node:crypto';
import {isVerifiedAfterEdit} from 'cpd-rules';
import {buildActivity, buildEvidence} from '../builders';
import {replyError} from './replies';

export const createTokens = () => ({accessToken: `access-${randomUUID()}`, refreshToken: `refresh-${randomUUID()}`});

/** The routes that sign-in and sync need. They check neither tokens nor input; the server's tests cover that. */
export function createDefaultRoutes(database) {
  const findOwner = evidenceId =>
    database.listActivities().find(({evidence}) => evidence.some(({id}) => id === evidenceId));

  function withActivity(id, handleActivity) {
    const activity = database.getActivity(id);
    if (activity === undefined) {
      return replyError(404, 'not_found');
    }
    return activity === null ? replyError(410, 'activity_deleted') : handleActivity(activity);
  }

  function updateActivity(id, changes) {
    return withActivity(id, stored =>
      changes.updatedAt > stored.updatedAt
        ? database.putActivity({...stored, ...changes, verified: isVerifiedAfterEdit(stored, changes)})
        : stored,
    );
  }

  function addEvidence(activity, {id, fileName, file}) {
    const evidence = buildEvidence({id, activityId: activity.id, fileName, mimeType: file.type, sizeBytes: file.size});
    database.putActivity({...activity, evidence: [...activity.evidence.filter(item => item.id !== id), evidence]});
    return evidence;
  }

  function deleteEvidence({params}) {
    const activity = findOwner(params.id);
    if (!activity) {
      return replyError(404, 'not_found');
    }
    database.putActivity({...activity, evidence: activity.evidence.filter(({id}) => id !== params.id)});
    return undefined;
  }

  const downloadEvidence = ({params, url}) =>
    findOwner(params.id) ? `Content of ${url}` : replyError(404, 'not_found');

  return {
    'POST /auth/signup': createTokens,
    'POST /auth/login': createTokens,
    'POST /auth/refresh': createTokens,
    'POST /auth/logout': () => {},
    'GET /me': () => database.getDocument('user'),
    'PUT /me': ({body}) => database.updateDocument('user', body),
    'GET /cv-profile': () => database.getDocument('cvProfile'),
    'PUT /cv-profile': ({body}) => database.updateDocument('cvProfile', body),
    'GET /reminders': () => database.getDocument('reminders'),
    'PUT /reminders': ({body}) => database.updateDocument('reminders', body),
    'GET /sync': ({query}) => database.getSyncPage(Number(query.cursor)),
    'GET /activities': () => ({items: database.listActivities()}),
    'POST /activities': ({body}) =>
      database.getActivity(body.id) === undefined
        ? database.putActivity(buildActivity(body))
        : updateActivity(body.id, body),
    'PUT /activities/:id': ({params, body}) => updateActivity(params.id, body),
    'DELETE /activities/:id': ({params}) => {
      database.deleteActivity(params.id);
    },
    'POST /activities/:id/evidence': ({params, body}) =>
      withActivity(params.id, activity => addEvidence(activity, body)),
    'GET /evidence/:id': downloadEvidence,
    'GET /evidence/:id/preview': downloadEvidence,
    'DELETE /evidence/:id': deleteEvidence,
    'GET /bookings': () => ({items: []}),
    'GET /courses': () => ({items: []}),
  };
}
