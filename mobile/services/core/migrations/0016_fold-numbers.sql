DROP INDEX `invoice_due`;--> statement-breakpoint
ALTER TABLE `invoice` ADD `search` text DEFAULT '' NOT NULL;--> statement-breakpoint
DROP INDEX `order_time`;--> statement-breakpoint
ALTER TABLE `order` ADD `search` text DEFAULT '' NOT NULL;--> statement-breakpoint
DROP INDEX `payment_time`;--> statement-breakpoint
ALTER TABLE `payment` ADD `search` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `return` ADD `search` text DEFAULT '' NOT NULL;