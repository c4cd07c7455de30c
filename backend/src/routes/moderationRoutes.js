import { Router } from 'express';

export const moderationRouter = Router();
