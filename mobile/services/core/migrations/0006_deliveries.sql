CREATE TABLE `day_close` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`userId` text NOT NULL,
	`date` text NOT NULL,
	`openedAt` text NOT NULL,
	`closedAt` text NOT NULL,
	`documents` text NOT NULL,
	`cash` real NOT NULL,
	`cheques` real NOT NULL,
	`status` text NOT NULL,
	`review` text,
	`checkerId` text,
	`checkedAt` text,
	`cashReceived` real,
	`chequesReceived` real,
	`vanCount` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `delivery` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`vanId` text,
	`invoiceId` text,
	`invoiceNumber` text,
	`invoiceDate` text,
	`orderId` text NOT NULL,
	`driverId` text NOT NULL,
	`date` text NOT NULL,
	`position` integer NOT NULL,
	`customerId` text NOT NULL,
	`orderNumber` text,
	`lines` text NOT NULL,
	`status` text NOT NULL,
	`deliveredLines` text NOT NULL,
	`deliveredAt` text,
	`signatureId` text,
	`signerName` text NOT NULL,
	`reason` text NOT NULL,
	`calledOff` integer NOT NULL,
	`flags` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `delivery_round` ON `delivery` (`driverId`,`date`);--> statement-breakpoint
CREATE INDEX `delivery_order` ON `delivery` (`orderId`);--> statement-breakpoint
ALTER TABLE `order` ADD `vanId` text;--> statement-breakpoint
ALTER TABLE `order` ADD `invoiceId` text;--> statement-breakpoint
ALTER TABLE `order` ADD `invoiceNumber` text;--> statement-breakpoint
ALTER TABLE `order` ADD `invoiceDate` text;--> statement-breakpoint
ALTER TABLE `order` ADD `deliveredTotal` real;--> statement-breakpoint
ALTER TABLE `return` ADD `vanId` text;