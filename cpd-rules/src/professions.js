export const GENERAL_DIVISION = 'general_dentist';

export const SPECIALTIES = [
  'dento_maxillofacial_radiology',
  'endodontics',
  'forensic_odontology',
  'oral_and_maxillofacial_pathology',
  'oral_and_maxillofacial_surgery',
  'oral_medicine',
  'oral_surgery',
  'orthodontics',
  'paediatric_dentistry',
  'periodontics',
  'prosthodontics',
  'public_health_dentistry',
  'special_needs_dentistry',
];

export const DIVISIONS = [GENERAL_DIVISION, ...SPECIALTIES];

/** The regulator's standard for each profession. Every figure in the app, the server and the PDF derives from it. */
export const PROFESSION_STANDARDS = {
  dentist: {
    requiredHours: 60,
    minClinicalPct: 80,
    cycleYears: 3,
    firstCycleStartDate: '2016-12-01',
    registrationPrefix: 'DEN',
  },
};

export const PROFESSIONS = Object.keys(PROFESSION_STANDARDS);
export const DEFAULT_PROFESSION = 'dentist';
