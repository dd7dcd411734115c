import {GENERAL_DIVISION} from 'cpd-rules';

export const CATEGORY_LABELS = {clinical: 'Clinical', non_clinical: 'Non-clinical'};
export const CATEGORY_LONG_LABELS = {clinical: 'Clinical or scientific', non_clinical: 'Non-clinical'};

export const ACTIVITY_TYPE_LABELS = {
  course: 'Course',
  webinar: 'Webinar',
  conference: 'Conference',
  reading: 'Reading',
  other: 'Other',
};

export const PROFESSION_LABELS = {dentist: 'Dentist'};

export const SPECIALTY_LABELS = {
  dento_maxillofacial_radiology: 'Dento-maxillofacial radiology',
  endodontics: 'Endodontics',
  forensic_odontology: 'Forensic odontology',
  oral_and_maxillofacial_pathology: 'Oral and maxillofacial pathology',
  oral_and_maxillofacial_surgery: 'Oral and maxillofacial surgery',
  oral_medicine: 'Oral medicine',
  oral_surgery: 'Oral surgery',
  orthodontics: 'Orthodontics',
  paediatric_dentistry: 'Paediatric dentistry',
  periodontics: 'Periodontics',
  prosthodontics: 'Prosthodontics',
  public_health_dentistry: 'Public health dentistry',
  special_needs_dentistry: 'Special needs dentistry',
};

/** "General dentist" or "Specialist in endodontics" */
export function getDivisionLabel(division) {
  return division === GENERAL_DIVISION
    ? 'General dentist'
    : `Specialist in ${SPECIALTY_LABELS[division].toLowerCase()}`;
}
