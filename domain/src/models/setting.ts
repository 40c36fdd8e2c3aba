import * as z from 'zod';
import { instant, text } from './fields.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Reads each setting from its stored text. The defaults live here, so no row is seeded. */
export const companySettingsSchema = z.object({
  allowPause: z.stringbool().default(true),
  proximityRadiusM: z.coerce.number().min(1).max(100_000).default(200),
  companyName: text(200).default(''),
  receiptFooter: text(500).default(''),
  currency: text(3)
    .toUpperCase()
    .regex(/^([A-Z]{3})?$/, 'Use a three-letter code, such as EUR')
    .default(''),
  timeZone: text(64).refine(isTimeZone, 'Use a zone name, such as Europe/Madrid').default('UTC'),
  invoicing: z.enum(['app', 'erp']).default('app'),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const settingSchema = z.object({
  key: companySettingsSchema.keyof(),
  value: text(500),
  updatedAt: instant,
});
export type Setting = z.infer<typeof settingSchema>;
