CREATE TABLE "deadlines" (
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"claim" uuid,
	CONSTRAINT "deadlines_kind_subject_id_pk" PRIMARY KEY("kind","subject_id")
);
--> statement-breakpoint
CREATE INDEX "deadlines_due_at_index" ON "deadlines" USING btree ("due_at");