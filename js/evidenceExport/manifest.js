/** Lists the activities of the summary's `rows` that have evidence. Both come from one snapshot of the logbook. */
export function listEvidencedActivities(rows, activities) {
  const activitiesById = new Map(activities.map(activity => [activity.id, activity]));
  return rows
    .filter(row => row.evidenceCount > 0)
    .map(({id, number, title}) => ({id, number, title, evidence: activitiesById.get(id).evidence}));
}

/** Every file that the summary counts is listed, so that the index can name those that the server lacks. */
export function buildManifest(cycle, evidencedActivities) {
  return {
    cycleStartDate: cycle.startDate,
    activities: evidencedActivities.map(({number, title, evidence}) => ({
      number,
      title,
      evidence: evidence.map(({id, fileName, uploadState}) => ({id, fileName, isUploaded: uploadState === 'uploaded'})),
    })),
  };
}

/** Returns `{omittedFiles, oversizedParts}` of a ready export, each with its file's name and activity. */
export function describeProblems({parts, omittedFiles}, evidencedActivities) {
  const filesById = new Map(
    evidencedActivities.flatMap(({id: activityId, number, title, evidence}) =>
      evidence.map(({id, fileName}) => [id, {id, fileName, activityId, activityNumber: number, activityTitle: title}]),
    ),
  );
  return {
    omittedFiles: omittedFiles.map(({evidenceId, reason}) => ({...filesById.get(evidenceId), reason})),
    oversizedParts: parts
      .map(({oversizedEvidenceId}, index) => ({partNumber: index + 1, file: filesById.get(oversizedEvidenceId)}))
      .filter(part => part.file),
  };
}
