import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import { blockSchema } from '@chairwell/common/schemas/chatSchemas.js';
import { reportSchema } from '@chairwell/common/schemas/reportSchemas.js';
import { selectPage } from '../entities.js';

export function addModerationRoutes(app, { blocks, listings, reports, users }) {
  app.post('/blocks', ({ user, body }, response) => {
    const blockedUser = users.getRow(parseInput(blockSchema, body).blockedId);
    const values = { blockerId: user.id, blockedId: blockedUser.id, blockedName: null };
    const existingBlock = blocks.findRow(values);
    response.status(existingBlock ? 200 : 201).json(existingBlock ?? blocks.saveRow(values));
  });

  app.get('/blocks', ({ user, query }, response) => {
    response.json(selectPage(blocks.listRows({ blockerId: user.id }), query));
  });

  app.delete('/blocks/:blockedId', ({ user, params }, response) => {
    blocks.deleteRows({ blockerId: user.id, blockedId: params.blockedId });
    response.sendStatus(204);
  });

  app.post('/reports', ({ user, body }, response) => {
    const values = parseInput(reportSchema, body);
    const targetTable = values.targetType === 'user' ? users : listings;
    const target = targetTable.getRow(values.targetId);
    response.status(201).json(reports.saveRow({ ...values, targetId: target.id, reporterId: user.id }));
  });
}
