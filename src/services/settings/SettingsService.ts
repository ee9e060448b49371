import { z } from 'zod/v3';
import { APPEARANCES, SETTING_RANGES, type Settings } from '../../core/model/settings';
import { getSettings, updateSettings } from '../../database/settingsRepository';
import { parseInput } from '../parseInput';
import type { ServiceContext } from '../ServiceContext';

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  const message = `Choose a whole number from ${min} to ${max}.`;
  return z.number({ message }).int(message).min(min, message).max(max, message);
}

const settingsChangesSchema = z
  .object({
    timeoutSec: createRangeSchema(SETTING_RANGES.timeoutSec),
    maxRedirects: createRangeSchema(SETTING_RANGES.maxRedirects),
    retentionDays: createRangeSchema(SETTING_RANGES.retentionDays),
    appearance: z.enum(APPEARANCES),
    hasCompletedOnboarding: z.boolean(),
  } satisfies Record<keyof Settings, z.ZodType>)
  .partial();

export class SettingsService {
  constructor(private readonly context: ServiceContext) {}

  getSettings(): Promise<Settings> {
    return this.context.database.read(getSettings);
  }

  /** If any value is out of range, rejects and changes nothing. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const validChanges = parseInput(settingsChangesSchema, changes);
    await this.context.database.write((session) => updateSettings(session, validChanges));
  }
}
