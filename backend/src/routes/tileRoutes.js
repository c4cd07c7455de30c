import { Router } from 'express';

export const tileRouter = Router();
