import { DEFAULT_SETTINGS, type Settings } from '../core/model/settings';
import type { Session } from './Database';
import { settings } from './schema/settings';

const SETTINGS_ROW_ID = 1;

export async function getSettings({ orm }: Session): Promise<Settings> {
  const [row] = await orm.select().from(settings);
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...storedSettings } = row;
  return storedSettings;
}

export async function updateSettings({ orm }: Session, changes: Partial<Settings>): Promise<void> {
  await orm
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}
