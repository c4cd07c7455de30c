import { Router } from 'express';
import * as conversationController from '../controllers/conversationController.js';
import * as messageController from '../controllers/messageController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const conversationRouter = Router();

conversationRouter.post('/conversations', requireSession, conversationController.startConversation);
conversationRouter.get('/conversations', requireSession, conversationController.listConversations);
conversationRouter.get('/conversations/unread-count', requireSession, messageController.getUnreadCount);
conversationRouter.get('/conversations/:id', requireSession, conversationController.getConversation);
conversationRouter.get('/conversations/:id/messages', requireSession, messageController.listMessages);
conversationRouter.post('/conversations/:id/read', requireSession, messageController.updateReadPosition);
