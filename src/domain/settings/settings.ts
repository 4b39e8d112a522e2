import { z } from 'zod';
import { SITE_CODES } from '../doses/sites';
import type { DeviceLocale } from '../format/formatter';
import { VOLUME_UNITS, WEIGHT_UNITS } from '../units/units';
import { HOME_CARD_IDS } from './homeCards';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  weightUnit: z.enum(WEIGHT_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  quickWaterMl: z.number().positive(),
  bodyFigure: z.enum(['male', 'female']),
  disabledSites: z.array(z.enum(SITE_CODES)),
  showProductInReminders: z.boolean(),
  weightChartProductId: z.string().nullable(),
  homeCardOrder: z.array(z.enum(HOME_CARD_IDS)),
  hiddenHomeCards: z.array(z.enum(HOME_CARD_IDS)),
  lockEnabled: z.boolean(),
  healthConnected: z.boolean(),
  disclaimerAcceptedAt: z.number().nullable(),
  aiConsentAt: z.number().nullable(),
  lastBackupAt: z.number().nullable(),
  backupReminderDismissedAt: z.number().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings({ usesUsUnits }: DeviceLocale): Settings {
  return {
    theme: 'system',
    weightUnit: usesUsUnits ? 'lb' : 'kg',
    volumeUnit: usesUsUnits ? 'oz' : 'ml',
    quickWaterMl: 250,
    bodyFigure: 'male',
    disabledSites: [],
    showProductInReminders: false,
    weightChartProductId: null,
    homeCardOrder: [...HOME_CARD_IDS],
    hiddenHomeCards: [],
    lockEnabled: false,
    healthConnected: false,
    disclaimerAcceptedAt: null,
    aiConsentAt: null,
    lastBackupAt: null,
    backupReminderDismissedAt: null,
  };
}

/** Parses stored settings. A missing field takes its default; invalid JSON or values give null. */
export function parseSettings(json: string, defaults: Settings): Settings | null {
  try {
    return settingsSchema.parse({ ...defaults, ...JSON.parse(json) });
  } catch {
    return null;
  }
}
