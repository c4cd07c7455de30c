import { Router } from 'express';

export const shareRouter = Router();
