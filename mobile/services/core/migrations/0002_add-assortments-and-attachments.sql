CREATE TABLE `assortment_item` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`assortmentId` text NOT NULL,
	`productId` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assortment_item_pair` ON `assortment_item` (`assortmentId`,`productId`);--> statement-breakpoint
CREATE TABLE `assortment` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachment` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`deleted` integer NOT NULL,
	`ownerType` text NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`storageKey` text NOT NULL,
	`uploaded` integer NOT NULL,
	`customerId` text,
	`userId` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachment_owner` ON `attachment` (`ownerType`,`ownerId`);--> statement-breakpoint
CREATE TABLE `held_file` (
	`id` text PRIMARY KEY NOT NULL,
	`fileName` text NOT NULL,
	`status` text NOT NULL,
	`label` text NOT NULL,
	`message` text,
	`changedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `held_file_status` ON `held_file` (`status`,`changedAt`);