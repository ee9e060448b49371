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
CREATE INDEX `history_events_ref_id` ON `history_events` (`refId`);--> statement-breakpoint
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
