CREATE TABLE `account_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`farmer_id` text NOT NULL,
	`kind` text NOT NULL,
	`unpaid_paise` integer NOT NULL,
	`mode` text,
	`session_id` text,
	`milestone_id` text,
	`contract_id` text,
	`tractor_id` text,
	`implement_id` text,
	`driver_id` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `account_entries_farmer` ON `account_entries` (`farmer_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `account_entries_order` ON `account_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `account_entries_unpaid` ON `account_entries` (`farmer_id`,`date`,`unpaid_paise`) WHERE unpaid_paise > 0;--> statement-breakpoint
CREATE INDEX `account_entries_write_off` ON `account_entries` (`kind`,`date`,`created_at`) WHERE kind = 'write_off';--> statement-breakpoint
CREATE INDEX `account_entries_contract` ON `account_entries` (`contract_id`) WHERE contract_id is not null;--> statement-breakpoint
CREATE TABLE `contract_statuses` (
	`contract_id` text PRIMARY KEY NOT NULL,
	`is_active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cost_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`category` text NOT NULL,
	`cost_paise` integer NOT NULL,
	`tractor_id` text,
	`driver_id` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `cost_entries_order` ON `cost_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `cost_entries_tractor` ON `cost_entries` (`tractor_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`date` text PRIMARY KEY NOT NULL,
	`session_count` integer NOT NULL,
	`billed_paise` integer NOT NULL,
	`discounts_paise` integer NOT NULL,
	`write_offs_paise` integer NOT NULL,
	`opening_dues_paise` integer NOT NULL,
	`refunds_paise` integer NOT NULL,
	`unpaid_paise` integer NOT NULL,
	`cash_paise` integer NOT NULL,
	`upi_paise` integer NOT NULL,
	`bank_paise` integer NOT NULL,
	`in_kind_paise` integer NOT NULL,
	`diesel_paise` integer NOT NULL,
	`spares_paise` integer NOT NULL,
	`service_paise` integer NOT NULL,
	`wages_paise` integer NOT NULL,
	`other_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `driver_account_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`driver_id` text NOT NULL,
	`kind` text NOT NULL,
	`change_paise` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `driver_account_entries_driver` ON `driver_account_entries` (`driver_id`,`date`,`created_at`,`change_paise`);--> statement-breakpoint
CREATE TABLE `driver_balances` (
	`driver_id` text PRIMARY KEY NOT NULL,
	`balance_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entry_links` (
	`id` text PRIMARY KEY NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`target_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entry_links_source` ON `entry_links` (`source_id`);--> statement-breakpoint
CREATE INDEX `entry_links_target` ON `entry_links` (`target_id`,`id`);--> statement-breakpoint
CREATE TABLE `farmer_balances` (
	`farmer_id` text PRIMARY KEY NOT NULL,
	`sort_name` text NOT NULL,
	`balance_paise` integer NOT NULL,
	`charged_paise` integer NOT NULL,
	`received_paise` integer NOT NULL,
	`oldest_unpaid_date` text,
	`entry_count` integer NOT NULL,
	`last_entry_date` text,
	`last_activity_at` text NOT NULL,
	`archived` integer NOT NULL,
	`village_key` text NOT NULL,
	`due_since_date` text NOT NULL,
	`promised_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `farmer_balances_name` ON `farmer_balances` (`sort_name`,`farmer_id`);--> statement-breakpoint
CREATE INDEX `farmer_balances_balance` ON `farmer_balances` (`balance_paise`,`last_activity_at`,`farmer_id`);--> statement-breakpoint
CREATE INDEX `farmer_balances_activity` ON `farmer_balances` (`last_activity_at`,`farmer_id`);--> statement-breakpoint
CREATE INDEX `farmer_balances_due` ON `farmer_balances` (`due_since_date`,`farmer_id`);--> statement-breakpoint
CREATE INDEX `farmer_balances_village_due` ON `farmer_balances` (`village_key`,`due_since_date`,`farmer_id`);--> statement-breakpoint
CREATE INDEX `farmer_balances_village_balance` ON `farmer_balances` (`village_key`,`balance_paise`,`last_activity_at`,`farmer_id`);--> statement-breakpoint
CREATE INDEX `farmer_balances_promise` ON `farmer_balances` (`promised_at`,`balance_paise`,`farmer_id`,`due_since_date`) WHERE balance_paise > 0;--> statement-breakpoint
CREATE INDEX `farmer_balances_archived` ON `farmer_balances` (`archived`) WHERE archived = 1;--> statement-breakpoint
CREATE TABLE `contracts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`farmer_id` text NOT NULL,
	`title` text NOT NULL,
	`scope` text,
	`land_description` text,
	`date` text NOT NULL,
	`area` text NOT NULL,
	`unit` text NOT NULL,
	`total_value_paise` integer NOT NULL,
	`token_advance_paise` integer NOT NULL,
	`diesel_supplier` text NOT NULL,
	`status` text NOT NULL,
	`milestones` text NOT NULL,
	`closure_date` text,
	`closing_charge_paise` integer
);
--> statement-breakpoint
CREATE INDEX `contracts_pending` ON `contracts` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `contracts_order` ON `contracts` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `contracts_farmer` ON `contracts` (`farmer_id`);--> statement-breakpoint
CREATE TABLE `driver_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`driver_id` text NOT NULL,
	`settlement_id` text,
	`kind` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`date` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `driver_entries_pending` ON `driver_entries` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `driver_entries_deleted` ON `driver_entries` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `driver_entries_driver` ON `driver_entries` (`driver_id`,`date`);--> statement-breakpoint
CREATE TABLE `drivers` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`daily_wage_paise` integer,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drivers_pending` ON `drivers` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`category` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`date` text NOT NULL,
	`tractor_id` text,
	`driver_id` text,
	`fuel_fill_id` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `expenses_pending` ON `expenses` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `expenses_deleted` ON `expenses` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`date`);--> statement-breakpoint
CREATE INDEX `expenses_fuel_fill` ON `expenses` (`fuel_fill_id`) WHERE fuel_fill_id is not null;--> statement-breakpoint
CREATE TABLE `shift_settlements` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`driver_id` text NOT NULL,
	`tractor_id` text,
	`date` text NOT NULL,
	`cash_collected_paise` integer NOT NULL,
	`cash_handed_over_paise` integer NOT NULL,
	`expenses` text NOT NULL,
	`collections` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shift_settlements_pending` ON `shift_settlements` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `shift_settlements_deleted` ON `shift_settlements` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `shift_settlements_driver` ON `shift_settlements` (`driver_id`,`date`);--> statement-breakpoint
CREATE TABLE `credit_snapshots` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`date` text NOT NULL,
	`score` integer NOT NULL,
	`turnover_12m_paise` integer NOT NULL,
	`recovery_rate` real NOT NULL,
	`dscr` real,
	`borrowing_power_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credit_snapshots_pending` ON `credit_snapshots` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE TABLE `loans` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`lender` text NOT NULL,
	`instalment_paise` integer NOT NULL,
	`frequency` text NOT NULL,
	`outstanding_paise` integer NOT NULL,
	`is_closed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `loans_pending` ON `loans` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE TABLE `farmer_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`farmer_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`date` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `farmer_adjustments_pending` ON `farmer_adjustments` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `farmer_adjustments_deleted` ON `farmer_adjustments` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `farmers` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`name` text NOT NULL,
	`father_name` text,
	`village` text,
	`phone` text,
	`archived` integer NOT NULL,
	`reminder_at` text
);
--> statement-breakpoint
CREATE INDEX `farmers_pending` ON `farmers` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `farmers_deleted` ON `farmers` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `farmers_phone` ON `farmers` (`phone`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`farmer_id` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`mode` text NOT NULL,
	`date` text NOT NULL,
	`reference` text,
	`session_id` text,
	`contract_id` text,
	`milestone_id` text
);
--> statement-breakpoint
CREATE INDEX `payments_pending` ON `payments` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `payments_deleted` ON `payments` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `payments_farmer` ON `payments` (`farmer_id`,`date`);--> statement-breakpoint
CREATE TABLE `work_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`farmer_id` text NOT NULL,
	`tractor_id` text,
	`implement_id` text,
	`driver_id` text,
	`contract_id` text,
	`date` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` text,
	`duration_minutes` integer,
	`rate_paise` integer NOT NULL,
	`amount_paise` integer NOT NULL,
	`source` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `work_sessions_pending` ON `work_sessions` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `work_sessions_deleted` ON `work_sessions` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `work_sessions_order` ON `work_sessions` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `work_sessions_farmer` ON `work_sessions` (`farmer_id`,`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_tractor` ON `work_sessions` (`tractor_id`,`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_implement` ON `work_sessions` (`implement_id`,`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_price` ON `work_sessions` (`implement_id`,`unit`,`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_contract` ON `work_sessions` (`contract_id`) WHERE contract_id is not null;--> statement-breakpoint
CREATE TABLE `farm_implements` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`name` text,
	`kind` text NOT NULL,
	`size` text,
	`default_unit` text NOT NULL,
	`default_rate_paise` integer,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `farm_implements_pending` ON `farm_implements` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE TABLE `fuel_alert_dismissals` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`tractor_id` text NOT NULL,
	`from_fill_id` text NOT NULL,
	`to_fill_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `fuel_alert_dismissals_pending` ON `fuel_alert_dismissals` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `fuel_alert_dismissals_fill` ON `fuel_alert_dismissals` (`to_fill_id`);--> statement-breakpoint
CREATE TABLE `fuel_fills` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`tractor_id` text NOT NULL,
	`date` text NOT NULL,
	`litres` text NOT NULL,
	`price_per_litre_paise` integer NOT NULL,
	`total_paise` integer NOT NULL,
	`hour_meter` text,
	`full_tank` integer NOT NULL,
	`is_after_missed_fill` integer NOT NULL,
	`is_new_meter` integer NOT NULL,
	`photo_id` text,
	`payment_id` text
);
--> statement-breakpoint
CREATE INDEX `fuel_fills_pending` ON `fuel_fills` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `fuel_fills_deleted` ON `fuel_fills` (`updated_at`,`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `fuel_fills_order` ON `fuel_fills` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `fuel_fills_tractor` ON `fuel_fills` (`tractor_id`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `fuel_fills_photo` ON `fuel_fills` (`date`,`photo_id`) WHERE photo_id is not null;--> statement-breakpoint
CREATE INDEX `fuel_fills_payment` ON `fuel_fills` (`payment_id`);--> statement-breakpoint
CREATE INDEX `fuel_fills_new_meter` ON `fuel_fills` (`is_new_meter`);--> statement-breakpoint
CREATE TABLE `maintenance_tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`tractor_id` text NOT NULL,
	`type` text NOT NULL,
	`label` text,
	`interval_hours` integer,
	`interval_days` integer,
	`last_done_at` text NOT NULL,
	`last_done_hours` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `maintenance_tasks_pending` ON `maintenance_tasks` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `maintenance_tasks_tractor` ON `maintenance_tasks` (`tractor_id`);--> statement-breakpoint
CREATE TABLE `service_records` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`task_id` text NOT NULL,
	`date` text NOT NULL,
	`hour_meter` text,
	`expense_id` text
);
--> statement-breakpoint
CREATE INDEX `service_records_pending` ON `service_records` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE INDEX `service_records_task` ON `service_records` (`task_id`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `tractors` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`name` text NOT NULL,
	`hp` integer NOT NULL,
	`reg_no` text,
	`initial_hour_meter` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tractors_pending` ON `tractors` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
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
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stale_aggregates` (
	`kind` text NOT NULL,
	`key` text NOT NULL,
	PRIMARY KEY(`kind`, `key`)
);
--> statement-breakpoint
CREATE TABLE `sync_issues` (
	`record_id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL,
	`server_record` text,
	`error` text
);
--> statement-breakpoint
CREATE TABLE `synced_photos` (
	`photo_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `opening_due_portions` (
	`id` text PRIMARY KEY NOT NULL,
	`farmer_id` text NOT NULL,
	`paid_date` text,
	`amount_paise` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `opening_due_portions_farmer` ON `opening_due_portions` (`farmer_id`);--> statement-breakpoint
CREATE INDEX `opening_due_portions_paid_date` ON `opening_due_portions` (`paid_date`,`amount_paise`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`version` integer NOT NULL,
	`business_name` text,
	`owner_name` text,
	`phone` text,
	`address` text,
	`upi_id` text,
	`bigha_square_feet` integer,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `profiles_pending` ON `profiles` (`updated_at`,`id`) WHERE sync_state = 'pending';--> statement-breakpoint
CREATE TABLE `farmer_name_keys` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `farmer_name_keys_record` ON `farmer_name_keys` (`record_id`,`key`);--> statement-breakpoint
CREATE INDEX `farmer_name_keys_key` ON `farmer_name_keys` (`key`,`record_id`);--> statement-breakpoint
CREATE TABLE `farmer_search_keys` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`keys` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `farmer_search_keys_record` ON `farmer_search_keys` (`record_id`);--> statement-breakpoint
CREATE TABLE `session_search_keys` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`keys` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `session_search_keys_record` ON `session_search_keys` (`record_id`);