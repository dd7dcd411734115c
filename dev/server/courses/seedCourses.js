import {createHash} from 'node:crypto';
import {addDays, getLocalDate} from 'cpd-rules';
import {getZonedTime} from '../../../server/src/courses/zonedTime.js';
import {PROVIDERS, RUNNING_COURSES, SCHEDULED_COURSES} from './catalogue.js';
import {createQrText, getTimesFromNow} from './createCourse.js';

/** The same name always gives the same UUID, so seeding again updates a row instead of adding one. */
function deriveId(name) {
  const hex = createHash('sha256').update(name).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

function getUtcOffset(timestamp, timeZone) {
  const {date, time} = getZonedTime(timestamp, timeZone);
  return Date.parse(`${date}T${time}Z`) - timestamp;
}

/** The offset is read at a first estimate of the instant, because daylight saving may change it within that day. */
function getInstant(date, time, timeZone) {
  const wallClockTimestamp = Date.parse(`${date}T${time}Z`);
  const estimate = wallClockTimestamp - getUtcOffset(wallClockTimestamp, timeZone);
  return new Date(wallClockTimestamp - getUtcOffset(estimate, timeZone));
}

function buildCourse(entry, schedule) {
  const {title, description, providerKey, venueText = null, hours, category = 'clinical', capacity, priceText} = entry;
  return {
    providerId: deriveId(providerKey),
    timeZone: PROVIDERS[providerKey].timeZone,
    mode: venueText ? 'in_person' : 'online',
    published: true,
    title,
    description,
    venueText,
    hours,
    category,
    capacity,
    priceText,
    ...schedule,
  };
}

function buildScheduledCourse(entry, clock) {
  const {title, providerKey, dayOffset, dayCount = 1, times} = entry;
  const {timeZone} = PROVIDERS[providerKey];
  const startDate = addDays(getLocalDate(clock.now()), dayOffset);
  return buildCourse(entry, {
    id: deriveId(title),
    startsAt: getInstant(startDate, times[0], timeZone),
    endsAt: getInstant(addDays(startDate, dayCount - 1), times[1], timeZone),
  });
}

/** Each day has new running courses, so that a user who scanned yesterday's codes can scan today's. */
function buildRunningCourse(entry, clock) {
  const id = deriveId(`${entry.title} ${getLocalDate(clock.now())}`);
  return buildCourse(entry, {id, ...getTimesFromNow(clock, entry.offsetHours)});
}

/** Writes the catalogue with dates relative to now, and returns each entry with its `course`. */
async function publishCatalogue({repositories, clock}) {
  for (const [key, {name, accreditationRef}] of Object.entries(PROVIDERS)) {
    await repositories.courses.upsertProvider({id: deriveId(key), name, accreditationRef, partnered: true});
  }
  const entries = [
    ...RUNNING_COURSES.map(entry => ({...entry, course: buildRunningCourse(entry, clock)})),
    ...SCHEDULED_COURSES.map(entry => ({...entry, course: buildScheduledCourse(entry, clock)})),
  ];
  for (const {course} of entries) {
    await repositories.courses.upsertCourse(course);
  }
  return entries;
}

async function findOrCreateColleague({repositories: {users}}, index) {
  const email = `colleague-${index + 1}@example.com`;
  return (await users.findUserByEmail(email)) ?? users.insertUser({email});
}

/** Leaves an existing booking as it is, so a cancellation survives a restart. */
async function seedBooking({repositories: {bookings}, clock}, userId, courseId) {
  if (!(await bookings.findBookingForCourse(userId, courseId))) {
    await bookings.insertBooking({userId, courseId, status: 'booked', reportedAbsent: false, createdAt: clock.now()});
  }
}

export async function seedCourses(dependencies, {mia}) {
  for (const {course, colleagueCount = 0, isBookedByMia} of await publishCatalogue(dependencies)) {
    for (let index = 0; index < colleagueCount; index += 1) {
      await seedBooking(dependencies, (await findOrCreateColleague(dependencies, index)).id, course.id);
    }
    if (isBookedByMia) {
      await seedBooking(dependencies, mia.user.id, course.id);
    }
  }
}

/** Publishes the catalogue again first, so the codes are current however long the server has run. */
export async function listQrCodes(dependencies) {
  const entries = await publishCatalogue(dependencies);
  return entries.flatMap(({course, codes = []}) =>
    codes.map(code => ({
      title: course.title,
      description: code.description,
      text: createQrText(dependencies, course, code),
    })),
  );
}
