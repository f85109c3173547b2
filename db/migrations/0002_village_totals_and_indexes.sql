CREATE TABLE `village_totals` (
	`village_key` text NOT NULL,
	`archived` integer NOT NULL,
	`farmer_count` integer NOT NULL,
	`debtor_count` integer NOT NULL,
	`outstanding_paise` integer NOT NULL,
	PRIMARY KEY(`village_key`, `archived`)
);
--> statement-breakpoint
DROP INDEX `payments_farmer`;--> statement-breakpoint
CREATE INDEX `payments_session` ON `payments` (`session_id`) WHERE session_id is not null;--> statement-breakpoint
DROP INDEX `work_sessions_order`;--> statement-breakpoint
DROP INDEX `work_sessions_farmer`;--> statement-breakpoint
DROP INDEX `work_sessions_tractor`;--> statement-breakpoint
DROP INDEX `work_sessions_implement`;--> statement-breakpoint
DROP INDEX `work_sessions_price`;--> statement-breakpoint
CREATE INDEX `work_sessions_price` ON `work_sessions` (`implement_id`,`date`,`unit`);--> statement-breakpoint
DROP INDEX `account_entries_farmer`;--> statement-breakpoint
CREATE INDEX `account_entries_tractor` ON `account_entries` (`tractor_id`,`date`,`amount_paise`) WHERE tractor_id is not null;--> statement-breakpoint
CREATE INDEX `account_entries_implement` ON `account_entries` (`implement_id`,`date`,`amount_paise`) WHERE implement_id is not null;--> statement-breakpoint
CREATE INDEX `account_entries_farmer` ON `account_entries` (`farmer_id`,`date`);--> statement-breakpoint
DROP INDEX `cost_entries_tractor`;--> statement-breakpoint
CREATE INDEX `cost_entries_tractor` ON `cost_entries` (`tractor_id`,`date`,`created_at`,`cost_paise`);--> statement-breakpoint
CREATE INDEX `farmer_balances_village_name` ON `farmer_balances` (`village_key`,`sort_name`,`farmer_id`);--> statement-breakpoint
CREATE INDEX `farmer_balances_village_activity` ON `farmer_balances` (`village_key`,`last_activity_at`,`farmer_id`);