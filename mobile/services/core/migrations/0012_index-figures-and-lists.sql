DROP INDEX `order_customer`;--> statement-breakpoint
CREATE INDEX `order_status` ON `order` (`status`,`orderedAt`);--> statement-breakpoint
CREATE INDEX `order_customer` ON `order` (`customerId`,`status`);--> statement-breakpoint
DROP INDEX `visit_customer`;--> statement-breakpoint
CREATE INDEX `visit_made` ON `visit` (`userId`,coalesce("checkInAt", "checkOutAt", "plannedAt"),`customerId`,`storeScore`) WHERE status = 'completed';--> statement-breakpoint
CREATE INDEX `visit_customer` ON `visit` (`customerId`,coalesce("checkInAt", "plannedAt"));--> statement-breakpoint
CREATE INDEX `invoice_open` ON `invoice` (`dueDate`) WHERE paid < amount;--> statement-breakpoint
CREATE INDEX `invoice_order` ON `invoice` (`orderId`) WHERE "orderId" IS NOT NULL;