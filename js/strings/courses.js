import moment from 'moment';
import {formatCount, formatCycleYears, formatDateRange, formatHours, formatNumber, formatRecentInstant} from './format';
import {CATEGORY_LABELS} from './labels';

const MODE_LABELS = {online: 'Online', in_person: 'In person'};

function formatTime(time) {
  return moment.utc(time, 'HH:mm').format('h:mm a');
}

function formatCategoryHours({hours, category}) {
  return `${formatHours(hours)} ${CATEGORY_LABELS[category].toLowerCase()}`;
}

function describeFilters({category, mode}) {
  return [MODE_LABELS[mode], CATEGORY_LABELS[category]].filter(Boolean).join(' ').toLowerCase();
}

export const courseStrings = {
  myBookings: 'My bookings',
  searchPlaceholder: 'Search course or provider',
  all: 'All',
  modes: MODE_LABELS,
  formatCategoryHours,
  formatDay: date => moment.utc(date).format('D'),
  formatMonth: date => moment.utc(date).format('MMM').toUpperCase(),
  formatDates: schedule =>
    schedule.startDate === schedule.endDate
      ? moment.utc(schedule.startDate).format('dddd D MMMM YYYY')
      : formatDateRange(schedule),
  formatTimes: ({startTime, endTime, zoneName}) =>
    `${formatTime(startTime)} – ${formatTime(endTime)} ${zoneName ?? 'your time'}`,
  formatOnlineStart: ({startTime}) => `Online, ${formatTime(startTime)} your time`,
  venueUnknown: 'Venue to be confirmed',
  onlineDetail: 'Ask the provider how to join',
  seatsLeft: count => `${formatCount(count, 'seat')} left`,
  capacity: count => `of ${formatNumber(count)}`,
  fullyBooked: 'Fully booked',
  noSeats: 'No seats left',
  noSeatsDetail: 'One may free up if someone cancels',
  bookingsClosed: 'Bookings closed',
  book: 'Book',
  about: 'About this course',
  providerReference: reference => `Partner provider · Reference ${reference}`,
  paidToProvider: 'Paid to the provider',
  paymentNote: 'Cuspid takes no payment. Any fee is settled directly with the provider.',
  offline: updatedAt => `You’re offline. Last updated ${formatRecentInstant(updatedAt)}.`,
  refreshFailed: updatedAt => `Couldn’t refresh. Last updated ${formatRecentInstant(updatedAt)}.`,
  seatsOutOfDate: 'These details couldn’t be refreshed, so the seats may have changed.',
  offlineTitle: 'You’re offline',
  listFailedTitle: 'Couldn’t load courses',
  detailFailedTitle: 'Couldn’t load this course',
  showMore: 'Show more courses',
  empty: {
    title: 'No upcoming courses',
    message: 'Partner providers haven’t published any new dates yet. Check again soon.',
    action: 'Refresh',
  },
  noResults: {
    title: 'No matching courses',
    message: filters =>
      ['No upcoming', describeFilters(filters), 'courses', filters.search && `match “${filters.search}”`]
        .filter(Boolean)
        .join(' ')
        .concat('.'),
    action: 'Show all courses',
  },
  withdrawn: {title: 'No longer offered', message: 'The provider has withdrawn this course.'},
  projection: {
    total: ({countedHours, requiredHours}) =>
      `This would take you to ${formatNumber(countedHours)} of ${formatNumber(requiredHours)} hours.`,
    counted: ({countedHours, requiredHours}) =>
      `This would take the hours that count to ${formatNumber(countedHours)} of ${formatNumber(requiredHours)}.`,
    completes: ({requiredHours}) => `This would complete your ${formatNumber(requiredHours)} hours.`,
    alreadyMet: 'You’ve already met this cycle’s hours, and extra hours don’t carry over.',
    capped: (countedHours, {nonClinicalCapHours}) =>
      `${countedHours === 0 ? 'None' : `Only ${formatHours(countedHours)}`} of this would count: your limit for non-clinical hours is ${formatHours(nonClinicalCapHours)}.`,
    laterCycle: cycle => `It falls in your ${formatCycleYears(cycle)} cycle.`,
  },
};
