import type { ServiceContext } from '../ServiceContext';
import type { Settings } from '../../core/model/settings';
import { getSettings, updateSettings } from '../../database/settingsRepository';

export class SettingsService {
  constructor(private readonly context: ServiceContext) {}

  getSettings(): Promise<Settings> {
    return this.context.database.read(getSettings);
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.context.database.write((session) => updateSettings(session, changes));
  }
}
