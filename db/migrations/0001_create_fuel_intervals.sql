CREATE TABLE `fuel_fill_positions` (
	`fill_id` text PRIMARY KEY NOT NULL,
	`tractor_id` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fuel_intervals` (
	`to_fill_id` text PRIMARY KEY NOT NULL,
	`tractor_id` text NOT NULL,
	`from_fill_id` text NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`to_created_at` text NOT NULL,
	`status` text NOT NULL,
	`litres` real NOT NULL,
	`cost_paise` integer NOT NULL,
	`litres_per_hour` real,
	`baseline_litres_per_hour` real,
	`baseline_from_date` text,
	`is_alert` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `fuel_intervals_tractor` ON `fuel_intervals` (`tractor_id`,`to_date`,`to_created_at`,`to_fill_id`);--> statement-breakpoint
CREATE INDEX `fuel_intervals_alert` ON `fuel_intervals` (`is_alert`,`to_date`,`to_created_at`,`to_fill_id`);--> statement-breakpoint
CREATE INDEX `fuel_intervals_status` ON `fuel_intervals` (`status`,`to_date`,`is_alert`);--> statement-breakpoint
DROP INDEX `fuel_alert_dismissals_tractor`;--> statement-breakpoint
CREATE INDEX `fuel_alert_dismissals_fill` ON `fuel_alert_dismissals` (`to_fill_id`);--> statement-breakpoint
CREATE INDEX `fuel_fills_new_meter` ON `fuel_fills` (`is_new_meter`);