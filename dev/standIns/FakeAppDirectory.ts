import type { AppDirectory, InstalledApp } from '../../src/platform/AppDirectory';

export const SAMPLE_APPS: InstalledApp[] = [
  { packageName: 'example.messages', label: 'Messages' },
  { packageName: 'example.mail', label: 'Mail' },
  { packageName: 'example.workchat', label: 'Work chat' },
  { packageName: 'example.browser', label: 'Browser' },
  { packageName: 'example.calendar', label: 'Calendar' },
  { packageName: 'example.marketplace', label: 'Neighbourhood Marketplace and Classifieds' },
  { packageName: 'example.photos', label: 'Photos' },
  { packageName: 'example.social', label: 'Social' },
];

export class FakeAppDirectory implements AppDirectory {
  async listApps(): Promise<InstalledApp[]> {
    return SAMPLE_APPS;
  }

  async getAppLabel(packageName: string): Promise<string | null> {
    return SAMPLE_APPS.find((app) => app.packageName === packageName)?.label ?? null;
  }

  async getAppIcon(_packageName: string): Promise<string | null> {
    return null;
  }
}
