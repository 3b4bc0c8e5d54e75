CREATE TABLE "import_links" (
	"object_id" text PRIMARY KEY NOT NULL,
	"location_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mapped_tables" (
	"object_id" text NOT NULL,
	"file_name" text NOT NULL,
	"file_date" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"name" text,
	"is_public" boolean,
	"is_indoor" boolean,
	"capacity" integer,
	"surface" text,
	"covered" boolean,
	"lit" boolean,
	"access_note" text,
	"opening_hours" text,
	CONSTRAINT "mapped_tables_object_id_file_name_pk" PRIMARY KEY("object_id","file_name")
);
--> statement-breakpoint
ALTER TABLE "import_links" ADD CONSTRAINT "import_links_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "import_links_by_location" ON "import_links" USING btree ("location_id");