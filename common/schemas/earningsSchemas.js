import * as z from 'zod';

// Large enough for weekly sales in dong or rupiah.
const MAX_WEEKLY_AMOUNT = 1_000_000_000;
const HOURS_PER_WEEK = 168;

export const earningsInputsSchema = z.object({
  weeklySales: z.number().min(0).max(MAX_WEEKLY_AMOUNT),
  weeklyTips: z.number().min(0).max(MAX_WEEKLY_AMOUNT).default(0),
  weeklyHours: z.number().min(1).max(HOURS_PER_WEEK),
  weeklyDays: z.int().min(1).max(7),
  supplyCostPercent: z.number().min(0).max(100).default(0),
});
