import { Router } from 'express';

export const interviewRouter = Router();
