CREATE TABLE "erasures" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "chats" ADD COLUMN "has_gaps" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "remembered_answers" ADD COLUMN "player_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "erasures" ADD CONSTRAINT "erasures_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_waiting_by_inviter" ON "invitations" USING btree ("inviter_id") WHERE "invitations"."is_waiting";--> statement-breakpoint
CREATE INDEX "remembered_answers_by_player" ON "remembered_answers" USING gin ("player_ids");