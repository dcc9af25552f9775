-- A database that Billwren 1.0.0 wrote. Do not edit it.
BEGIN TRANSACTION;
CREATE TABLE `cash_days` (
	`date` text PRIMARY KEY NOT NULL,
	`change_minor` integer NOT NULL,
	`balance_minor` integer NOT NULL
);
INSERT INTO "cash_days" VALUES('2027-01-07',119000,119000);
CREATE TABLE `cash_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`direction` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`description` text NOT NULL,
	`created_at` integer NOT NULL
);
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
INSERT INTO "cash_movements" VALUES('payment','800b49da-1345-4a40-a546-89f651bf0c12','36cbc8bf-e9e1-494c-86f0-fc38032f64cb','2027-01-07','in',119000,'',1799323200007);
CREATE TABLE `catalog_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price_e_4` integer NOT NULL,
	`vat_rate_e_3` integer NOT NULL,
	`search_text` text NOT NULL
);
INSERT INTO "catalog_items" VALUES('2d32e830-086a-4f11-ba3c-6034cdad71a0','Joinery','h',680000,19000,'joinery');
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
INSERT INTO "clients" VALUES('72110de4-98ac-4386-aecb-57b77d94bd17','Müller GmbH','{"street":"Hafenweg 2","postcode":"20457","city":"Hamburg","country":"DE"}','','','','',NULL,NULL,NULL,NULL,0,NULL,'muller gmbh hamburg');
CREATE TABLE `dispatches` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`channel` text NOT NULL,
	`created_at` integer NOT NULL
);
CREATE TABLE `document_pdfs` (
	`id` text PRIMARY KEY NOT NULL,
	`file_id` text NOT NULL
);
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
INSERT INTO "document_summaries" VALUES('6fe60bb0-cfa6-463b-8454-9fa9eae29f98','invoice','invoice','draft',0,NULL,NULL,NULL,'72110de4-98ac-4386-aecb-57b77d94bd17','Müller GmbH','2027-01-07',2027,'2027-01-21',0,'EUR',NULL,11900,0,0,0,0,0,NULL,'muller gmbh');
INSERT INTO "document_summaries" VALUES('36cbc8bf-e9e1-494c-86f0-fc38032f64cb','invoice','invoice','paid',0,'2027-0001','',1,'72110de4-98ac-4386-aecb-57b77d94bd17','Müller GmbH','2027-01-07',2027,'2027-01-21',1,'EUR',NULL,119000,119000,0,0,0,0,NULL,'2027-0001 muller gmbh');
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
INSERT INTO "documents" VALUES('6fe60bb0-cfa6-463b-8454-9fa9eae29f98','invoice','72110de4-98ac-4386-aecb-57b77d94bd17',NULL,NULL,NULL,NULL,NULL,NULL,'2027-01-07','2027-01-21',NULL,NULL,'en','EUR',NULL,'standard',10000,1900,11900,0,'','',NULL,NULL,NULL,'[{"id":"6b2376f9-6a52-4ef2-8357-13e522c68420","catalogItemId":null,"description":"Consulting","unit":"h","quantityE4":10000,"unitPriceE4":1000000,"vatRateE3":19000,"discountE3":0,"netMinor":10000,"vatMinor":1900}]');
INSERT INTO "documents" VALUES('36cbc8bf-e9e1-494c-86f0-fc38032f64cb','invoice','72110de4-98ac-4386-aecb-57b77d94bd17',NULL,NULL,1,'2027-0001','',1,'2027-01-07','2027-01-21',NULL,NULL,'en','EUR',NULL,'standard',100000,19000,119000,0,'','',NULL,NULL,'{"seller":{"name":"Lindner Tischlerei","address":{"street":"Werkstraße 4","postcode":"10115","city":"Berlin","country":"DE"},"email":"post@lindner.example","phone":"","taxId":"30/123/45678","vatId":"DE123456789","printsTaxId":true,"accountHolder":"","iban":"DE89370400440532013000","bic":"","paymentDetails":""},"client":{"name":"Müller GmbH","address":{"street":"Hafenweg 2","postcode":"20457","city":"Hamburg","country":"DE"},"email":"","phone":"","taxId":"","vatId":""},"homeCurrency":"EUR","style":{"template":"letterhead","accentColor":"#1563C7","paperSize":"a4","logoFileId":null},"taxNote":"","source":null}','[{"id":"380d1e36-f948-4960-afc1-0022aabcb276","catalogItemId":null,"description":"Consulting","unit":"h","quantityE4":10000,"unitPriceE4":10000000,"vatRateE3":19000,"discountE3":0,"netMinor":100000,"vatMinor":19000}]');
CREATE TABLE `estimate_decisions` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`outcome` text NOT NULL,
	`created_at` integer NOT NULL
);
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
INSERT INTO "expenses" VALUES('60f979ae-d6bc-4e37-a8ce-22bc2395562f','2027-01-07','Timber yard','material',1,20000,3800,'bank',NULL,0);
CREATE TABLE `file_references` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`file_id` text NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
CREATE TABLE `home_office_days` (
	`id` text PRIMARY KEY NOT NULL
);
INSERT INTO "home_office_days" VALUES('2027-01-05');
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
INSERT INTO "ledger_entries" VALUES('invoiced','2027-01-07','standard',19000,100000,100000,19000,'invoice','36cbc8bf-e9e1-494c-86f0-fc38032f64cb','36cbc8bf-e9e1-494c-86f0-fc38032f64cb');
INSERT INTO "ledger_entries" VALUES('paid','2027-01-07','standard',19000,100000,100000,19000,'payment','800b49da-1345-4a40-a546-89f651bf0c12','36cbc8bf-e9e1-494c-86f0-fc38032f64cb');
INSERT INTO "ledger_entries" VALUES('expense','2027-01-07','material',0,20000,20000,3800,'expense','60f979ae-d6bc-4e37-a8ce-22bc2395562f','60f979ae-d6bc-4e37-a8ce-22bc2395562f');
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
INSERT INTO "ledger_totals" VALUES('day','invoiced','2027-01-07','standard',19000,100000,100000,19000,1);
INSERT INTO "ledger_totals" VALUES('month','invoiced','2027-01-01','standard',19000,100000,100000,19000,1);
INSERT INTO "ledger_totals" VALUES('day','paid','2027-01-07','standard',19000,100000,100000,19000,1);
INSERT INTO "ledger_totals" VALUES('month','paid','2027-01-01','standard',19000,100000,100000,19000,1);
INSERT INTO "ledger_totals" VALUES('day','expense','2027-01-07','material',0,20000,20000,3800,1);
INSERT INTO "ledger_totals" VALUES('month','expense','2027-01-01','material',0,20000,20000,3800,1);
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
INSERT INTO "local_values" VALUES('installationId','"9f930116-08b4-402d-ba95-2008406e14b3"');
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
INSERT INTO "payments" VALUES('800b49da-1345-4a40-a546-89f651bf0c12','36cbc8bf-e9e1-494c-86f0-fc38032f64cb','payment','2027-01-07',119000,119000,'cash',1799323200007,NULL);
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
INSERT INTO "profiles" VALUES('profile','Lindner Tischlerei','{"street":"Werkstraße 4","postcode":"10115","city":"Berlin","country":"DE"}','post@lindner.example','','30/123/45678','DE123456789',1,'','DE89370400440532013000','','','EUR','en','regular',19000,'No VAT is charged under the small-business exemption.','paid','quarter','01-01',14,'{YYYY}-{seq:4}','[]','{"template":"letterhead","accentColor":"#1563C7","paperSize":"a4","logoFileId":null}');
CREATE TABLE `stored_files` (
	`id` text PRIMARY KEY NOT NULL,
	`mime_type` text NOT NULL,
	`byte_length` integer NOT NULL,
	`upload_state` text NOT NULL,
	`saved_at` integer NOT NULL
);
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
INSERT INTO "sync_states" VALUES('profile','profile',1799323200000,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('taxSettings','2027',1799323200012,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('client','72110de4-98ac-4386-aecb-57b77d94bd17',1799323200003,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('catalogItem','2d32e830-086a-4f11-ba3c-6034cdad71a0',1799323200004,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('document','6fe60bb0-cfa6-463b-8454-9fa9eae29f98',1799323200005,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('document','36cbc8bf-e9e1-494c-86f0-fc38032f64cb',1799323200006,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('payment','800b49da-1345-4a40-a546-89f651bf0c12',1799323200007,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('expense','60f979ae-d6bc-4e37-a8ce-22bc2395562f',1799323200008,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('trip','f0c6ca89-72e0-4ee6-8d9e-2de3973e4d26',1799323200009,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('homeOfficeDay','2027-01-05',1799323200010,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
INSERT INTO "sync_states" VALUES('taxPayment','8ef9ef91-1734-41cb-bcec-8bb2cf43ca67',1799323200011,'9f930116-08b4-402d-ba95-2008406e14b3',0,1,0,NULL);
CREATE TABLE `tax_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`tax_year` integer NOT NULL,
	`date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`created_at` integer NOT NULL
);
INSERT INTO "tax_payments" VALUES('8ef9ef91-1734-41cb-bcec-8bb2cf43ca67','sales',2027,'2027-01-07',5200,1799323200011);
CREATE TABLE `tax_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`legal_form` text NOT NULL,
	`rates` text NOT NULL,
	`has_edited_rates` integer NOT NULL,
	`opening_profit_minor` integer,
	`is_settled` integer NOT NULL
);
INSERT INTO "tax_settings" VALUES('2027','corporation','{"year":2027,"currency":"EUR","incomeBrackets":[{"upToMinor":1256400,"rateE3":0,"rateToE3":null},{"upToMinor":1779900,"rateE3":14000,"rateToE3":23970},{"upToMinor":7060000,"rateE3":23970,"rateToE3":42000},{"upToMinor":24999900,"rateE3":42000,"rateToE3":null},{"upToMinor":27999900,"rateE3":45000,"rateToE3":null},{"upToMinor":null,"rateE3":47000,"rateToE3":null}],"roundsTaxDown":true,"standardDeductionMinor":0,"businessIncomeDeduction":null,"solidarity":{"rateE3":5500,"freeTaxMinor":2035000,"phaseInRateE3":11900},"class4Brackets":null,"selfEmployment":null,"localTax":null,"corporateRateE3":15000,"distanceUnit":"km","distanceRateE4":3000,"secondDistanceTier":null,"homeOfficeDailyRateMinor":600,"homeOfficeCapMinor":126000}',1,23600,0);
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
INSERT INTO "trips" VALUES('f0c6ca89-72e0-4ee6-8d9e-2de3973e4d26','2027-01-07','Berlin','Potsdam','Site visit','Van',NULL,NULL,100000,'km',0);
CREATE INDEX `expenses_by_date` ON `expenses` (`date`,`created_at`,`id`,`net_minor`,`vat_minor`);
CREATE INDEX `trips_by_date` ON `trips` (`date`,`created_at`,`id`);
CREATE INDEX `catalog_items_by_name` ON `catalog_items` (`search_text`,`id`);
CREATE INDEX `clients_by_name` ON `clients` (`search_text`,`id`);
CREATE INDEX `cash_days_negative` ON `cash_days` (`date`) WHERE balance_minor < 0;
CREATE INDEX `cash_movements_by_date` ON `cash_movements` (`date`,`direction`,`created_at`,`source_id`,`change_minor`);
CREATE INDEX `document_summaries_by_type` ON `document_summaries` (`list_type`,`issue_date`,`recorded_at`,`id`,`search_text`);
CREATE INDEX `document_summaries_by_status` ON `document_summaries` (`list_type`,`status`,`issue_date`,`recorded_at`,`id`,`search_text`);
CREATE INDEX `document_summaries_by_client` ON `document_summaries` (`client_id`,`issue_date`,`recorded_at`,`id`,`search_text`);
CREATE INDEX `document_summaries_by_recency` ON `document_summaries` (`recorded_at`);
CREATE INDEX `document_summaries_by_sequence` ON `document_summaries` (`type`,`series_letter`,`sequence`);
CREATE INDEX `document_summaries_by_yearly_sequence` ON `document_summaries` (`type`,`series_letter`,`issue_year`,`sequence`);
CREATE INDEX `document_summaries_unpaid` ON `document_summaries` (`due_date`,`recorded_at`,`id`,`open_home_minor`,`open_minor`) WHERE open_minor > 0;
CREATE INDEX `document_summaries_unpaid_by_client` ON `document_summaries` (`client_id`,`due_date`,`open_home_minor`,`open_minor`) WHERE open_minor > 0;
CREATE INDEX `document_summaries_overpaid` ON `document_summaries` (`overpaid_minor`) WHERE overpaid_minor > 0;
CREATE INDEX `document_summaries_over_refunded` ON `document_summaries` (`received_minor`) WHERE received_minor < 0;
CREATE INDEX `documents_by_source` ON `documents` (`source_document_id`);
CREATE INDEX `documents_by_draft` ON `documents` (`draft_id`);
CREATE INDEX `documents_by_number` ON `documents` (`number`);
CREATE INDEX `documents_by_foreign_currency` ON `documents` (`currency`,`finalised_at`) WHERE exchange_rate is not null;
CREATE INDEX `payments_by_invoice` ON `payments` (`invoice_id`);
CREATE INDEX `payments_by_date` ON `payments` (`date`,`id`);
CREATE INDEX `ledger_entries_by_date` ON `ledger_entries` (`account`,`date`,`source_id`,`vat_rate_e_3`);
CREATE INDEX `ledger_entries_by_group` ON `ledger_entries` (`group_id`);
CREATE INDEX `file_references_by_file` ON `file_references` (`file_id`);
CREATE INDEX `stored_files_by_upload_state` ON `stored_files` (`upload_state`);
CREATE INDEX `sync_states_dirty` ON `sync_states` (`updated_at`) WHERE dirty = 1;
CREATE TRIGGER documents_refuse_update BEFORE UPDATE ON documents
WHEN OLD.finalised_at IS NOT NULL
  OR EXISTS (SELECT 1 FROM documents WHERE (id = NEW.id OR rowid = NEW.rowid) AND finalised_at IS NOT NULL)
BEGIN
  SELECT RAISE(ABORT, 'finalised document is immutable');
END;
CREATE TRIGGER documents_refuse_delete BEFORE DELETE ON documents
WHEN OLD.finalised_at IS NOT NULL
BEGIN
  SELECT RAISE(ABORT, 'finalised document is immutable');
END;
CREATE TRIGGER documents_refuse_replace BEFORE INSERT ON documents
WHEN EXISTS (SELECT 1 FROM documents WHERE (id = NEW.id OR rowid = NEW.rowid) AND finalised_at IS NOT NULL)
BEGIN
  SELECT RAISE(ABORT, 'finalised document is immutable');
END;
CREATE TRIGGER ledger_entries_add_to_totals AFTER INSERT ON ledger_entries
BEGIN
  INSERT INTO ledger_totals
    (granularity, date, account, category, vat_rate_e_3, net_minor, taxable_minor, vat_minor, entry_count)
  VALUES
    ('day', NEW.date, NEW.account, NEW.category, NEW.vat_rate_e_3, NEW.net_minor, NEW.taxable_minor, NEW.vat_minor, 1),
    ('month', date(NEW.date, 'start of month'), NEW.account, NEW.category, NEW.vat_rate_e_3, NEW.net_minor, NEW.taxable_minor, NEW.vat_minor, 1)
  ON CONFLICT DO UPDATE SET
    net_minor = net_minor + excluded.net_minor,
    taxable_minor = taxable_minor + excluded.taxable_minor,
    vat_minor = vat_minor + excluded.vat_minor,
    entry_count = entry_count + excluded.entry_count;
END;
CREATE TRIGGER ledger_entries_subtract_from_totals AFTER DELETE ON ledger_entries
BEGIN
  INSERT INTO ledger_totals
    (granularity, date, account, category, vat_rate_e_3, net_minor, taxable_minor, vat_minor, entry_count)
  VALUES
    ('day', OLD.date, OLD.account, OLD.category, OLD.vat_rate_e_3, -OLD.net_minor, -OLD.taxable_minor, -OLD.vat_minor, -1),
    ('month', date(OLD.date, 'start of month'), OLD.account, OLD.category, OLD.vat_rate_e_3, -OLD.net_minor, -OLD.taxable_minor, -OLD.vat_minor, -1)
  ON CONFLICT DO UPDATE SET
    net_minor = net_minor + excluded.net_minor,
    taxable_minor = taxable_minor + excluded.taxable_minor,
    vat_minor = vat_minor + excluded.vat_minor,
    entry_count = entry_count + excluded.entry_count;
END;
COMMIT;
PRAGMA user_version = 2;
