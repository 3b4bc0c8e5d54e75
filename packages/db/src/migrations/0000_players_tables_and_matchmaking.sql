CREATE TYPE "public"."chat_kind" AS ENUM('direct', 'group', 'league', 'tournament');--> statement-breakpoint
CREATE TYPE "public"."game_status" AS ENUM('proposed', 'on', 'declined', 'cancelled', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."table_kind" AS ENUM('indoor', 'outdoor');--> statement-breakpoint
CREATE TYPE "public"."table_status" AS ENUM('pending', 'approved', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."friendship_status" AS ENUM('pending', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."contact_pref" AS ENUM('chat_only', 'friends_only');--> statement-breakpoint
CREATE TYPE "public"."player_level" AS ENUM('beginner', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."player_role" AS ENUM('player', 'moderator');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."report_target" AS ENUM('location', 'profile');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('open', 'matched', 'expired', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."request_type" AS ENUM('match', 'training', 'casual');--> statement-breakpoint
CREATE TABLE "auth_accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"user_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"account_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp (3) with time zone,
	"refresh_token_expires_at" timestamp (3) with time zone,
	"scope" text,
	"password" text
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "auth_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_members" (
	"chat_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"has_spoken" boolean DEFAULT false NOT NULL,
	CONSTRAINT "chat_members_chat_id_profile_id_pk" PRIMARY KEY("chat_id","profile_id")
);
--> statement-breakpoint
CREATE TABLE "chats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "chat_kind" NOT NULL,
	"name" text,
	"first_id" uuid,
	"second_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chats_direct_have_an_ordered_pair" CHECK (("chats"."kind" = 'direct') = coalesce("chats"."first_id" < "chats"."second_id", false))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"chat_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"kind" text NOT NULL,
	"sender_id" uuid,
	"subject_id" uuid,
	"text" text NOT NULL,
	"ref_id" uuid,
	"client_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "games" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"chat_id" uuid NOT NULL,
	"host_id" uuid NOT NULL,
	"guest_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"status" "game_status" NOT NULL,
	"request_id" uuid,
	"replaces_id" uuid,
	"reminded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"kind" "table_kind" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"table_count" integer NOT NULL,
	"surface" text,
	"covered" boolean,
	"lit" boolean,
	"access_note" text,
	"opening_hours" text,
	"status" "table_status" NOT NULL,
	"confirmations" integer DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "locations_table_count" CHECK ("locations"."table_count" between 1 and 50)
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "device_platform" NOT NULL,
	"profile_id" uuid NOT NULL,
	"session_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"text" text NOT NULL,
	"event_at" timestamp (3) with time zone,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"question_type" text,
	"question_id" uuid,
	"expires_at" timestamp (3) with time zone,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_take_two" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" "friendship_status" NOT NULL,
	CONSTRAINT "friendships_take_two" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_names" (
	"key" text COLLATE "C" NOT NULL,
	"place_id" text NOT NULL,
	"weight" real NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city_id" text NOT NULL,
	"city" text NOT NULL,
	"region" text,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer NOT NULL,
	"surroundings" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "remembered_answers" (
	"auth_id" text NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "remembered_answers_auth_id_key_pk" PRIMARY KEY("auth_id","key")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"display_name" text NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"photo_id" uuid,
	"level" "player_level" NOT NULL,
	"rating" integer NOT NULL,
	"rated_matches" integer DEFAULT 0 NOT NULL,
	"rating_reached_at" timestamp (3) with time zone NOT NULL,
	"neighbourhood_id" text,
	"neighbourhood" text,
	"city_id" text,
	"city" text,
	"country_code" text,
	"home_lat" double precision,
	"home_lng" double precision,
	"contact_pref" "contact_pref" NOT NULL,
	"role" "player_role" DEFAULT 'player' NOT NULL,
	"muted_kinds" text[] DEFAULT '{}' NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "profiles_one_per_account" UNIQUE("auth_id"),
	CONSTRAINT "profiles_rating_floor" CHECK ("profiles"."rating" >= 100),
	CONSTRAINT "profiles_have_a_home_until_deleted" CHECK ("profiles"."deleted_at" is not null or num_nulls("profiles"."city_id", "profiles"."city", "profiles"."country_code", "profiles"."home_lat", "profiles"."home_lng") = 0)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" "report_target" NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"excerpt" text,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid NOT NULL,
	"type" "request_type" NOT NULL,
	"location_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"min_rating" integer,
	"max_rating" integer,
	"note" text,
	"status" "request_status" DEFAULT 'open' NOT NULL,
	"joined_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"creator_rating" integer NOT NULL,
	"friends_only" boolean NOT NULL,
	CONSTRAINT "match_requests_end_after_start" CHECK ("match_requests"."ends_at" > "match_requests"."starts_at"),
	CONSTRAINT "match_requests_matched_have_a_joiner" CHECK (("match_requests"."status" = 'matched') = ("match_requests"."joined_by" is not null))
);
--> statement-breakpoint
CREATE TABLE "play_alerts" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_km" integer NOT NULL,
	"types" "request_type"[] NOT NULL,
	"min_rating" integer,
	"max_rating" integer,
	"is_on" boolean DEFAULT true NOT NULL,
	"last_sent_at" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_releases" (
	"profile_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	CONSTRAINT "request_releases_profile_id_request_id_pk" PRIMARY KEY("profile_id","request_id")
);
--> statement-breakpoint
ALTER TABLE "auth_accounts" ADD CONSTRAINT "auth_accounts_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_members" ADD CONSTRAINT "chat_members_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_members" ADD CONSTRAINT "chat_members_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_first_id_profiles_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_second_id_profiles_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_subject_id_profiles_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_host_id_profiles_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_guest_id_profiles_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_request_id_match_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."match_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_auth_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_profiles_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_profiles_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remembered_answers" ADD CONSTRAINT "remembered_answers_auth_id_auth_users_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_auth_id_auth_users_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."auth_users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_requests" ADD CONSTRAINT "match_requests_creator_id_profiles_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_requests" ADD CONSTRAINT "match_requests_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_requests" ADD CONSTRAINT "match_requests_joined_by_profiles_id_fk" FOREIGN KEY ("joined_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "play_alerts" ADD CONSTRAINT "play_alerts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_releases" ADD CONSTRAINT "request_releases_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_releases" ADD CONSTRAINT "request_releases_request_id_match_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."match_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_accounts_by_user" ON "auth_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "auth_accounts_one_per_identity" ON "auth_accounts" USING btree ("provider_id","account_id");--> statement-breakpoint
CREATE INDEX "auth_sessions_by_user" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_verifications_by_identifier" ON "auth_verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "chat_members_by_profile" ON "chat_members" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chats_one_per_pair" ON "chats" USING btree ("first_id","second_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("chat_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sent_once" ON "messages" USING btree ("sender_id","chat_id","client_id");--> statement-breakpoint
CREATE INDEX "games_by_chat" ON "games" USING btree ("chat_id","ends_at");--> statement-breakpoint
CREATE INDEX "games_by_host" ON "games" USING btree ("host_id","ends_at");--> statement-breakpoint
CREATE INDEX "games_by_guest" ON "games" USING btree ("guest_id","ends_at");--> statement-breakpoint
CREATE INDEX "games_to_remind" ON "games" USING btree ("starts_at") WHERE "games"."status" = 'on' and not "games"."reminded";--> statement-breakpoint
CREATE UNIQUE INDEX "games_one_per_request" ON "games" USING btree ("request_id") WHERE "games"."status" = 'on';--> statement-breakpoint
CREATE INDEX "locations_by_position" ON "locations" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "device_tokens_by_profile" ON "device_tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "device_tokens_by_session" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_by_profile" ON "notifications" USING btree ("profile_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_by_actor" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_ask_once" ON "notifications" USING btree ("question_id","question_type","profile_id") WHERE "notifications"."question_id" is not null;--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_one_per_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_by_requester" ON "friendships" USING btree ("requester_id","addressee_id");--> statement-breakpoint
CREATE INDEX "friendships_by_addressee" ON "friendships" USING btree ("addressee_id","requester_id");--> statement-breakpoint
CREATE INDEX "place_names_by_key" ON "place_names" USING btree ("key","weight","place_id");--> statement-breakpoint
CREATE INDEX "places_by_position" ON "places" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "remembered_answers_by_age" ON "remembered_answers" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "profiles_by_name" ON "profiles" USING btree ("search_name");--> statement-breakpoint
CREATE INDEX "profiles_by_surname" ON "profiles" USING btree (substr("search_name", strpos("search_name", ' ') + 1));--> statement-breakpoint
CREATE INDEX "profiles_by_city_and_name" ON "profiles" USING btree ("city_id","search_name");--> statement-breakpoint
CREATE INDEX "profiles_by_photo" ON "profiles" USING btree ("photo_id") WHERE "profiles"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_by_target" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("target_type","created_at") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "match_requests_for_play" ON "match_requests" USING btree ("lat","lng","ends_at","starts_at","type","creator_rating","friends_only","creator_id","id") WHERE "match_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "match_requests_to_expire" ON "match_requests" USING btree ("ends_at") WHERE "match_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "match_requests_by_creator" ON "match_requests" USING btree ("creator_id","created_at");--> statement-breakpoint
CREATE INDEX "match_requests_by_location" ON "match_requests" USING btree ("location_id","ends_at");--> statement-breakpoint
CREATE INDEX "play_alerts_by_position" ON "play_alerts" USING btree ("lat","lng");