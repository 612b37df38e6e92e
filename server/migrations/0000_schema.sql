CREATE SEQUENCE "public"."story_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_tag" text NOT NULL,
	"kind" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_tag" text NOT NULL,
	"code_tag" text NOT NULL,
	"wrong_try_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"search_text" text NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"locale" text NOT NULL,
	"notify_events" boolean DEFAULT true NOT NULL,
	"notify_quizzes" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"created_on" date NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "albums" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"event_id" uuid,
	"cover_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"album_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" integer,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"form_id" uuid NOT NULL,
	"answers" jsonb NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"excerpt" text NOT NULL,
	"reading_minutes" integer NOT NULL,
	"topic" uuid NOT NULL,
	"language" text NOT NULL,
	"cover_url" text,
	"status" text NOT NULL,
	"published_at" timestamp (3) with time zone,
	"translation_group" uuid NOT NULL,
	"author_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "articles_translation" UNIQUE("translation_group","language")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"quiz_id" uuid NOT NULL,
	"quiz_version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"answers" smallint[] NOT NULL,
	"score" integer NOT NULL,
	"total" integer NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "attempts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"version" integer,
	"hidden_until" timestamp (3) with time zone,
	"changed_on" date NOT NULL,
	CONSTRAINT "changes_id_type_pk" PRIMARY KEY("id","type")
);
--> statement-breakpoint
CREATE TABLE "key_fingerprints" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_forms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"event_version" integer NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"location" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"cover_url" text,
	"time_zone" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"apply_deadline" timestamp (3) with time zone NOT NULL,
	"capacity" integer,
	"status" text NOT NULL,
	"form_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "image_uses" (
	"owner" text NOT NULL,
	"image_id" uuid NOT NULL,
	CONSTRAINT "image_uses_owner_image_id_pk" PRIMARY KEY("owner","image_id")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"is_released" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "images_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_token_hash" text PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL,
	"platform" text NOT NULL,
	"locale" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"type" text NOT NULL,
	"user_id" uuid,
	"decision" text,
	"event_id" uuid,
	"event_title" jsonb,
	"event_starts_at" timestamp (3) with time zone,
	"quiz_group" uuid,
	"story_count" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "notifications_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "pages" (
	"name" text PRIMARY KEY NOT NULL,
	"body" jsonb NOT NULL,
	"contacts" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiz_versions" (
	"quiz_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"questions" jsonb NOT NULL,
	CONSTRAINT "quiz_versions_quiz_id_version_pk" PRIMARY KEY("quiz_id","version")
);
--> statement-breakpoint
CREATE TABLE "quizzes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	"language" text NOT NULL,
	"status" text NOT NULL,
	"questions" jsonb NOT NULL,
	"translation_group" uuid NOT NULL,
	"published_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "quizzes_translation" UNIQUE("translation_group","language")
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"published_at" timestamp (3) with time zone,
	"vector" "tsvector" NOT NULL,
	CONSTRAINT "search_documents_id_type_pk" PRIMARY KEY("id","type")
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_tag" text NOT NULL,
	"status" text NOT NULL,
	"topic" uuid,
	"title" text,
	"body" text NOT NULL,
	"language" text,
	"content_note" text,
	"reason" text,
	"report_count" integer DEFAULT 0 NOT NULL,
	"edit_ids" uuid[] DEFAULT '{}' NOT NULL,
	"queue_sequence" bigint,
	"feed_sequence" bigint,
	"created_on" date NOT NULL,
	"approved_on" date,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "stories_author_tag" UNIQUE("author_tag")
);
--> statement-breakpoint
CREATE TABLE "story_reports" (
	"story_id" uuid NOT NULL,
	"reporter_tag" text NOT NULL,
	"reason" text NOT NULL,
	"is_dismissed" boolean DEFAULT false NOT NULL,
	"created_on" date NOT NULL,
	CONSTRAINT "story_reports_story_id_reporter_tag_pk" PRIMARY KEY("story_id","reporter_tag")
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "topics_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "albums" ADD CONSTRAINT "albums_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_items" ADD CONSTRAINT "media_items_album_id_albums_id_fk" FOREIGN KEY ("album_id") REFERENCES "public"."albums"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_form_id_event_forms_id_fk" FOREIGN KEY ("form_id") REFERENCES "public"."event_forms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_topic_topics_id_fk" FOREIGN KEY ("topic") REFERENCES "public"."topics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_forms" ADD CONSTRAINT "event_forms_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "image_uses" ADD CONSTRAINT "image_uses_image_id_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_versions" ADD CONSTRAINT "quiz_versions_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_topic_topics_id_fk" FOREIGN KEY ("topic") REFERENCES "public"."topics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_reports" ADD CONSTRAINT "story_reports_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_email" ON "sign_in_attempts" USING btree ("email_tag");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email" ON "sign_in_codes" USING btree ("email_tag");--> statement-breakpoint
CREATE INDEX "users_editors" ON "users" USING btree ("email") WHERE role = 'editor';--> statement-breakpoint
CREATE INDEX "albums_newest" ON "albums" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "albums_event" ON "albums" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "media_items_order" ON "media_items" USING btree ("album_id","position","id");--> statement-breakpoint
CREATE INDEX "media_items_ready" ON "media_items" USING btree ("album_id","type") WHERE status = 'ready';--> statement-breakpoint
CREATE INDEX "media_items_processing" ON "media_items" USING btree ("position") WHERE status = 'processing';--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_active" ON "applications" USING btree ("event_id","user_id") WHERE status <> 'withdrawn';--> statement-breakpoint
CREATE INDEX "applications_by_event" ON "applications" USING btree ("event_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_by_status" ON "applications" USING btree ("status","event_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_by_user" ON "applications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_form" ON "applications" USING btree ("form_id");--> statement-breakpoint
CREATE INDEX "articles_newest" ON "articles" USING btree ("published_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "articles_by_kind" ON "articles" USING btree ("language","kind","published_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "articles_by_topic" ON "articles" USING btree ("topic","language","published_at","id");--> statement-breakpoint
CREATE INDEX "articles_last_edited" ON "articles" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "articles_last_edited_by_kind" ON "articles" USING btree ("kind","updated_at","id");--> statement-breakpoint
CREATE INDEX "articles_drafts" ON "articles" USING btree ("updated_at","id") WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX "articles_author" ON "articles" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "attempts_by_user" ON "attempts" USING btree ("user_id","sequence","id");--> statement-breakpoint
CREATE INDEX "attempts_by_quiz" ON "attempts" USING btree ("quiz_id","user_id","sequence");--> statement-breakpoint
CREATE INDEX "changes_day" ON "changes" USING btree ("changed_on");--> statement-breakpoint
CREATE INDEX "event_forms_event" ON "event_forms" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "events_start" ON "events" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "events_end" ON "events" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "image_uses_image" ON "image_uses" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "images_released" ON "images" USING btree ("id") WHERE is_released;--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_event" ON "notifications" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "quizzes_newest" ON "quizzes" USING btree ("language","published_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "quizzes_last_edited" ON "quizzes" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "search_documents_published" ON "search_documents" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "search_documents_vector" ON "search_documents" USING gin ("vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "stories_feed" ON "stories" USING btree ("language","feed_sequence","id") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "stories_by_topic" ON "stories" USING btree ("topic","language","feed_sequence","id");--> statement-breakpoint
CREATE INDEX "stories_queue" ON "stories" USING btree ("status","queue_sequence","id");--> statement-breakpoint
CREATE INDEX "stories_reported" ON "stories" USING btree ("queue_sequence","id") WHERE report_count > 0;