import { Router } from 'express';
import * as mediaController from '../controllers/mediaController.js';
import { requireMediaSession, requireSession } from '../middleware/sessionMiddleware.js';

export const mediaRouter = Router();

mediaRouter.post('/media', requireSession, mediaController.createItem);
mediaRouter.get('/me/media', requireSession, mediaController.listOwnItems);
mediaRouter.put('/media/order', requireSession, mediaController.updateOrder);
mediaRouter.get('/media/:id', requireMediaSession, mediaController.getFile);
mediaRouter.patch('/media/:id', requireSession, mediaController.updateCaption);
mediaRouter.delete('/media/:id', requireSession, mediaController.deleteItem);
