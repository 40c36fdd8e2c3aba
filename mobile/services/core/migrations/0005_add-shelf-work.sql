CREATE TABLE `asset_audit` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`visitId` text NOT NULL,
	`customerId` text NOT NULL,
	`userId` text NOT NULL,
	`createdAt` text NOT NULL,
	`assetId` text,
	`barcode` text NOT NULL,
	`condition` text NOT NULL,
	`method` text,
	`finding` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `asset_audit_visit` ON `asset_audit` (`visitId`);--> statement-breakpoint
CREATE TABLE `location_audit` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`visitId` text NOT NULL,
	`customerId` text NOT NULL,
	`userId` text NOT NULL,
	`createdAt` text NOT NULL,
	`productId` text NOT NULL,
	`place` text NOT NULL,
	`shelfLevel` text,
	`facings` integer
);
--> statement-breakpoint
CREATE INDEX `location_audit_visit` ON `location_audit` (`visitId`);--> statement-breakpoint
CREATE TABLE `trade_asset` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`deleted` integer NOT NULL,
	`customerId` text NOT NULL,
	`barcode` text NOT NULL,
	`type` text NOT NULL,
	`serial` text NOT NULL,
	`condition` text NOT NULL,
	`lastAuditAt` text
);
--> statement-breakpoint
CREATE INDEX `trade_asset_customer` ON `trade_asset` (`customerId`);--> statement-breakpoint
CREATE INDEX `trade_asset_search` ON `trade_asset` (`search`);--> statement-breakpoint
CREATE TABLE `campaign` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`name` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`territoryIds` text NOT NULL,
	`monitoringIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `answer` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`visitId` text NOT NULL,
	`customerId` text NOT NULL,
	`userId` text NOT NULL,
	`createdAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`monitoringId` text NOT NULL,
	`questionId` text NOT NULL,
	`productId` text,
	`category` text,
	`value` text NOT NULL,
	`photoIds` text NOT NULL,
	`source` text NOT NULL,
	`previousValue` text,
	`previousAt` text
);
--> statement-breakpoint
CREATE INDEX `answer_visit` ON `answer` (`visitId`);--> statement-breakpoint
CREATE INDEX `answer_topic` ON `answer` (`customerId`,`questionId`,`productId`);--> statement-breakpoint
CREATE TABLE `monitoring` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`campaignId` text,
	`categories` text NOT NULL,
	`questions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `planogram_check` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`visitId` text NOT NULL,
	`customerId` text NOT NULL,
	`userId` text NOT NULL,
	`createdAt` text NOT NULL,
	`planogramId` text NOT NULL,
	`planogramAt` text,
	`slotResults` text NOT NULL,
	`photoId` text,
	`score` real NOT NULL,
	`finished` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `planogram_check_visit` ON `planogram_check` (`visitId`);--> statement-breakpoint
CREATE TABLE `planogram` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`customerId` text,
	`imageId` text NOT NULL,
	`slots` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `planogram_customer` ON `planogram` (`customerId`);--> statement-breakpoint
ALTER TABLE `visit` ADD `storeScore` real;