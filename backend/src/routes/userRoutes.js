import { Router } from 'express';
import * as userController from '../controllers/userController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const userRouter = Router();

userRouter.get('/me', requireSession, userController.getCurrentUser);
userRouter.patch('/me', requireSession, userController.updatePreferences);
userRouter.put('/me/role', requireSession, userController.updateRole);
