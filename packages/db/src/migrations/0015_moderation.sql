CREATE TABLE "hidden_edits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"location_id" uuid NOT NULL,
	"proposed_by" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"address_unchecked" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_tables" (
	"id" uuid PRIMARY KEY NOT NULL,
	"earlier_status" "table_status" NOT NULL,
	"hidden_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"target_type" "report_target" NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "hidden_edits" ADD CONSTRAINT "hidden_edits_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_edits" ADD CONSTRAINT "hidden_edits_proposed_by_profiles_id_fk" FOREIGN KEY ("proposed_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_tables" ADD CONSTRAINT "hidden_tables_id_locations_id_fk" FOREIGN KEY ("id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_profiles_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_edits_by_age" ON "hidden_edits" USING btree ("hidden_at","id");--> statement-breakpoint
CREATE INDEX "hidden_edits_by_proposer" ON "hidden_edits" USING btree ("proposed_by");--> statement-breakpoint
CREATE INDEX "hidden_tables_by_age" ON "hidden_tables" USING btree ("hidden_at","id");--> statement-breakpoint
CREATE INDEX "moderation_log_by_age" ON "moderation_log" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_log_by_target" ON "moderation_log" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");