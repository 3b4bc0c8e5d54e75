CREATE TABLE "edit_confirmations" (
	"edit_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	CONSTRAINT "edit_confirmations_edit_id_profile_id_pk" PRIMARY KEY("edit_id","profile_id")
);
--> statement-breakpoint
CREATE TABLE "location_confirmations" (
	"location_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	CONSTRAINT "location_confirmations_location_id_profile_id_pk" PRIMARY KEY("location_id","profile_id")
);
--> statement-breakpoint
CREATE TABLE "location_edits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid NOT NULL,
	"proposed_by" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"address_unchecked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "location_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"location_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "map_squares" (
	"level" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"kind" "table_kind" NOT NULL,
	"status" "table_status" NOT NULL,
	"count" integer NOT NULL,
	"lat_sum" double precision NOT NULL,
	"lng_sum" double precision NOT NULL,
	CONSTRAINT "map_squares_level_x_y_kind_status_pk" PRIMARY KEY("level","x","y","kind","status")
);
--> statement-breakpoint
ALTER TABLE "locations" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "locations" ADD COLUMN "address_unchecked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "edit_confirmations" ADD CONSTRAINT "edit_confirmations_edit_id_location_edits_id_fk" FOREIGN KEY ("edit_id") REFERENCES "public"."location_edits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_confirmations" ADD CONSTRAINT "edit_confirmations_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_confirmations" ADD CONSTRAINT "location_confirmations_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_confirmations" ADD CONSTRAINT "location_confirmations_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_edits" ADD CONSTRAINT "location_edits_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_edits" ADD CONSTRAINT "location_edits_proposed_by_profiles_id_fk" FOREIGN KEY ("proposed_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_photos" ADD CONSTRAINT "location_photos_id_photos_id_fk" FOREIGN KEY ("id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_photos" ADD CONSTRAINT "location_photos_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_photos" ADD CONSTRAINT "location_photos_uploaded_by_profiles_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "location_edits_one_per_player" ON "location_edits" USING btree ("location_id","proposed_by");--> statement-breakpoint
CREATE INDEX "location_edits_by_age" ON "location_edits" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "location_photos_by_location" ON "location_photos" USING btree ("location_id","created_at");--> statement-breakpoint
CREATE INDEX "location_photos_by_uploader" ON "location_photos" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "locations_on_map" ON "locations" USING gist (point("lng", "lat")) WHERE "locations"."status" <> 'hidden';--> statement-breakpoint
CREATE INDEX "locations_pending" ON "locations" USING btree ("updated_at","id") WHERE "locations"."status" = 'pending';