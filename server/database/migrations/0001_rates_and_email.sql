CREATE TABLE "reference_rates" (
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"units_per_euro" numeric NOT NULL,
	CONSTRAINT "reference_rates_currency_date_pk" PRIMARY KEY("currency","date")
);
--> statement-breakpoint
CREATE TABLE "email_deliveries" (
	"account_id" text NOT NULL,
	"id" text NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_deliveries_account_id_id_pk" PRIMARY KEY("account_id","id")
);
