CREATE TABLE "accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"epoch" bigint DEFAULT 1 NOT NULL,
	"history_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_version" bigint DEFAULT 0 NOT NULL,
	"protocol_version" integer DEFAULT 1 NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "number_series" (
	"account_id" text NOT NULL,
	"letter" text NOT NULL,
	"installation_id" text,
	CONSTRAINT "number_series_account_id_letter_pk" PRIMARY KEY("account_id","letter"),
	CONSTRAINT "number_series_installation" UNIQUE("account_id","installation_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"installation_id" text NOT NULL,
	"email" text NOT NULL,
	"epoch" bigint NOT NULL,
	"session_token_hash" text NOT NULL,
	"session_token_expires_at" timestamp with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"refresh_token_expires_at" timestamp with time zone NOT NULL,
	"retry_token_hash" text,
	CONSTRAINT "sessions_session_token" UNIQUE("session_token_hash")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"account_id" text NOT NULL,
	"id" text NOT NULL,
	"mime_type" text NOT NULL,
	"byte_length" integer NOT NULL,
	"unreferenced_at" timestamp with time zone,
	"content" "bytea" NOT NULL,
	CONSTRAINT "media_files_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" text NOT NULL,
	"entity" text NOT NULL,
	"record_id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"installation_id" text NOT NULL,
	"is_finalised" boolean NOT NULL,
	"file_id" text,
	"byte_length" integer NOT NULL,
	"data" jsonb,
	CONSTRAINT "records_account_id_record_id_entity_pk" PRIMARY KEY("account_id","record_id","entity")
);
--> statement-breakpoint
CREATE INDEX "sessions_by_installation" ON "sessions" USING btree ("account_id","installation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_by_version" ON "records" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "records_by_file" ON "records" USING btree ("account_id","file_id") WHERE file_id is not null;