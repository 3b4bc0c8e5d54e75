CREATE TYPE "public"."match_context" AS ENUM('friendly', 'league', 'tournament');--> statement-breakpoint
CREATE TYPE "public"."match_status" AS ENUM('awaiting_confirmation', 'confirmed', 'disputed', 'void');--> statement-breakpoint
CREATE TYPE "public"."match_void_reason" AS ENUM('withdrawn', 'disputed_twice', 'unanswered', 'overruled');--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"player_a_id" uuid NOT NULL,
	"player_b_id" uuid NOT NULL,
	"best_of" smallint NOT NULL,
	"games" jsonb NOT NULL,
	"winner_id" uuid NOT NULL,
	"context" "match_context" NOT NULL,
	"context_id" uuid,
	"status" "match_status" NOT NULL,
	"recorded_by" uuid NOT NULL,
	"confirmer_id" uuid NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL,
	"was_disputed" boolean DEFAULT false NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"void_reason" "match_void_reason",
	"rating_delta_a" integer,
	"rating_delta_b" integer,
	CONSTRAINT "matches_take_two" CHECK ("matches"."player_a_id" <> "matches"."player_b_id"),
	CONSTRAINT "matches_are_won_and_confirmed_by_a_player" CHECK ("matches"."winner_id" in ("matches"."player_a_id", "matches"."player_b_id") and "matches"."confirmer_id" in ("matches"."player_a_id", "matches"."player_b_id")),
	CONSTRAINT "matches_name_their_event" CHECK (("matches"."context" = 'friendly') = ("matches"."context_id" is null))
);
--> statement-breakpoint
CREATE TABLE "rating_history" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"won" boolean NOT NULL,
	"before" integer NOT NULL,
	"after" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranking_counts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ranking_counts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"scope" text NOT NULL,
	"area" text NOT NULL,
	"rating" integer NOT NULL,
	"players" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_player_a_id_profiles_id_fk" FOREIGN KEY ("player_a_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_player_b_id_profiles_id_fk" FOREIGN KEY ("player_b_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_recorded_by_profiles_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rating_history" ADD CONSTRAINT "rating_history_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rating_history" ADD CONSTRAINT "rating_history_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "matches_by_pair" ON "matches" USING btree (least("player_a_id", "player_b_id"),greatest("player_a_id", "player_b_id"),"submitted_at");--> statement-breakpoint
CREATE INDEX "matches_by_context" ON "matches" USING btree ("context_id","played_at") WHERE "matches"."context_id" is not null;--> statement-breakpoint
CREATE INDEX "matches_unconfirmed_by_a" ON "matches" USING btree ("player_a_id") WHERE "matches"."status" in ('awaiting_confirmation', 'disputed');--> statement-breakpoint
CREATE INDEX "matches_unconfirmed_by_b" ON "matches" USING btree ("player_b_id") WHERE "matches"."status" in ('awaiting_confirmation', 'disputed');--> statement-breakpoint
CREATE INDEX "matches_waiting" ON "matches" USING btree ("reminded","submitted_at") WHERE "matches"."status" = 'awaiting_confirmation';--> statement-breakpoint
CREATE INDEX "matches_disputed" ON "matches" USING btree ("recorded_by") WHERE "matches"."status" = 'disputed';--> statement-breakpoint
CREATE INDEX "matches_voided" ON "matches" USING btree ("recorded_by","confirmer_id","settled_at") WHERE "matches"."status" = 'void';--> statement-breakpoint
CREATE UNIQUE INDEX "rating_history_in_order" ON "rating_history" USING btree ("profile_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "rating_history_once_per_match" ON "rating_history" USING btree ("match_id","profile_id");--> statement-breakpoint
CREATE INDEX "ranking_counts_by_area" ON "ranking_counts" USING btree ("scope","area","rating","players");