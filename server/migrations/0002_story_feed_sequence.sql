CREATE SEQUENCE "public"."story_feed_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
-- Stories approved earlier have values of story_sequence, and must stay below new ones.
SELECT setval('story_feed_sequence', nextval('story_sequence'));
