CREATE TABLE `synced_photos` (
	`photo_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE INDEX `driver_entries_deleted` ON `driver_entries` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `expenses_deleted` ON `expenses` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `shift_settlements_deleted` ON `shift_settlements` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `farmer_adjustments_deleted` ON `farmer_adjustments` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `farmers_deleted` ON `farmers` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `payments_deleted` ON `payments` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `work_sessions_deleted` ON `work_sessions` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `fuel_fills_deleted` ON `fuel_fills` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `fuel_fills_photo` ON `fuel_fills` (`date`,`photo_id`) WHERE photo_id is not null;