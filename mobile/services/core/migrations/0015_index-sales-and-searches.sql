DROP INDEX `invoice_due`;--> statement-breakpoint
CREATE INDEX `invoice_due` ON `invoice` (`dueDate`,`number`);--> statement-breakpoint
DROP INDEX `order_time`;--> statement-breakpoint
CREATE INDEX `order_sold` ON `order` (`userId`,`orderedAt`,`total`,`deliveredTotal`) WHERE status NOT IN ('draft', 'cancelled');--> statement-breakpoint
CREATE INDEX `order_time` ON `order` (`orderedAt`,`number`);--> statement-breakpoint
DROP INDEX `payment_time`;--> statement-breakpoint
CREATE INDEX `payment_time` ON `payment` (`receivedAt`,`number`,`chequeNumber`);--> statement-breakpoint
DROP INDEX `visit_customer`;--> statement-breakpoint
CREATE INDEX `visit_customer` ON `visit` (`customerId`,coalesce("checkInAt", "plannedAt"),`status`);