import * as z from 'zod';
import { DISTANCE_UNITS, LOCALES, ROLES, THEMES } from '../enums/userEnums.js';
import { NOTIFICATION_CATEGORIES } from '../notificationTypes.js';

const channelSettingsSchema = z.object({ device: z.boolean(), email: z.boolean() });

export const preferencesSchema = z
  .object({
    locale: z.enum(LOCALES),
    theme: z.enum(THEMES),
    unit: z.enum(DISTANCE_UNITS),
    notificationSettings: z.partialRecord(z.enum(NOTIFICATION_CATEGORIES), channelSettingsSchema),
  })
  .partial();

export const roleChangeSchema = z.object({ role: z.enum(ROLES) });
