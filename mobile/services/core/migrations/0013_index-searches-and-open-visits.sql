DROP INDEX `invoice_due`;--> statement-breakpoint
CREATE INDEX `invoice_due` ON `invoice` (`dueDate`,`number`,`customerId`);--> statement-breakpoint
DROP INDEX `order_time`;--> statement-breakpoint
CREATE INDEX `order_time` ON `order` (`orderedAt`,`number`,`customerId`);--> statement-breakpoint
CREATE INDEX `visit_open` ON `visit` (`userId`) WHERE status in ('in_progress', 'paused');