import moment from 'moment';

/**
 * Returns `{startDate, endDate, startTime, endTime, zoneName}` for display: the venue's time for an in-person course,
 * and the phone's, with a null `zoneName`, for an online one.
 */
export function getDisplaySchedule(course) {
  if (course.mode === 'in_person') {
    const {startDate, endDate, startTime, endTime, zoneName} = course;
    return {startDate, endDate, startTime, endTime, zoneName};
  }
  const [start, end] = [moment(course.startsAt), moment(course.endsAt)];
  return {
    startDate: start.format('YYYY-MM-DD'),
    endDate: end.clone().subtract(1, 'millisecond').format('YYYY-MM-DD'),
    startTime: start.format('HH:mm'),
    endTime: end.format('HH:mm'),
    zoneName: null,
  };
}
