CREATE TABLE `credit_use` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`customerId` text NOT NULL,
	`invoiceId` text NOT NULL,
	`amount` real NOT NULL,
	`usedAt` text NOT NULL,
	`userId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credit_use_customer` ON `credit_use` (`customerId`);--> statement-breakpoint
CREATE TABLE `credit` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`customerId` text NOT NULL,
	`amount` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credit_customer` ON `credit` (`customerId`);--> statement-breakpoint
CREATE TABLE `decision` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`userId` text,
	`deciderId` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text,
	`label` text NOT NULL,
	`amount` real,
	`action` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `decision_record` ON `decision` (`recordId`);--> statement-breakpoint
CREATE TABLE `payment_reversal` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`paymentId` text NOT NULL,
	`customerId` text NOT NULL,
	`invoiceId` text,
	`amount` real NOT NULL,
	`reason` text NOT NULL,
	`refunded` integer NOT NULL,
	`reversedAt` text NOT NULL,
	`userId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payment_reversal_payment` ON `payment_reversal` (`paymentId`);--> statement-breakpoint
CREATE TABLE `payment` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`collectionId` text NOT NULL,
	`number` text,
	`customerId` text NOT NULL,
	`invoiceId` text,
	`amount` real NOT NULL,
	`method` text NOT NULL,
	`chequeNumber` text,
	`chequeDate` text,
	`receivedAt` text NOT NULL,
	`userId` text NOT NULL,
	`visitId` text
);
--> statement-breakpoint
CREATE INDEX `payment_time` ON `payment` (`receivedAt`);--> statement-breakpoint
CREATE INDEX `payment_customer` ON `payment` (`customerId`);--> statement-breakpoint
CREATE INDEX `payment_collection` ON `payment` (`collectionId`);--> statement-breakpoint
CREATE TABLE `return` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`number` text,
	`customerId` text NOT NULL,
	`productId` text NOT NULL,
	`qty` integer NOT NULL,
	`reason` text NOT NULL,
	`note` text NOT NULL,
	`invoiceId` text,
	`orderId` text,
	`visitId` text,
	`amount` real NOT NULL,
	`status` text NOT NULL,
	`returnedAt` text NOT NULL,
	`userId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `return_time` ON `return` (`returnedAt`);--> statement-breakpoint
CREATE INDEX `return_customer` ON `return` (`customerId`);--> statement-breakpoint
ALTER TABLE `invoice` ADD `issueDate` text;--> statement-breakpoint
ALTER TABLE `invoice` ADD `lines` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `invoice` ADD `orderId` text;--> statement-breakpoint
ALTER TABLE `invoice` ADD `userId` text;--> statement-breakpoint
CREATE INDEX `invoice_due` ON `invoice` (`dueDate`);--> statement-breakpoint
ALTER TABLE `order` ADD `flags` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `order` ADD `history` text DEFAULT '[]' NOT NULL;