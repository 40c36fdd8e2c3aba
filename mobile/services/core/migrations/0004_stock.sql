CREATE TABLE `driver_log_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`userId` text NOT NULL,
	`date` text NOT NULL,
	`odoStart` integer NOT NULL,
	`odoEnd` integer,
	`fuelLitres` real,
	`fuel` text NOT NULL,
	`trips` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `location` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`userId` text
);
--> statement-breakpoint
CREATE TABLE `stock_item` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`locationId` text NOT NULL,
	`productId` text NOT NULL,
	`qty` integer NOT NULL,
	`countedAt` text
);
--> statement-breakpoint
CREATE INDEX `stock_item_pair` ON `stock_item` (`locationId`,`productId`);--> statement-breakpoint
CREATE TABLE `stock_move` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`from` text,
	`to` text,
	`productId` text NOT NULL,
	`qty` integer NOT NULL,
	`type` text NOT NULL,
	`movedAt` text NOT NULL,
	`userId` text NOT NULL,
	`reason` text NOT NULL,
	`counted` integer,
	`source` text,
	`sourceId` text
);
--> statement-breakpoint
CREATE INDEX `stock_move_product` ON `stock_move` (`productId`);