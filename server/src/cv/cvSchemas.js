import {z} from '@hono/zod-openapi';
import {LIMITS} from 'cpd-rules';
import {idSchema} from '../http/schemas.js';
import {createEditTimesSchema} from '../sync/documentEdits.js';

const fieldsShape = {
  summary: z.string().max(LIMITS.longTextLength),
  qualifications: z.array(z.string().trim().min(1).max(LIMITS.qualificationLength)).max(LIMITS.qualificationCount),
  includedActivityIds: z.array(idSchema).max(LIMITS.activitiesPerUser),
};
const cvProfileShape = {...fieldsShape, editTimes: createEditTimesSchema(Object.keys(fieldsShape))};

export const cvProfileSchema = z.object(cvProfileShape).openapi('CvProfile');

export const cvProfileChangesSchema = z.object(cvProfileShape).partial().openapi('CvProfileChanges');
