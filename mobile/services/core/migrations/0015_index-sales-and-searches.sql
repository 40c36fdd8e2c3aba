DROP INDEX `payment_time`;--> statement-breakpoint
CREATE INDEX `payment_time` ON `payment` (`receivedAt`,`number`,`chequeNumber`,`customerId`);--> statement-breakpoint
DROP INDEX `visit_customer`;--> statement-breakpoint
CREATE INDEX `visit_customer` ON `visit` (`customerId`,coalesce("checkInAt", "plannedAt"),`status`);--> statement-breakpoint
CREATE INDEX `order_sold` ON `order` (`userId`,`orderedAt`,`total`,`deliveredTotal`) WHERE status NOT IN ('draft', 'cancelled');