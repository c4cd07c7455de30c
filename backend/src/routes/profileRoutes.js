import { Router } from 'express';

export const profileRouter = Router();
