import {calculateProgress, getCycleForDate, roundHours} from 'cpd-rules';
import {courseStrings} from '../strings/courses';

const strings = courseStrings.projection;

function describeChange(course, progressBefore, progressAfter) {
  const addedHours = roundHours(progressAfter.countedHours - progressBefore.countedHours);
  if (progressBefore.status === 'hours_met') {
    return strings.alreadyMet;
  }
  if (progressAfter.status === 'hours_met') {
    return strings.completes(progressAfter);
  }
  if (addedHours < course.hours) {
    return strings.capped(addedHours, progressAfter);
  }
  return progressAfter.nonClinicalExcessHours > 0 ? strings.counted(progressAfter) : strings.total(progressAfter);
}

/** Describes what attending `course` would add to the cycle in which it ends. */
export function describeHoursProjection({course, activities, user, today}) {
  const cycle = getCycleForDate(course.endDate, user.profession);
  const progressBefore = calculateProgress({activities, cycle, user, today});
  const progressAfter = calculateProgress({activities: [...activities, course], cycle, user, today});
  const description = describeChange(course, progressBefore, progressAfter);
  return cycle.startDate > today ? `${strings.laterCycle(cycle)} ${description}` : description;
}
