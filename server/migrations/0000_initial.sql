CREATE TYPE "public"."attachment_kind" AS ENUM('photo', 'plan', 'zoning', 'document', 'instructions');--> statement-breakpoint
CREATE TYPE "public"."preview_state" AS ENUM('pending', 'ready', 'none');--> statement-breakpoint
CREATE TYPE "public"."calendar_state" AS ENUM('pending', 'synced', 'not_synced');--> statement-breakpoint
CREATE TYPE "public"."intervention_status" AS ENUM('planned', 'notified', 'in_progress', 'completed', 'invoiced', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."intervention_type" AS ENUM('maintenance', 'repair', 'inspection', 'install');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('admin', 'manager', 'technician', 'office');--> statement-breakpoint
CREATE TYPE "public"."notice_channel" AS ENUM('sms', 'email');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('visit', 'cancellation', 'report');--> statement-breakpoint
CREATE TYPE "public"."notice_status" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."notify_by" AS ENUM('email', 'sms', 'both', 'none');--> statement-breakpoint
CREATE TYPE "public"."system_type" AS ENUM('intrusion', 'cctv', 'fire', 'access', 'other');--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"system_id" uuid NOT NULL,
	"kind" "attachment_kind" NOT NULL,
	"file_name" text NOT NULL,
	"caption" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"storage_key" text NOT NULL,
	"preview_state" "preview_state" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"first_version_id" uuid NOT NULL,
	"replaces_id" uuid,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"replaced_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "attachments_storageKey_unique" UNIQUE("storage_key"),
	CONSTRAINT "attachments_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "attachments_versions" UNIQUE("first_version_id","version")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "calendar_consents" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"state" text NOT NULL,
	"code_verifier" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_grants" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_refresh_token" text NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"code_seed" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_codeSeed_unique" UNIQUE("code_seed"),
	CONSTRAINT "invites_one_per_company" UNIQUE("email","company_id")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"code_seed" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"logo_path" text,
	"brand_color" text DEFAULT '#0B6672' NOT NULL,
	"report_footer" text DEFAULT '' NOT NULL,
	"calendar_id" text,
	"last_report_number" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interventions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"system_id" uuid NOT NULL,
	"technician_id" uuid NOT NULL,
	"former_technician_ids" uuid[] DEFAULT '{}' NOT NULL,
	"type" "intervention_type" NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"former_start" timestamp (3) with time zone,
	"duration_min" integer NOT NULL,
	"status" "intervention_status" DEFAULT 'planned' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"started_at" timestamp (3) with time zone,
	"invoice_ref" text,
	"calendar_event_id" text,
	"calendar_state" "calendar_state",
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "interventions_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"password_hash" text,
	"role" "role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"site_scope" uuid[],
	"location_sharing" boolean DEFAULT false NOT NULL,
	"location_denied" boolean DEFAULT false NOT NULL,
	"on_duty_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "members_email_unique" UNIQUE("email"),
	CONSTRAINT "members_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"intervention_id" uuid NOT NULL,
	"channel" "notice_channel" NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"status" "notice_status" DEFAULT 'queued' NOT NULL,
	"failed_tries" integer DEFAULT 0 NOT NULL,
	"error" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"dismissed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"intervention_id" uuid NOT NULL,
	"system_id" uuid NOT NULL,
	"technician_id" uuid NOT NULL,
	"work_done" text DEFAULT '' NOT NULL,
	"checklist" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"parts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"minutes_spent" integer,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"omitted_photo_count" integer DEFAULT 0 NOT NULL,
	"signer_name" text DEFAULT '' NOT NULL,
	"signature_key" text,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"number" integer,
	"dismissed_at" timestamp (3) with time zone,
	"pdf_key" text,
	"link_issued_at" timestamp (3) with time zone,
	CONSTRAINT "reports_signatureKey_unique" UNIQUE("signature_key"),
	CONSTRAINT "reports_pdfKey_unique" UNIQUE("pdf_key"),
	CONSTRAINT "reports_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "reports_one_per_technician" UNIQUE("intervention_id","technician_id"),
	CONSTRAINT "reports_number_unique" UNIQUE("company_id","number")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"mobile" text,
	"notify_by" "notify_by" NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "customers_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"label" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"access_notes" text DEFAULT '' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "sites_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "edit_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"system_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"edit_count" integer NOT NULL,
	"last_edit_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "edit_runs_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "edits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"subject" text NOT NULL,
	"action" text NOT NULL,
	"name" text NOT NULL,
	"changes" jsonb NOT NULL,
	CONSTRAINT "edits_in_order" UNIQUE("run_id","position")
);
--> statement-breakpoint
CREATE TABLE "systems" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"type" "system_type" NOT NULL,
	"brand" text DEFAULT '' NOT NULL,
	"model" text DEFAULT '' NOT NULL,
	"serial" text DEFAULT '' NOT NULL,
	"installed_on" date,
	"notes" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "systems_companyId_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"system_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"detector" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "zones_number_unique" UNIQUE("system_id","number")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"lock_holder" uuid,
	"locked_until" timestamp (3) with time zone,
	"lock_wanted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_system" FOREIGN KEY ("company_id","system_id") REFERENCES "public"."systems"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_uploader" FOREIGN KEY ("company_id","uploaded_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_consents" ADD CONSTRAINT "calendar_consents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_consents" ADD CONSTRAINT "calendar_consents_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_grants" ADD CONSTRAINT "calendar_grants_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interventions" ADD CONSTRAINT "interventions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interventions" ADD CONSTRAINT "interventions_site" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interventions" ADD CONSTRAINT "interventions_system" FOREIGN KEY ("company_id","system_id") REFERENCES "public"."systems"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interventions" ADD CONSTRAINT "interventions_technician" FOREIGN KEY ("company_id","technician_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_intervention" FOREIGN KEY ("company_id","intervention_id") REFERENCES "public"."interventions"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_intervention" FOREIGN KEY ("company_id","intervention_id") REFERENCES "public"."interventions"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_system" FOREIGN KEY ("company_id","system_id") REFERENCES "public"."systems"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_technician" FOREIGN KEY ("company_id","technician_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_customer" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_runs" ADD CONSTRAINT "edit_runs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_runs" ADD CONSTRAINT "edit_runs_system" FOREIGN KEY ("company_id","system_id") REFERENCES "public"."systems"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_runs" ADD CONSTRAINT "edit_runs_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edits" ADD CONSTRAINT "edits_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edits" ADD CONSTRAINT "edits_run" FOREIGN KEY ("company_id","run_id") REFERENCES "public"."edit_runs"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "systems" ADD CONSTRAINT "systems_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "systems" ADD CONSTRAINT "systems_site" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_system" FOREIGN KEY ("company_id","system_id") REFERENCES "public"."systems"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_current" ON "attachments" USING btree ("system_id","kind","uploaded_at","id") WHERE ("attachments"."replaced_at" is null and "attachments"."withdrawn_at" is null);--> statement-breakpoint
CREATE INDEX "attachments_in_order" ON "attachments" USING btree ("system_id","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "interventions_by_start" ON "interventions" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "interventions_by_status" ON "interventions" USING btree ("company_id","status","start","id");--> statement-breakpoint
CREATE INDEX "interventions_by_technician" ON "interventions" USING btree ("technician_id","start","id");--> statement-breakpoint
CREATE INDEX "interventions_by_technician_status" ON "interventions" USING btree ("technician_id","status");--> statement-breakpoint
CREATE INDEX "interventions_not_synced" ON "interventions" USING btree ("company_id") WHERE "interventions"."calendar_state" = 'not_synced';--> statement-breakpoint
CREATE INDEX "interventions_by_site" ON "interventions" USING btree ("site_id","start");--> statement-breakpoint
CREATE INDEX "interventions_by_system" ON "interventions" USING btree ("system_id","technician_id","status");--> statement-breakpoint
CREATE INDEX "sessions_by_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "notifications_by_intervention" ON "notifications" USING btree ("intervention_id");--> statement-breakpoint
CREATE INDEX "notifications_failed" ON "notifications" USING btree ("company_id") WHERE "notifications"."status" = 'failed';--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_numbered" ON "reports" USING btree ("intervention_id") WHERE "reports"."number" is not null;--> statement-breakpoint
CREATE INDEX "reports_held" ON "reports" USING btree ("company_id") WHERE ("reports"."submitted_at" is not null and "reports"."number" is null);--> statement-breakpoint
CREATE INDEX "reports_by_technician" ON "reports" USING btree ("technician_id","submitted_at");--> statement-breakpoint
CREATE INDEX "reports_by_photo" ON "reports" USING gin ("photo_ids");--> statement-breakpoint
CREATE INDEX "reports_by_system" ON "reports" USING btree ("system_id","submitted_at","id") WHERE "reports"."number" is not null;--> statement-breakpoint
CREATE INDEX "customers_in_order" ON "customers" USING btree ("company_id","search_text","id");--> statement-breakpoint
CREATE INDEX "customers_search" ON "customers" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sites_by_customer" ON "sites" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "sites_in_order" ON "sites" USING btree ("company_id","archived","search_text","id");--> statement-breakpoint
CREATE INDEX "sites_search" ON "sites" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "edit_runs_in_order" ON "edit_runs" USING btree ("system_id","last_edit_at","id");--> statement-breakpoint
CREATE INDEX "systems_by_site" ON "systems" USING btree ("site_id");