import {EVIDENCE_MIME_TYPES, LIMITS} from 'cpd-rules';
import {getActivity} from '../activities/activityService.js';
import {createFileInspector} from '../files/fileInspector.js';
import {receiveUpload} from '../files/receiveUpload.js';
import {withTemporaryDirectory} from '../files/temporaryDirectory.js';
import {createNotFoundError} from '../http/ApiError.js';
import {idParamsSchema} from '../http/schemas.js';
import {rejectInvalidInput} from '../http/validation.js';
import {createFileResponse} from '../storage/createFileResponse.js';
import {evidenceSchema, evidenceUploadSchema} from './evidenceSchemas.js';
import {addEvidence, deleteEvidence, getEvidence} from './evidenceService.js';
import {normalizeFileName} from './fileName.js';

async function uploadEvidence(dependencies, {userId, activityId}, request) {
  await getActivity(dependencies, userId, activityId);
  return withTemporaryDirectory(async directory => {
    const {fields, file} = await receiveUpload(request, {directory, maxFileBytes: LIMITS.evidenceFileBytes});
    const result = idParamsSchema.safeParse(fields);
    rejectInvalidInput(result);
    const fileName = fields.fileName ?? file.name;
    const upload = {id: result.data.id, userId, activityId, fileName, sizeBytes: file.sizeBytes};
    return {...(await addEvidence(dependencies, upload, file.path)), uploadState: 'uploaded'};
  });
}

export function createEvidenceRoutes(dependencies) {
  const uploadDependencies = {...dependencies, inspectFile: createFileInspector(dependencies)};
  return [
    {
      method: 'post',
      path: '/activities/{id}/evidence',
      operationId: 'uploadEvidence',
      summary: 'Attach a PDF, JPEG, PNG or HEIC file to an activity',
      params: idParamsSchema,
      multipartSchema: evidenceUploadSchema,
      response: evidenceSchema,
      status: 201,
      errors: {
        404: ['not_found'],
        409: ['evidence_limit_reached', 'storage_quota_exceeded'],
        410: ['activity_deleted'],
        413: ['file_too_large'],
        422: ['unsupported_file_type', 'pdf_damaged', 'pdf_password_protected', 'image_damaged', 'image_too_large'],
      },
      handler: ({user, params, context}) =>
        uploadEvidence(uploadDependencies, {userId: user.id, activityId: params.id}, context.req.raw),
    },
    {
      method: 'get',
      path: '/evidence/{id}',
      operationId: 'downloadEvidence',
      summary: 'Download the original file',
      params: idParamsSchema,
      responseMediaTypes: EVIDENCE_MIME_TYPES,
      errors: {404: ['not_found']},
      handler: async ({user, params, context}) =>
        createFileResponse(dependencies, context.req.raw, await getEvidence(dependencies, user.id, params.id)),
    },
    {
      method: 'get',
      path: '/evidence/{id}/preview',
      operationId: 'downloadEvidencePreview',
      summary: 'Download an upright JPEG of an image, at most 1600 pixels on its longer edge; a PDF has none',
      params: idParamsSchema,
      responseMediaTypes: ['image/jpeg'],
      errors: {404: ['not_found']},
      async handler({user, params, context}) {
        const {previewKey, fileName} = await getEvidence(dependencies, user.id, params.id);
        if (!previewKey) {
          throw createNotFoundError();
        }
        const preview = {
          fileKey: previewKey,
          fileName: normalizeFileName(fileName, 'image/jpeg'),
          mimeType: 'image/jpeg',
        };
        return createFileResponse(dependencies, context.req.raw, preview);
      },
    },
    {
      method: 'delete',
      path: '/evidence/{id}',
      operationId: 'deleteEvidence',
      summary: 'Delete an evidence file',
      params: idParamsSchema,
      errors: {404: ['not_found']},
      handler: ({user, params}) => deleteEvidence(dependencies, user.id, params.id),
    },
  ];
}
