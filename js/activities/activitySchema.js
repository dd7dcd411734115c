import {ACTIVITY_TYPES, CATEGORIES, LIMITS, parseHours, validateActivity} from 'cpd-rules';
import Joi from 'joi';
import {createLineSchema, createTextSchema} from '../components/form/textSchemas';
import {activityFormStrings} from '../strings/activityForm';

/** Reports the issue that `validateActivity` finds for the field being validated. */
function validateRules(value, helpers) {
  const [values] = helpers.state.ancestors;
  const [field] = helpers.state.path;
  const issues = validateActivity({...values, hours: parseHours(values.hours)}, helpers.prefs.context.latestDate);
  const issue = issues.find(item => item.field === field);
  return issue ? helpers.message(activityFormStrings.issues[issue.code](issue.limit)) : value;
}

function validateHours(text, helpers) {
  if (text.trim() === '') {
    return helpers.message(activityFormStrings.hoursRequired);
  }
  return parseHours(text) === null
    ? helpers.message(activityFormStrings.hoursUnreadable)
    : validateRules(text, helpers);
}

/** The resolver's context is `{latestDate}`, the last date that an activity may end on. */
export const activitySchema = Joi.object({
  title: createLineSchema(LIMITS.titleLength).messages({'string.empty': activityFormStrings.titleRequired}),
  providerName: createLineSchema(LIMITS.providerNameLength).allow(''),
  type: Joi.valid(...ACTIVITY_TYPES),
  category: Joi.valid(...CATEGORIES).messages({'any.only': activityFormStrings.categoryRequired}),
  startDate: Joi.any().custom(validateRules),
  endDate: Joi.any().custom(validateRules),
  hours: Joi.any().custom(validateHours),
  learningOutcome: createTextSchema(LIMITS.longTextLength).allow(''),
  notes: createTextSchema(LIMITS.longTextLength).allow(''),
});

/**
 * Returns the form's values for an activity, or for some of its fields. The category has no default, since a wrong
 * one would misstate the clinical hours.
 */
export function toFormValues(activity, today) {
  const startDate = activity.startDate ?? activity.endDate ?? today;
  return {
    title: activity.title ?? '',
    providerName: activity.providerName ?? '',
    type: activity.type ?? 'course',
    category: activity.category ?? null,
    startDate,
    endDate: activity.endDate ?? startDate,
    hours: String(activity.hours ?? ''),
    learningOutcome: activity.learningOutcome ?? '',
    notes: activity.notes ?? '',
  };
}

/** Returns the fields to save for `values` that `activitySchema` has validated. */
export function toActivityFields(values) {
  return {
    ...values,
    hours: parseHours(values.hours),
    learningOutcome: values.learningOutcome || null,
    notes: values.notes || null,
  };
}

/** Returns the hours one step above (`direction` 1) or below (-1) `text`, and never less than one step. */
export function stepHours(text, direction) {
  const stepCount = (parseHours(text) ?? 0) / LIMITS.hoursStep;
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return String(Math.max(1, nextStepCount) * LIMITS.hoursStep);
}
