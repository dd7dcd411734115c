import {z} from '@hono/zod-openapi';
import {LIMITS} from 'cpd-rules';
import {idSchema} from '../http/schemas.js';
import {editedAtSchema, resentEditedAtSchema} from '../sync/documentEdits.js';

const cvProfileShape = {
  summary: z.string().max(LIMITS.longTextLength),
  qualifications: z.array(z.string().trim().min(1).max(LIMITS.qualificationLength)).max(LIMITS.qualificationCount),
  includedActivityIds: z.array(idSchema).max(LIMITS.activitiesPerUser),
};

export const cvProfileSchema = z.object({...cvProfileShape, editedAt: editedAtSchema}).openapi('CvProfile');

export const cvProfileChangesSchema = z
  .object({...cvProfileShape, editedAt: resentEditedAtSchema})
  .partial()
  .openapi('CvProfileChanges');
