CREATE TABLE `history_events` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`refId` text,
	`summary` text NOT NULL,
	`detail` text,
	`verdict` text,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `history_events_at` ON `history_events` (`at`);--> statement-breakpoint
CREATE INDEX `history_events_kind_at` ON `history_events` (`kind`,`at`);--> statement-breakpoint
CREATE INDEX `history_events_verdict_at` ON `history_events` (`verdict`,`at`);--> statement-breakpoint
CREATE INDEX `history_events_kind_verdict_at` ON `history_events` (`kind`,`verdict`,`at`);--> statement-breakpoint
CREATE INDEX `history_events_ref_id` ON `history_events` (`refId`);--> statement-breakpoint
CREATE TABLE `feed_sources` (
	`id` text PRIMARY KEY NOT NULL,
	`url` text NOT NULL,
	`format` text NOT NULL,
	`isFormatDetected` integer NOT NULL,
	`lastFetchedAt` integer,
	`lastStatus` text NOT NULL,
	`lastError` text,
	`etag` text,
	`etagUrl` text,
	`report` text,
	`refreshId` text
);
--> statement-breakpoint
CREATE TABLE `ioc_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`listId` text NOT NULL,
	`generationId` integer NOT NULL,
	`type` text NOT NULL,
	`value` text NOT NULL,
	`matchKey` text NOT NULL,
	`note` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`generationId`) REFERENCES `ioc_generations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ioc_entries_match_key` ON `ioc_entries` (`generationId`,`matchKey`);--> statement-breakpoint
CREATE INDEX `ioc_entries_generation_id` ON `ioc_entries` (`generationId`);--> statement-breakpoint
CREATE TABLE `ioc_generations` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`isRetired` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ioc_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`feedId` text,
	`enabled` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`generationId` integer NOT NULL,
	`entryCount` integer NOT NULL,
	FOREIGN KEY (`feedId`) REFERENCES `feed_sources`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`generationId`) REFERENCES `ioc_generations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `findings` (
	`id` text PRIMARY KEY NOT NULL,
	`scanId` text NOT NULL,
	`category` text NOT NULL,
	`ruleId` text NOT NULL,
	`severity` text NOT NULL,
	`title` text NOT NULL,
	`detail` text NOT NULL,
	`reason` text NOT NULL,
	`minimumVerdict` text,
	`evidence` text,
	FOREIGN KEY (`scanId`) REFERENCES `scans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `findings_scan_id` ON `findings` (`scanId`);--> statement-breakpoint
CREATE TABLE `redirect_hops` (
	`id` text PRIMARY KEY NOT NULL,
	`scanId` text NOT NULL,
	`index` integer NOT NULL,
	`url` text NOT NULL,
	`status` integer NOT NULL,
	`location` text,
	FOREIGN KEY (`scanId`) REFERENCES `scans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `redirect_hops_scan_id` ON `redirect_hops` (`scanId`);--> statement-breakpoint
CREATE TABLE `scans` (
	`id` text PRIMARY KEY NOT NULL,
	`url` text NOT NULL,
	`normalizedUrl` text NOT NULL,
	`kind` text NOT NULL,
	`trigger` text NOT NULL,
	`status` text NOT NULL,
	`verdict` text NOT NULL,
	`score` integer NOT NULL,
	`startedAt` integer NOT NULL,
	`finishedAt` integer,
	`error` text,
	`errorCode` text,
	`sourceApp` text,
	`parentScanId` text,
	`report` text,
	FOREIGN KEY (`parentScanId`) REFERENCES `scans`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `scans_parent_scan_id` ON `scans` (`parentScanId`);--> statement-breakpoint
CREATE INDEX `scans_started_at` ON `scans` (`startedAt`);--> statement-breakpoint
CREATE INDEX `scans_status` ON `scans` (`status`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`timeoutSec` integer NOT NULL,
	`maxRedirects` integer NOT NULL,
	`retentionDays` integer NOT NULL,
	`appearance` text NOT NULL,
	`hasCompletedOnboarding` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shield_config` (
	`id` integer PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`followUpWifiOnly` integer NOT NULL,
	`expandShortLinks` integer NOT NULL,
	`ignoredApps` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shield_daily_counts` (
	`day` text NOT NULL,
	`sourceApp` text NOT NULL,
	`checkedCount` integer NOT NULL,
	`warningCount` integer NOT NULL,
	`lastCheckedAt` integer NOT NULL,
	PRIMARY KEY(`day`, `sourceApp`)
);
--> statement-breakpoint
CREATE TABLE `shield_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`scanId` text,
	`url` text,
	`sourceApp` text NOT NULL,
	`attemptCount` integer NOT NULL,
	`dueAt` integer NOT NULL,
	FOREIGN KEY (`scanId`) REFERENCES `scans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shield_jobs_kind_due_at` ON `shield_jobs` (`kind`,`dueAt`);--> statement-breakpoint
CREATE INDEX `shield_jobs_scan_id` ON `shield_jobs` (`scanId`);--> statement-breakpoint
CREATE TABLE `shield_seen_links` (
	`hash` text PRIMARY KEY NOT NULL,
	`verdict` text NOT NULL,
	`seenAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shield_status` (
	`id` integer PRIMARY KEY NOT NULL,
	`accessState` text NOT NULL,
	`reportedOutage` text,
	`dedupeSalt` text NOT NULL,
	`alertSlotScanIds` text NOT NULL,
	`nextAlertSlot` integer NOT NULL,
	`droppedCount` integer NOT NULL,
	`failedCount` integer NOT NULL,
	`unsavedCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trusted_hosts` (
	`host` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL
);
