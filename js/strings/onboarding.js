import {formatCount, formatLongDate, formatNumber} from './format';

export const profileStrings = {
  fullName: 'Full name, as registered',
  fullNameRequired: 'Enter your name as it appears on the register.',
  profession: 'Profession',
  professionHint: 'Other professions are on the way.',
  division: 'Division',
  generalDentist: 'General dentist',
  specialist: 'Specialist',
  specialistDescription: 'Choose your specialty next',
  specialty: 'Specialty',
  specialtyPlaceholder: 'Choose your specialty',
  specialtyRequired: 'Choose your specialty.',
  registrationNo: {
    label: 'Registration number',
    format: 'Three letters, then ten digits.',
    remainingDigits: count => `${formatCount(count, 'more digit')} to go.`,
    unusualPrefix: prefix => `Dental numbers usually start with ${prefix}. Check this matches your certificate.`,
    valid: 'The number has the right format',
    required: 'Enter your registration number.',
    prefix: prefix => `Start with the three letters, such as ${prefix}.`,
    digitsOnly: 'After the three letters, use digits only: 0 rather than O.',
    digitCount: count => `That has ${formatCount(count, 'digit')}. It needs ten.`,
  },
  expiry: {
    label: 'Registration expires',
    past: 'This date has passed. If you’ve renewed, choose your new expiry date.',
    unusual: 'Registration usually expires on the next 30 November. Check your certificate.',
  },
  firstRegistration: {
    question: 'When were you first registered?',
    before: date => `Before ${formatLongDate(date)}`,
    beforeDescription: hours => `The full ${hours} hours apply`,
    during: date => `On or after ${formatLongDate(date)}`,
    duringDescription: 'We’ll ask the date and pro-rate your hours',
    date: 'First registration date',
    dateHint: 'The day the Dental Board first registered you, not your last renewal.',
    dateRequired: 'Choose the date you were first registered.',
    dateInFuture: 'This date can’t be in the future.',
  },
};

export const onboardingStrings = {
  step: (number, count) => `Step ${number} of ${count}`,
  continue: 'Continue',
  about: {title: 'About you', subtitle: 'This appears on your CPD summary.'},
  registration: {title: 'Your registration', subtitle: 'It’s on your Ahpra certificate of registration.'},
  account: {
    confirmed: email => `Signed in as ${email}`,
    unconfirmed: email => `We’ve sent a confirmation link to ${email}. You can open it later.`,
    changeEmail: 'Change email',
    signOut: 'Sign out',
  },
  signOutDialog: {
    title: 'Sign out?',
    message: 'Your account is kept, and you can set up your logbook when you next sign in.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
  },
  cycle: {
    title: 'Your CPD cycle',
    subtitle: 'Set by the Dental Board of Australia.',
    hoursUnit: hours => (hours === 1 ? 'hour' : 'hours'),
    requiredBy: date => `required by ${formatLongDate(date)}`,
    estimatedBy: date => `by ${formatLongDate(date)}, as an estimate`,
    today: 'Today',
    timeline: (cycle, daysLeft) =>
      `The cycle runs from ${formatLongDate(cycle.startDate)} to ${formatLongDate(cycle.endDate)}, with ${formatCount(daysLeft, 'day')} left`,
    clinicalMinimum: hours => `At least ${formatCount(hours, 'hour')}`,
    nonClinicalCap: hours => `Up to ${formatCount(hours, 'hour')}`,
    nonClinicalDescription: 'Non-clinical, such as practice management',
    estimateTitle: ({monthsRemaining, cycleMonths}) => `An estimate, for ${monthsRemaining} of ${cycleMonths} months`,
    estimateWorking: ({fullRequiredHours, monthsRemaining, cycleMonths, requiredHours}) =>
      `${fullRequiredHours} hours × ${monthsRemaining} ÷ ${cycleMonths}, rounded up, is ${formatNumber(requiredHours)}. The Board can confirm your figure.`,
    invitation: date => `CPD you’ve done since ${formatLongDate(date)} counts. You can add it next.`,
    proRataReminder: date =>
      `First registered on or after ${formatLongDate(date)}? Go back a step to pro-rate your hours.`,
    start: 'Start my logbook',
  },
};
