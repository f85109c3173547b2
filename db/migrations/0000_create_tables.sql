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
CREATE INDEX `contracts_sync_state` ON `contracts` (`sync_state`);--> statement-breakpoint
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
	`kind` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`date` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `driver_entries_sync_state` ON `driver_entries` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `drivers_sync_state` ON `drivers` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `expenses_sync_state` ON `expenses` (`sync_state`);--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`date`);--> statement-breakpoint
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
CREATE INDEX `shift_settlements_sync_state` ON `shift_settlements` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `credit_snapshots_sync_state` ON `credit_snapshots` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `loans_sync_state` ON `loans` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `farmer_adjustments_sync_state` ON `farmer_adjustments` (`sync_state`);--> statement-breakpoint
CREATE INDEX `farmer_adjustments_farmer` ON `farmer_adjustments` (`farmer_id`,`date`);--> statement-breakpoint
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
CREATE INDEX `farmers_sync_state` ON `farmers` (`sync_state`);--> statement-breakpoint
CREATE INDEX `farmers_village` ON `farmers` (`village`);--> statement-breakpoint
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
CREATE INDEX `payments_sync_state` ON `payments` (`sync_state`);--> statement-breakpoint
CREATE INDEX `payments_farmer` ON `payments` (`farmer_id`,`date`);--> statement-breakpoint
CREATE INDEX `payments_date` ON `payments` (`date`);--> statement-breakpoint
CREATE INDEX `payments_contract` ON `payments` (`contract_id`);--> statement-breakpoint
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
CREATE INDEX `work_sessions_sync_state` ON `work_sessions` (`sync_state`);--> statement-breakpoint
CREATE INDEX `work_sessions_order` ON `work_sessions` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `work_sessions_farmer` ON `work_sessions` (`farmer_id`,`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_tractor` ON `work_sessions` (`tractor_id`,`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_implement` ON `work_sessions` (`implement_id`,`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_contract` ON `work_sessions` (`contract_id`);--> statement-breakpoint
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
CREATE INDEX `farm_implements_sync_state` ON `farm_implements` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `fuel_alert_dismissals_sync_state` ON `fuel_alert_dismissals` (`sync_state`);--> statement-breakpoint
CREATE INDEX `fuel_alert_dismissals_tractor` ON `fuel_alert_dismissals` (`tractor_id`);--> statement-breakpoint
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
CREATE INDEX `fuel_fills_sync_state` ON `fuel_fills` (`sync_state`);--> statement-breakpoint
CREATE INDEX `fuel_fills_order` ON `fuel_fills` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `fuel_fills_tractor` ON `fuel_fills` (`tractor_id`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `fuel_fills_payment` ON `fuel_fills` (`payment_id`);--> statement-breakpoint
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
CREATE INDEX `maintenance_tasks_sync_state` ON `maintenance_tasks` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `service_records_sync_state` ON `service_records` (`sync_state`);--> statement-breakpoint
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
CREATE INDEX `tractors_sync_state` ON `tractors` (`sync_state`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_issues` (
	`record_id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL,
	`server_record` text,
	`error` text
);
--> statement-breakpoint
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
CREATE INDEX `profiles_sync_state` ON `profiles` (`sync_state`);