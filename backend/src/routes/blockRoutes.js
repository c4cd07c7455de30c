import { Router } from 'express';
import * as blockController from '../controllers/blockController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const blockRouter = Router();

blockRouter.post('/blocks', requireSession, blockController.createBlock);
blockRouter.get('/blocks', requireSession, blockController.listBlocks);
blockRouter.delete('/blocks/:blockedId', requireSession, blockController.deleteBlock);
