import {detectMimeType} from '../files/detectMimeType.js';
import {InvalidFileError} from '../files/InvalidFileError.js';
import {receiveUpload} from '../files/receiveUpload.js';
import {withTemporaryDirectory} from '../files/temporaryDirectory.js';
import {createNotFoundError} from '../http/ApiError.js';
import {idParamsSchema} from '../http/schemas.js';
import {rejectInvalidInput} from '../http/validation.js';
import {createFileResponse} from '../storage/createFileResponse.js';
import {exportFieldsSchema, exportSchema, exportUploadSchema, partParamsSchema} from './exportSchemas.js';
import {createExport, deleteExport, getExport, pollExport} from './exportService.js';

const UPLOAD_LIMITS = {maxFileBytes: 32 * 1024 * 1024, maxFieldBytes: 8 * 1024 * 1024};

function toExportResponse({result, ...evidenceExport}) {
  return {...evidenceExport, ...result};
}

function receiveExport(dependencies, user, request) {
  return withTemporaryDirectory(async directory => {
    const {fields, file} = await receiveUpload(request, {directory, ...UPLOAD_LIMITS});
    const result = exportFieldsSchema.safeParse(fields);
    rejectInvalidInput(result);
    const mimeType = await detectMimeType(file.path);
    if (mimeType !== 'application/pdf') {
      throw new InvalidFileError('unsupported_file_type', `file must be application/pdf, received ${mimeType}`);
    }
    return createExport(dependencies, user, result.data, file.path);
  });
}

export function createExportRoutes(dependencies) {
  return [
    {
      method: 'post',
      path: '/evidence-exports',
      operationId: 'createEvidenceExport',
      summary: "Start assembling a summary PDF with its evidence, in place of the user's previous export",
      multipartSchema: exportUploadSchema,
      response: exportSchema,
      status: 202,
      errors: {413: ['file_too_large'], 422: ['unsupported_file_type']},
      handler: async ({user, context}) => toExportResponse(await receiveExport(dependencies, user, context.req.raw)),
    },
    {
      method: 'get',
      path: '/evidence-exports/{id}',
      operationId: 'getEvidenceExport',
      summary: "Get an export's progress and, once it is ready, its parts and omitted files",
      params: idParamsSchema,
      response: exportSchema,
      errors: {404: ['not_found']},
      handler: async ({user, params}) => toExportResponse(await pollExport(dependencies, user.id, params.id)),
    },
    {
      method: 'get',
      path: '/evidence-exports/{id}/parts/{partNumber}',
      operationId: 'downloadEvidenceExportPart',
      summary: 'Download a part of a ready export. Parts are numbered from 1',
      params: partParamsSchema,
      responseMediaTypes: ['application/pdf'],
      errors: {404: ['not_found']},
      async handler({user, params, context}) {
        const part = (await getExport(dependencies, user.id, params.id)).result.parts[params.partNumber - 1];
        if (!part) {
          throw createNotFoundError();
        }
        return createFileResponse(dependencies, context.req.raw, {...part, mimeType: 'application/pdf'});
      },
    },
    {
      method: 'delete',
      path: '/evidence-exports/{id}',
      operationId: 'deleteEvidenceExport',
      summary: 'Cancel an export and delete its files',
      params: idParamsSchema,
      errors: {404: ['not_found']},
      handler: ({user, params}) => deleteExport(dependencies, user.id, params.id),
    },
  ];
}
