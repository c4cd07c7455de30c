import { reportSchema } from '@chairwell/common/schemas/reportSchemas.js';
import { submitReport } from '../services/reportService.js';
import { parseInput } from '../utils/parseInput.js';

export async function createReport(request, response) {
  const values = parseInput(reportSchema, request.body);
  response
    .status(201)
    .json(await submitReport(request.app.locals, { ...values, reporterId: request.user.id }));
}
