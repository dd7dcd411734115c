// Constructing an Intl.DateTimeFormat costs far more than using one, so each time zone keeps its own.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const options = {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZoneName: 'short',
    };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-AU', options));
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns `instant` on the clocks of `timeZone`, as in `{date: '2027-02-27', time: '09:00', zoneName: 'AEST'}`. */
export function getZonedTime(instant, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const {year, month, day, hour, minute, timeZoneName} = Object.fromEntries(parts.map(part => [part.type, part.value]));
  return {date: `${year}-${month}-${day}`, time: `${hour}:${minute}`, zoneName: timeZoneName};
}

/** Returns the dates and times of a course in its own time zone, so that a phone needs no time zone database. */
export function getLocalSchedule({startsAt, endsAt, timeZone}) {
  const start = getZonedTime(startsAt, timeZone);
  const end = getZonedTime(endsAt, timeZone);
  return {
    startDate: start.date,
    // endsAt is exclusive: a course that ends at midnight does not include the next day.
    endDate: getZonedTime(endsAt.getTime() - 1, timeZone).date,
    startTime: start.time,
    endTime: end.time,
    zoneName: start.zoneName,
  };
}
