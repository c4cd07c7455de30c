import { Router } from 'express';

export const accountRouter = Router();
