CREATE TABLE `cash_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`direction` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`description` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`vendor` text NOT NULL,
	`category` text NOT NULL,
	`is_vat_reclaimable` integer NOT NULL,
	`net_minor` integer NOT NULL,
	`vat_minor` integer NOT NULL,
	`method` text NOT NULL,
	`receipt_file_id` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`date`,`created_at`,`id`,`net_minor`,`vat_minor`);--> statement-breakpoint
CREATE TABLE `home_office_days` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`start` text NOT NULL,
	`destination` text NOT NULL,
	`purpose` text NOT NULL,
	`vehicle` text NOT NULL,
	`odometer_start` integer,
	`odometer_end` integer,
	`distance_e_3` integer NOT NULL,
	`distance_unit` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trips_by_date` ON `trips` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `catalog_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price_e_4` integer NOT NULL,
	`vat_rate_e_3` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `catalog_items_by_name` ON `catalog_items` (`search_text`,`id`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`tax_id` text NOT NULL,
	`vat_id` text NOT NULL,
	`language` text,
	`currency` text,
	`payment_term_days` integer,
	`tax_treatment` text,
	`created_at` integer NOT NULL,
	`archived_at` integer,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`search_text`,`id`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`tax_id` text NOT NULL,
	`vat_id` text NOT NULL,
	`prints_tax_id` integer NOT NULL,
	`account_holder` text NOT NULL,
	`iban` text NOT NULL,
	`bic` text NOT NULL,
	`payment_details` text NOT NULL,
	`currency` text NOT NULL,
	`language` text NOT NULL,
	`tax_mode` text NOT NULL,
	`default_vat_rate_e_3` integer NOT NULL,
	`exemption_note` text NOT NULL,
	`vat_basis` text NOT NULL,
	`vat_period` text NOT NULL,
	`tax_year_start` text NOT NULL,
	`payment_term_days` integer NOT NULL,
	`number_pattern` text NOT NULL,
	`number_starts` text NOT NULL,
	`document_style` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cash_days` (
	`date` text PRIMARY KEY NOT NULL,
	`change_minor` integer NOT NULL,
	`balance_minor` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cash_days_negative` ON `cash_days` (`date`) WHERE balance_minor < 0;--> statement-breakpoint
CREATE TABLE `cash_movements` (
	`source_entity` text NOT NULL,
	`source_id` text NOT NULL,
	`invoice_id` text,
	`date` text NOT NULL,
	`direction` text NOT NULL,
	`change_minor` integer NOT NULL,
	`description` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`source_entity`, `source_id`)
);
--> statement-breakpoint
CREATE INDEX `cash_movements_by_date` ON `cash_movements` (`date`,`direction`,`created_at`,`source_id`,`change_minor`);--> statement-breakpoint
CREATE TABLE `document_summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`list_type` text NOT NULL,
	`status` text NOT NULL,
	`is_sent` integer NOT NULL,
	`number` text,
	`series_letter` text,
	`sequence` integer,
	`client_id` text,
	`client_name` text,
	`issue_date` text NOT NULL,
	`issue_year` integer NOT NULL,
	`due_date` text,
	`recorded_at` integer NOT NULL,
	`currency` text NOT NULL,
	`exchange_rate` text,
	`total_minor` integer NOT NULL,
	`received_minor` integer NOT NULL,
	`written_off_minor` integer NOT NULL,
	`open_minor` integer NOT NULL,
	`open_home_minor` integer NOT NULL,
	`overpaid_minor` integer NOT NULL,
	`reminder_level` integer,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `document_summaries_by_type` ON `document_summaries` (`list_type`,`issue_date`,`recorded_at`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `document_summaries_by_status` ON `document_summaries` (`list_type`,`status`,`issue_date`,`recorded_at`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `document_summaries_by_client` ON `document_summaries` (`client_id`,`issue_date`,`recorded_at`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `document_summaries_by_recency` ON `document_summaries` (`recorded_at`);--> statement-breakpoint
CREATE INDEX `document_summaries_by_sequence` ON `document_summaries` (`type`,`series_letter`,`sequence`);--> statement-breakpoint
CREATE INDEX `document_summaries_by_yearly_sequence` ON `document_summaries` (`type`,`series_letter`,`issue_year`,`sequence`);--> statement-breakpoint
CREATE INDEX `document_summaries_unpaid` ON `document_summaries` (`due_date`,`recorded_at`,`id`,`open_home_minor`,`open_minor`) WHERE open_minor > 0;--> statement-breakpoint
CREATE INDEX `document_summaries_unpaid_by_client` ON `document_summaries` (`client_id`,`due_date`,`open_home_minor`,`open_minor`) WHERE open_minor > 0;--> statement-breakpoint
CREATE INDEX `document_summaries_overpaid` ON `document_summaries` (`overpaid_minor`) WHERE overpaid_minor > 0;--> statement-breakpoint
CREATE INDEX `document_summaries_over_refunded` ON `document_summaries` (`received_minor`) WHERE received_minor < 0;--> statement-breakpoint
CREATE TABLE `dispatches` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`channel` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `document_pdfs` (
	`id` text PRIMARY KEY NOT NULL,
	`file_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`client_id` text,
	`source_document_id` text,
	`draft_id` text,
	`finalised_at` integer,
	`number` text,
	`series_letter` text,
	`sequence` integer,
	`issue_date` text NOT NULL,
	`due_date` text,
	`supply_date` text,
	`supply_end_date` text,
	`language` text NOT NULL,
	`currency` text NOT NULL,
	`exchange_rate` text,
	`tax_treatment` text NOT NULL,
	`net_minor` integer NOT NULL,
	`vat_minor` integer NOT NULL,
	`gross_minor` integer NOT NULL,
	`created_at` integer NOT NULL,
	`client_reference` text NOT NULL,
	`notes` text NOT NULL,
	`reminder` text,
	`unparsed_input` text,
	`snapshot` text,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_by_source` ON `documents` (`source_document_id`);--> statement-breakpoint
CREATE INDEX `documents_by_draft` ON `documents` (`draft_id`);--> statement-breakpoint
CREATE INDEX `documents_by_number` ON `documents` (`number`);--> statement-breakpoint
CREATE INDEX `documents_by_foreign_currency` ON `documents` (`currency`,`finalised_at`) WHERE exchange_rate is not null;--> statement-breakpoint
CREATE TABLE `estimate_decisions` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`outcome` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`invoice_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`home_amount_minor` integer NOT NULL,
	`method` text,
	`created_at` integer NOT NULL,
	`voided_at` integer
);
--> statement-breakpoint
CREATE INDEX `payments_by_invoice` ON `payments` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `payments_by_date` ON `payments` (`date`,`id`);--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`account` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`vat_rate_e_3` integer NOT NULL,
	`net_minor` integer NOT NULL,
	`taxable_minor` integer NOT NULL,
	`vat_minor` integer NOT NULL,
	`source_kind` text NOT NULL,
	`source_id` text NOT NULL,
	`group_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_by_date` ON `ledger_entries` (`account`,`date`,`source_id`,`vat_rate_e_3`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_group` ON `ledger_entries` (`group_id`);--> statement-breakpoint
CREATE TABLE `ledger_totals` (
	`granularity` text NOT NULL,
	`account` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`vat_rate_e_3` integer NOT NULL,
	`net_minor` integer NOT NULL,
	`taxable_minor` integer NOT NULL,
	`vat_minor` integer NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`granularity`, `date`, `account`, `category`, `vat_rate_e_3`)
);
--> statement-breakpoint
CREATE TABLE `file_references` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`file_id` text NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `file_references_by_file` ON `file_references` (`file_id`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `stored_files` (
	`id` text PRIMARY KEY NOT NULL,
	`mime_type` text NOT NULL,
	`byte_length` integer NOT NULL,
	`upload_state` text NOT NULL,
	`saved_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stored_files_by_upload_state` ON `stored_files` (`upload_state`);--> statement-breakpoint
CREATE TABLE `sync_states` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`installation_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`rejection` text,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `sync_states_dirty` ON `sync_states` (`updated_at`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `tax_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`tax_year` integer NOT NULL,
	`date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tax_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`legal_form` text NOT NULL,
	`rates` text NOT NULL,
	`has_edited_rates` integer NOT NULL,
	`opening_profit_minor` integer,
	`is_settled` integer NOT NULL
);
