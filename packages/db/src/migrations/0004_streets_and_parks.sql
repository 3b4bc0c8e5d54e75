CREATE TYPE "public"."landmark_kind" AS ENUM('street', 'park');--> statement-breakpoint
CREATE TABLE "addresses" (
	"key" text COLLATE "C" NOT NULL,
	"number_key" text COLLATE "C" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"name" text NOT NULL,
	"number" text NOT NULL,
	"town" text,
	CONSTRAINT "addresses_by_street" PRIMARY KEY("key","number_key","lat","lng")
);
--> statement-breakpoint
CREATE TABLE "landmark_names" (
	"landmark_id" text NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"weight" real NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "landmarks" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "landmark_kind" NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"area_id" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"south" double precision NOT NULL,
	"north" double precision NOT NULL,
	"west" double precision NOT NULL,
	"east" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "park_pieces" (
	"key" text COLLATE "C" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"name" text NOT NULL,
	"is_playground" boolean NOT NULL,
	"south" double precision NOT NULL,
	"north" double precision NOT NULL,
	"west" double precision NOT NULL,
	"east" double precision NOT NULL,
	"outline" jsonb NOT NULL,
	CONSTRAINT "park_pieces_key_lat_lng_pk" PRIMARY KEY("key","lat","lng")
);
--> statement-breakpoint
ALTER TABLE "landmark_names" ADD CONSTRAINT "landmark_names_landmark_id_landmarks_id_fk" FOREIGN KEY ("landmark_id") REFERENCES "public"."landmarks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_by_position" ON "addresses" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "landmark_names_by_landmark" ON "landmark_names" USING btree ("landmark_id");--> statement-breakpoint
CREATE INDEX "landmark_names_by_key" ON "landmark_names" USING btree ("key","lat","lng","weight","landmark_id");--> statement-breakpoint
CREATE INDEX "landmarks_by_key" ON "landmarks" USING btree ("key");--> statement-breakpoint
CREATE INDEX "park_pieces_by_bounds" ON "park_pieces" USING gist (box(point(west, south), point(east, north)));