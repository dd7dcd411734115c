export const CATEGORIES = ['clinical', 'non_clinical'];
export const ACTIVITY_TYPES = ['course', 'webinar', 'conference', 'reading', 'other'];
export const ACTIVITY_SOURCES = ['qr', 'manual'];
export const CYCLE_STATUSES = ['active', 'closed'];
export const COURSE_MODES = ['in_person', 'online'];
export const BOOKING_STATUSES = ['booked', 'cancelled', 'attended'];
export const REMINDER_KINDS = ['cycle_end', 'shortfall', 'course_start', 'registration_renewal'];
export const EVIDENCE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'];
