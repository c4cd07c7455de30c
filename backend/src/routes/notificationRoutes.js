import { Router } from 'express';
import * as emailLinkController from '../controllers/emailLinkController.js';
import * as notificationController from '../controllers/notificationController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const notificationRouter = Router();

notificationRouter.get('/notifications', requireSession, notificationController.listNotifications);
notificationRouter.get(
  '/notifications/unread-count',
  requireSession,
  notificationController.countUnreadNotifications,
);
notificationRouter.post('/notifications/read', requireSession, notificationController.setNotificationsRead);

notificationRouter.get('/open', emailLinkController.showOpenAppPage);
notificationRouter
  .route('/unsubscribe')
  .all(emailLinkController.verifyUnsubscribeLink)
  .get(emailLinkController.showUnsubscribePage)
  .post(emailLinkController.unsubscribeRecipient);
