DROP INDEX `invoice_customer`;--> statement-breakpoint
DROP INDEX `invoice_stem`;--> statement-breakpoint
CREATE INDEX `invoice_customer` ON `invoice` (`customerId`,`dueDate`,`search`,`paid`,`amount`);--> statement-breakpoint
CREATE INDEX `invoice_stem` ON `invoice` (substr(search, 1, max(length(search) - 2, length(rtrim(search, '0123456789')))),`search`);--> statement-breakpoint
DROP INDEX `order_stem`;--> statement-breakpoint
DROP INDEX `order_customer`;--> statement-breakpoint
CREATE INDEX `order_stem` ON `order` (substr(search, 1, max(length(search) - 2, length(rtrim(search, '0123456789')))),`search`);--> statement-breakpoint
CREATE INDEX `order_customer` ON `order` (`customerId`,`status`,`orderedAt`,`search`);--> statement-breakpoint
CREATE INDEX `customer_text` ON `customer` (`id`,`search`);