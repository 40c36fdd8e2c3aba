DROP INDEX `return_time`;--> statement-breakpoint
CREATE INDEX `return_time` ON `return` (`returnedAt`,`search`,`customerId`,`productId`);--> statement-breakpoint
CREATE INDEX `customer_schedule` ON `customer` (`territoryId`,`deleted`,`id`,`visitWeekdays`,`visitEveryWeeks`,`search`) WHERE deleted = 0 and ("visitEveryWeeks" is not null or "visitWeekdays" != '[]');--> statement-breakpoint
CREATE INDEX `invoice_due` ON `invoice` (`dueDate`,`search`,`customerId`);--> statement-breakpoint
CREATE INDEX `invoice_stem` ON `invoice` (substr(search, 1, length(search) - 2),`search`);--> statement-breakpoint
CREATE INDEX `order_time` ON `order` (`orderedAt`,`search`,`customerId`);--> statement-breakpoint
CREATE INDEX `order_stem` ON `order` (substr(search, 1, length(search) - 2),`search`);--> statement-breakpoint
CREATE INDEX `payment_time` ON `payment` (`receivedAt`,`search`,`customerId`);