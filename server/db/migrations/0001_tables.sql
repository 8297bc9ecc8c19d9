CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"outcomes_sent" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "deletion_receipts" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "club_links" (
	"user_id" uuid NOT NULL,
	"club_id" uuid DEFAULT staff_club_id() NOT NULL,
	"linked_at" timestamp with time zone DEFAULT now() NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"sharing" boolean DEFAULT false NOT NULL,
	"player_name" text,
	CONSTRAINT "club_links_user_id_club_id_pk" PRIMARY KEY("user_id","club_id"),
	CONSTRAINT "status_must_be_active_or_left" CHECK ("club_links"."status" in ('active', 'left'))
);
--> statement-breakpoint
ALTER TABLE "club_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"bookings_on" boolean DEFAULT false NOT NULL,
	"messages_on" boolean DEFAULT false NOT NULL,
	"review_on" boolean DEFAULT false NOT NULL,
	"staff_login" text,
	CONSTRAINT "clubs_code_unique" UNIQUE("code"),
	CONSTRAINT "clubs_staff_login_unique" UNIQUE("staff_login"),
	CONSTRAINT "name_needs_1_to_80_characters" CHECK (is_readable("clubs"."name", 80)),
	CONSTRAINT "code_needs_8_capitals_or_digits" CHECK ("clubs"."code" ~ '^[A-Z0-9]{8}$')
);
--> statement-breakpoint
ALTER TABLE "clubs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "monthly_reviews" (
	"club_id" uuid DEFAULT staff_club_id() NOT NULL,
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"themes" jsonb NOT NULL,
	"by_staff" boolean DEFAULT true NOT NULL,
	CONSTRAINT "one_review_a_month" PRIMARY KEY("club_id","user_id","month","by_staff"),
	CONSTRAINT "month_must_be_yyyy_mm" CHECK ("monthly_reviews"."month" ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'),
	CONSTRAINT "themes_must_be_up_to_3_of_text_and_tip" CHECK (are_themes("monthly_reviews"."themes"))
);
--> statement-breakpoint
ALTER TABLE "monthly_reviews" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shared_days" (
	"club_id" uuid DEFAULT staff_club_id() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"score" integer,
	"factors" jsonb NOT NULL,
	"marks" jsonb NOT NULL,
	"flags" jsonb NOT NULL,
	"weekly_load" integer NOT NULL,
	CONSTRAINT "shared_days_club_id_user_id_date_pk" PRIMARY KEY("club_id","user_id","date")
);
--> statement-breakpoint
ALTER TABLE "shared_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "consensus_patterns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"cohort" text NOT NULL,
	"intervention" text NOT NULL,
	"helped_pct" double precision NOT NULL,
	"n" integer NOT NULL,
	"source" text NOT NULL,
	"wording" text DEFAULT 'said it helped' NOT NULL,
	"citation" text,
	CONSTRAINT "cohort_needs_1_to_80_characters" CHECK (is_readable("consensus_patterns"."cohort", 80)),
	CONSTRAINT "intervention_needs_1_to_80_characters" CHECK (is_readable("consensus_patterns"."intervention", 80)),
	CONSTRAINT "helped_pct_must_be_0_to_100" CHECK ("consensus_patterns"."helped_pct" between 0 and 100),
	CONSTRAINT "source_must_be_research_or_users" CHECK ("consensus_patterns"."source" in ('research', 'users'))
);
--> statement-breakpoint
CREATE TABLE "club_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid DEFAULT staff_club_id() NOT NULL,
	"user_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "text_needs_1_to_1000_characters" CHECK (is_readable("club_notes"."text", 1000)),
	CONSTRAINT "created_at_must_be_in_2000_to_2099" CHECK ("club_notes"."created_at" >= '2000-01-01Z' and "club_notes"."created_at" < '2100-01-01Z')
);
--> statement-breakpoint
ALTER TABLE "club_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid DEFAULT staff_club_id() NOT NULL,
	"kickoff" timestamp with time zone NOT NULL,
	"opponent" text NOT NULL,
	CONSTRAINT "kickoff_must_be_in_2000_to_2099" CHECK ("matches"."kickoff" >= '2000-01-01Z' and "matches"."kickoff" < '2100-01-01Z'),
	CONSTRAINT "opponent_needs_1_to_80_characters" CHECK (is_readable("matches"."opponent", 80))
);
--> statement-breakpoint
ALTER TABLE "matches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid DEFAULT staff_club_id() NOT NULL,
	"user_id" uuid NOT NULL,
	"from_club" boolean DEFAULT true NOT NULL,
	"party" text DEFAULT 'club' NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "party_must_be_club_or_physio" CHECK ("messages"."party" in ('club', 'physio')),
	CONSTRAINT "body_needs_1_to_2000_characters" CHECK (is_readable("messages"."body", 2000)),
	CONSTRAINT "sent_at_must_be_in_2000_to_2099" CHECK ("messages"."sent_at" >= '2000-01-01Z' and "messages"."sent_at" < '2100-01-01Z'),
	CONSTRAINT "read_at_must_be_in_2000_to_2099" CHECK ("messages"."read_at" >= '2000-01-01Z' and "messages"."read_at" < '2100-01-01Z')
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid DEFAULT staff_club_id() NOT NULL,
	"staff_role" text NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"booked_by" uuid,
	CONSTRAINT "staff_role_needs_1_to_80_characters" CHECK (is_readable("slots"."staff_role", 80)),
	CONSTRAINT "start_must_be_in_2000_to_2099" CHECK ("slots"."start" >= '2000-01-01Z' and "slots"."start" < '2100-01-01Z'),
	CONSTRAINT "minutes_must_be_1_to_600" CHECK ("slots"."minutes" between 1 and 600)
);
--> statement-breakpoint
ALTER TABLE "slots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_links" ADD CONSTRAINT "club_links_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_links" ADD CONSTRAINT "club_links_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_reviews" ADD CONSTRAINT "player_must_be_in_the_club" FOREIGN KEY ("user_id","club_id") REFERENCES "public"."club_links"("user_id","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_days" ADD CONSTRAINT "player_must_be_in_the_club" FOREIGN KEY ("user_id","club_id") REFERENCES "public"."club_links"("user_id","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_notes" ADD CONSTRAINT "club_notes_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_notes" ADD CONSTRAINT "player_must_be_in_the_club" FOREIGN KEY ("user_id","club_id") REFERENCES "public"."club_links"("user_id","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "player_must_be_in_the_club" FOREIGN KEY ("user_id","club_id") REFERENCES "public"."club_links"("user_id","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_booked_by_accounts_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_by_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_club" ON "club_links" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "links_by_club" ON "club_links" USING btree ("club_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_tally_each" ON "consensus_patterns" USING btree ("cohort","intervention") WHERE source = 'users';--> statement-breakpoint
CREATE INDEX "notes_by_club" ON "club_notes" USING btree ("club_id","created_at");--> statement-breakpoint
CREATE INDEX "matches_by_club" ON "matches" USING btree ("club_id","kickoff");--> statement-breakpoint
CREATE INDEX "messages_by_thread" ON "messages" USING btree ("user_id","club_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_club" ON "messages" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "slots_by_club" ON "slots" USING btree ("club_id","start");--> statement-breakpoint
CREATE INDEX "slots_by_player" ON "slots" USING btree ("booked_by") WHERE booked_by is not null;--> statement-breakpoint
CREATE POLICY "staff_read" ON "club_links" AS PERMISSIVE FOR SELECT TO public USING (club_id = (select staff_club_id()) and status = 'active');--> statement-breakpoint
CREATE POLICY "staff_write" ON "clubs" AS PERMISSIVE FOR ALL TO public USING (staff_login = current_user);--> statement-breakpoint
CREATE POLICY "staff_read" ON "monthly_reviews" AS PERMISSIVE FOR SELECT TO public USING (club_id = (select staff_club_id()));--> statement-breakpoint
CREATE POLICY "staff_write" ON "monthly_reviews" AS PERMISSIVE FOR ALL TO public USING (club_id = (select staff_club_id()) and by_staff) WITH CHECK (club_id = (select staff_club_id()) and by_staff and (user_id in (select user_id from club_links)));--> statement-breakpoint
CREATE POLICY "staff_read" ON "shared_days" AS PERMISSIVE FOR SELECT TO public USING (club_id = (select staff_club_id()));--> statement-breakpoint
CREATE POLICY "staff_write" ON "club_notes" AS PERMISSIVE FOR ALL TO public USING (club_id = (select staff_club_id())) WITH CHECK (club_id = (select staff_club_id()) and (user_id is null or user_id in (select user_id from club_links)));--> statement-breakpoint
CREATE POLICY "staff_write" ON "matches" AS PERMISSIVE FOR ALL TO public USING (club_id = (select staff_club_id()));--> statement-breakpoint
CREATE POLICY "staff_read" ON "messages" AS PERMISSIVE FOR SELECT TO public USING (club_id = (select staff_club_id()));--> statement-breakpoint
CREATE POLICY "staff_write" ON "messages" AS PERMISSIVE FOR ALL TO public USING (club_id = (select staff_club_id()) and from_club) WITH CHECK (club_id = (select staff_club_id()) and from_club and (user_id in (select user_id from club_links)));--> statement-breakpoint
CREATE POLICY "staff_write" ON "slots" AS PERMISSIVE FOR ALL TO public USING (club_id = (select staff_club_id())) WITH CHECK (club_id = (select staff_club_id()) and (booked_by is null));