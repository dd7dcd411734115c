import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {addDays, countDaysBetween, getLocalDate, listCycles} from 'cpd-rules';
import {createActivity, saveVerifiedActivity} from '../../../server/src/activities/activityService.js';
import {updateCvProfile} from '../../../server/src/cv/cvService.js';
import {addEvidence} from '../../../server/src/evidence/evidenceService.js';
import {createFileInspector} from '../../../server/src/files/fileInspector.js';
import {withTemporaryDirectory} from '../../../server/src/files/temporaryDirectory.js';
import {runUserTransaction} from '../../../server/src/users/userTransaction.js';
import {buildSampleEvidence} from './sampleEvidence.js';
import {CURRENT_CYCLE_ACTIVITIES, CV_PROFILE, PREVIOUS_CYCLE_ACTIVITIES} from './sampleLog.js';

function saveActivity(dependencies, user, fields) {
  if (fields.scanCodeId) {
    return runUserTransaction(dependencies, user.id, transaction => saveVerifiedActivity(transaction, user, fields));
  }
  return createActivity(dependencies, user.id, {...fields, id: randomUUID(), updatedAt: dependencies.clock.now()});
}

function attachFile(dependencies, user, activity, fileName) {
  return withTemporaryDirectory(async directory => {
    const bytes = await buildSampleEvidence(fileName, activity, user);
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, bytes);
    const upload = {id: randomUUID(), userId: user.id, activityId: activity.id, fileName, sizeBytes: bytes.length};
    await addEvidence(dependencies, upload, filePath);
  });
}

/** Returns the activity's id. */
async function seedActivity(dependencies, user, range, {position, dayCount = 1, files = [], ...fields}) {
  const endDate = addDays(range.startDate, Math.round(position * countDaysBetween(range.startDate, range.endDate)));
  const startDate = addDays(endDate, 1 - dayCount);
  const activity = await saveActivity(dependencies, user, {category: 'clinical', ...fields, startDate, endDate});
  for (const fileName of files) {
    await attachFile(dependencies, user, activity, fileName);
  }
  return activity.id;
}

/** Fills Mia's logbook only when nothing was ever written to it, so later edits and deletions stay. */
export async function seedLogbook(dependencies, {mia: {user}}) {
  if (user.syncVersion > 0) {
    return;
  }
  const seedDependencies = {...dependencies, inspectFile: createFileInspector(dependencies)};
  const today = getLocalDate(dependencies.clock.now());
  const [currentCycle, previousCycle] = listCycles(today);
  const includedActivityIds = [];
  for (const sample of PREVIOUS_CYCLE_ACTIVITIES) {
    includedActivityIds.push(await seedActivity(seedDependencies, user, previousCycle, sample));
  }
  for (const sample of CURRENT_CYCLE_ACTIVITIES) {
    includedActivityIds.push(await seedActivity(seedDependencies, user, {...currentCycle, endDate: today}, sample));
  }
  await updateCvProfile(dependencies, user.id, {...CV_PROFILE, includedActivityIds});
}
