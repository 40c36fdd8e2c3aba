ALTER TABLE `driver_log_entry` ADD `lat` real;--> statement-breakpoint
ALTER TABLE `driver_log_entry` ADD `lng` real;