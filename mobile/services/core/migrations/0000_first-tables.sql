CREATE TABLE `customer` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`search` text NOT NULL,
	`deleted` integer NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`territoryId` text NOT NULL,
	`creditLimit` real,
	`paymentTermsDays` integer NOT NULL,
	`assortmentId` text,
	`contacts` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customer_search` ON `customer` (`search`);--> statement-breakpoint
CREATE INDEX `customer_territory` ON `customer` (`territoryId`,`deleted`);--> statement-breakpoint
CREATE TABLE `invoice` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`customerId` text NOT NULL,
	`number` text NOT NULL,
	`amount` real NOT NULL,
	`paid` real NOT NULL,
	`dueDate` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoice_customer` ON `invoice` (`customerId`);--> statement-breakpoint
CREATE TABLE `order_draft` (
	`customerId` text PRIMARY KEY NOT NULL,
	`customerName` text NOT NULL,
	`lines` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `order` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`number` text,
	`customerId` text NOT NULL,
	`visitId` text,
	`userId` text NOT NULL,
	`orderedAt` text NOT NULL,
	`lines` text NOT NULL,
	`total` real NOT NULL,
	`note` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `order_time` ON `order` (`orderedAt`);--> statement-breakpoint
CREATE INDEX `order_customer` ON `order` (`customerId`);--> statement-breakpoint
CREATE TABLE `product` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`deleted` integer NOT NULL,
	`sku` text NOT NULL,
	`barcode` text,
	`name` text NOT NULL,
	`price` real NOT NULL,
	`unit` text NOT NULL,
	`category` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `product_search` ON `product` (`search`);--> statement-breakpoint
CREATE TABLE `setting` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_change` (
	`opId` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`patch` text,
	PRIMARY KEY(`opId`, `entity`, `recordId`)
);
--> statement-breakpoint
CREATE INDEX `local_change_record` ON `local_change` (`recordId`);--> statement-breakpoint
CREATE TABLE `local_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`op` text NOT NULL,
	`recordId` text NOT NULL,
	`payload` text NOT NULL,
	`label` text NOT NULL,
	`status` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`code` text,
	`message` text,
	`createdAt` text NOT NULL,
	`acceptedAt` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_status` ON `outbox` (`status`);--> statement-breakpoint
CREATE INDEX `outbox_record` ON `outbox` (`recordId`);--> statement-breakpoint
CREATE TABLE `refused_op` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`userId` text NOT NULL,
	`status` text NOT NULL,
	`outcome` text,
	`withdrawn` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `server_copy` (
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`record` text,
	PRIMARY KEY(`entity`, `recordId`)
);
--> statement-breakpoint
CREATE TABLE `unconfirmed` (
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	PRIMARY KEY(`entity`, `recordId`)
);
--> statement-breakpoint
CREATE TABLE `territory` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`name` text NOT NULL,
	`code` text,
	`parentId` text,
	`polygon` text
);
--> statement-breakpoint
CREATE TABLE `user` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`search` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`territoryIds` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visit` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`customerId` text NOT NULL,
	`userId` text NOT NULL,
	`plannedAt` text NOT NULL,
	`order` integer NOT NULL,
	`status` text NOT NULL,
	`unplanned` integer NOT NULL,
	`checkInAt` text,
	`checkOutAt` text,
	`checkInLat` real,
	`checkInLng` real,
	`skipReason` text
);
--> statement-breakpoint
CREATE INDEX `visit_day` ON `visit` (`userId`,`plannedAt`);--> statement-breakpoint
CREATE INDEX `visit_customer` ON `visit` (`customerId`);