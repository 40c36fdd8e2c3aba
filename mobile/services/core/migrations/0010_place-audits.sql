ALTER TABLE `asset_audit` ADD `lat` real;--> statement-breakpoint
ALTER TABLE `asset_audit` ADD `lng` real;--> statement-breakpoint
ALTER TABLE `location_audit` ADD `lat` real;--> statement-breakpoint
ALTER TABLE `location_audit` ADD `lng` real;--> statement-breakpoint
ALTER TABLE `planogram_check` ADD `lat` real;--> statement-breakpoint
ALTER TABLE `planogram_check` ADD `lng` real;