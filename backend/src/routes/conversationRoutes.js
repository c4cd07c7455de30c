import { Router } from 'express';

export const conversationRouter = Router();
