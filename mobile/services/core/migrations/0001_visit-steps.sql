CREATE TABLE `activityStep` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`visitId` text NOT NULL,
	`customerId` text NOT NULL,
	`userId` text NOT NULL,
	`type` text NOT NULL,
	`mandatory` integer NOT NULL,
	`monitoringId` text,
	`subjectId` text,
	`title` text NOT NULL,
	`order` integer NOT NULL,
	`status` text NOT NULL,
	`reason` text
);
--> statement-breakpoint
CREATE INDEX `step_visit` ON `activityStep` (`visitId`);--> statement-breakpoint
CREATE TABLE `visitTemplate` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`name` text NOT NULL,
	`territoryId` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `task` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`customerId` text,
	`assigneeId` text NOT NULL,
	`userId` text,
	`title` text NOT NULL,
	`dueDate` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `task_assignee` ON `task` (`assigneeId`,`status`);--> statement-breakpoint
ALTER TABLE `customer` ADD `visitWeekdays` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `customer` ADD `visitEveryWeeks` integer;--> statement-breakpoint
ALTER TABLE `territory` ADD `ancestorIds` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `visit` ADD `checkInDistanceM` real;--> statement-breakpoint
ALTER TABLE `visit` ADD `checkInAccuracyM` real;--> statement-breakpoint
ALTER TABLE `visit` ADD `outOfRangeReason` text;--> statement-breakpoint
ALTER TABLE `visit` ADD `flags` text DEFAULT '[]' NOT NULL;