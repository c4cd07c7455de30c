import { Router } from 'express';

export const blockRouter = Router();
