CREATE TABLE `target` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`userId` text NOT NULL,
	`metric` text NOT NULL,
	`goal` real NOT NULL,
	`period` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `return` ADD `sellerId` text;