export interface InstalledApp {
  packageName: string;
  label: string;
}

export interface AppDirectory {
  /** The apps that have a launcher icon, without Pretap. */
  listApps(): Promise<InstalledApp[]>;
  /** Null if the app is not installed or not visible to Pretap. */
  getAppLabel(packageName: string): Promise<string | null>;
  /** An image URI, or null. */
  getAppIcon(packageName: string): Promise<string | null>;
}
