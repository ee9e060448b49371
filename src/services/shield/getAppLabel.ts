import type { AppDirectory } from '../../platform/AppDirectory';

/** Falls back to the package name, because a failed lookup must not stop an alert. */
export async function getAppLabel(appDirectory: AppDirectory, packageName: string): Promise<string> {
  return (await appDirectory.getAppLabel(packageName).catch(() => null)) ?? packageName;
}
