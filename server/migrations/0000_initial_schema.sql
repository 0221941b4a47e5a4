CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "conversations" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"assignee_id" uuid,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	"answered_sequence" integer DEFAULT 0 NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	CONSTRAINT "conversations_status_check" CHECK ("conversations"."status" in ('open', 'resolved'))
);
--> statement-breakpoint
CREATE TABLE "read_cursors" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_desk" boolean NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "read_cursors_company_id_user_id_pk" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "service_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"insertion_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "service_messages_insertion_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"from_desk" boolean NOT NULL,
	"is_private" boolean DEFAULT false NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"reply_to_id" uuid,
	"reference_type" text,
	"reference_id" uuid,
	"target_id" uuid,
	"assignee_id" uuid,
	"rating" smallint,
	"reply_delay_seconds" integer,
	"is_removed" boolean DEFAULT false NOT NULL,
	"is_countable" boolean GENERATED ALWAYS AS (kind in ('message', 'topup') and not is_private and not is_removed) STORED NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "service_messages_sequence_key" UNIQUE("company_id","sequence"),
	CONSTRAINT "service_messages_kind_check" CHECK ("service_messages"."kind" in ('message', 'topup', 'removal', 'assignment', 'resolution', 'reopening', 'rating')),
	CONSTRAINT "service_messages_reference_check" CHECK ("service_messages"."reference_type" in ('vehicle', 'task', 'tank', 'topup')),
	CONSTRAINT "service_messages_private_check" CHECK ("service_messages"."from_desk" or not "service_messages"."is_private"),
	CONSTRAINT "service_messages_rating_check" CHECK ("service_messages"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"concrete_age_limit_minutes" integer DEFAULT 90 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ingest_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "ingest_keys_key_hash_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "desk_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"time_zone" text NOT NULL,
	"opening_hours" jsonb NOT NULL,
	CONSTRAINT "desk_settings_singleton_check" CHECK ("desk_settings"."id")
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shortcut" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "saved_replies_shortcut_key" UNIQUE("shortcut")
);
--> statement-breakpoint
CREATE TABLE "task_code_counters" (
	"company_id" uuid NOT NULL,
	"prefix" text NOT NULL,
	"last_number" integer NOT NULL,
	CONSTRAINT "task_code_counters_company_id_prefix_pk" PRIMARY KEY("company_id","prefix")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"code" text NOT NULL,
	"project_id" uuid NOT NULL,
	"plant_id" uuid NOT NULL,
	"grade" text NOT NULL,
	"pour_part" text NOT NULL,
	"ordered_m3" numeric(6, 1) NOT NULL,
	"slump_mm" integer NOT NULL,
	"required_at" timestamp (3) with time zone NOT NULL,
	"pump" boolean DEFAULT false NOT NULL,
	"load_interval_minutes" integer,
	"status" text DEFAULT 'planned' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(code || chr(10) || grade || chr(10) || pour_part)) STORED NOT NULL,
	CONSTRAINT "tasks_code_key" UNIQUE("company_id","code"),
	CONSTRAINT "tasks_ordered_check" CHECK ("tasks"."ordered_m3" > 0),
	CONSTRAINT "tasks_status_check" CHECK ("tasks"."status" in ('planned', 'active', 'completed', 'cancelled'))
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"load_m3" numeric(4, 1) NOT NULL,
	"status" text DEFAULT 'assigned' NOT NULL,
	"assigned_at" timestamp (3) with time zone NOT NULL,
	"loaded_at" timestamp (3) with time zone,
	"departed_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"unloading_at" timestamp (3) with time zone,
	"unloaded_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"stage_authors" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"cancel_reason" text,
	"seen_at" timestamp (3) with time zone,
	"refused_unloaded_at" timestamp (3) with time zone,
	"signature_photo_id" uuid,
	"delivered_at" timestamp (3) with time zone GENERATED ALWAYS AS (case when status in ('unloaded', 'returned') then coalesce(unloaded_at, returned_at) end) STORED,
	CONSTRAINT "trips_load_check" CHECK ("trips"."load_m3" > 0),
	CONSTRAINT "trips_status_check" CHECK ("trips"."status" in ('assigned', 'loaded', 'departed', 'arrived', 'unloading', 'unloaded', 'returned', 'cancelled'))
);
--> statement-breakpoint
CREATE TABLE "installations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "installations_token_key" UNIQUE("user_id","token")
);
--> statement-breakpoint
CREATE TABLE "muted_notification_types" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "muted_notification_types_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"insertion_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_insertion_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"message_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_type_check" CHECK ("notifications"."type" in ('service_message', 'trip_assigned', 'trip_cancelled', 'tank_alarm', 'topup_submitted', 'topup_decided'))
);
--> statement-breakpoint
CREATE TABLE "pending_deliveries" (
	"installation_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	CONSTRAINT "pending_deliveries_installation_id_notification_id_pk" PRIMARY KEY("installation_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"vehicle_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" real,
	"speed_kmh" smallint,
	"heading_deg" smallint,
	"ignition" boolean,
	"source" text NOT NULL,
	"tracker_id" text,
	CONSTRAINT "positions_pkey" PRIMARY KEY("vehicle_id","at"),
	CONSTRAINT "positions_source_check" CHECK ("positions"."source" in ('tracker', 'phone'))
);
--> statement-breakpoint
CREATE TABLE "plants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"customer" text DEFAULT '' NOT NULL,
	"site_lat" double precision NOT NULL,
	"site_lng" double precision NOT NULL,
	"site_radius_m" integer DEFAULT 200 NOT NULL,
	CONSTRAINT "projects_site_radius_check" CHECK ("projects"."site_radius_m" > 0)
);
--> statement-breakpoint
CREATE TABLE "tank_calibrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tank_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sensor_revision" integer NOT NULL,
	"raw_t" numeric(8, 3) NOT NULL,
	"actual_t" numeric(8, 3) NOT NULL,
	"new_offset_t" numeric(8, 3) NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "tank_calibrations_actual_check" CHECK ("tank_calibrations"."actual_t" >= 0)
);
--> statement-breakpoint
CREATE TABLE "tank_readings" (
	"tank_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sensor_revision" integer NOT NULL,
	"raw_t" numeric(8, 3) NOT NULL,
	"remaining_t" numeric(8, 3) NOT NULL,
	"reference_t" numeric(8, 3) NOT NULL,
	"cumulative_consumption_t" numeric(15, 3) NOT NULL,
	CONSTRAINT "tank_readings_tank_id_at_pk" PRIMARY KEY("tank_id","at")
);
--> statement-breakpoint
CREATE TABLE "tank_refills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tank_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"added_t" numeric(8, 3) NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "tank_refills_added_check" CHECK ("tank_refills"."added_t" > 0)
);
--> statement-breakpoint
CREATE TABLE "tanks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"code" text NOT NULL,
	"project_id" uuid NOT NULL,
	"material" text NOT NULL,
	"capacity_t" numeric(5, 1) NOT NULL,
	"offset_t" numeric(8, 3) DEFAULT 0 NOT NULL,
	"low_alarm_pct" integer DEFAULT 15 NOT NULL,
	"sensor_id" text,
	"sensor_revision" integer DEFAULT 0 NOT NULL,
	"last_reading_at" timestamp (3) with time zone,
	"last_raw_t" numeric(8, 3),
	"alarm" boolean DEFAULT false NOT NULL,
	"is_alarm_armed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "tanks_code_key" UNIQUE("company_id","code"),
	CONSTRAINT "tanks_sensor_key" UNIQUE("company_id","sensor_id"),
	CONSTRAINT "tanks_capacity_check" CHECK ("tanks"."capacity_t" > 0),
	CONSTRAINT "tanks_low_alarm_check" CHECK ("tanks"."low_alarm_pct" between 0 and 100),
	CONSTRAINT "tanks_last_reading_check" CHECK (("tanks"."last_reading_at" is null) = ("tanks"."last_raw_t" is null))
);
--> statement-breakpoint
CREATE TABLE "company_prices" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"package_price" numeric(10, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pricing_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"currency" text NOT NULL,
	"payment_instructions" text NOT NULL,
	"default_package_price" numeric(10, 2),
	CONSTRAINT "pricing_settings_singleton_check" CHECK ("pricing_settings"."id")
);
--> statement-breakpoint
CREATE TABLE "top_up_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"months" smallint NOT NULL,
	"amount" numeric(10, 2) NOT NULL,
	"currency" text NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by_id" uuid NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"decided_by_id" uuid,
	"rejection_reason" text,
	"applied_expiry" date,
	CONSTRAINT "top_up_orders_reference_key" UNIQUE("reference"),
	CONSTRAINT "top_up_orders_amount_check" CHECK ("top_up_orders"."amount" > 0),
	CONSTRAINT "top_up_orders_status_check" CHECK (case "top_up_orders"."status"
        when 'submitted' then "top_up_orders"."decided_at" is null
        when 'applied' then "top_up_orders"."decided_at" is not null and "top_up_orders"."applied_expiry" is not null
        when 'rejected' then "top_up_orders"."decided_at" is not null and "top_up_orders"."rejection_reason" is not null
        else false end)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"subject" text PRIMARY KEY NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"last_attempt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"name" text NOT NULL,
	"username" text NOT NULL,
	"phone" text,
	"phone_digits" text,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"tank_permission" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_username_key" UNIQUE("username"),
	CONSTRAINT "users_phone_digits_key" UNIQUE("phone_digits"),
	CONSTRAINT "users_role_check" CHECK ("users"."role" in ('manager', 'dispatcher', 'driver', 'desk')),
	CONSTRAINT "users_company_check" CHECK ("users"."role" = 'manager' or ("users"."role" = 'desk') = ("users"."company_id" is null))
);
--> statement-breakpoint
CREATE TABLE "live_positions" (
	"vehicle_id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"speed_kmh" smallint,
	"heading_deg" smallint,
	"ignition" boolean,
	"source" text NOT NULL,
	CONSTRAINT "live_positions_source_check" CHECK ("live_positions"."source" in ('tracker', 'phone'))
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"tracker_id" text,
	"capacity_m3" numeric(4, 1) NOT NULL,
	"plant_id" uuid NOT NULL,
	"driver_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"service_expiry" date NOT NULL,
	"waiting_since" timestamp (3) with time zone NOT NULL,
	"live_position_cleared_at" timestamp (3) with time zone,
	CONSTRAINT "vehicles_driver_key" UNIQUE("driver_id"),
	CONSTRAINT "vehicles_plate_key" UNIQUE("company_id","plate"),
	CONSTRAINT "vehicles_tracker_key" UNIQUE("company_id","tracker_id"),
	CONSTRAINT "vehicles_capacity_check" CHECK ("vehicles"."capacity_m3" > 0)
);
--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_cursors" ADD CONSTRAINT "read_cursors_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_cursors" ADD CONSTRAINT "read_cursors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_messages" ADD CONSTRAINT "service_messages_company_id_conversations_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."conversations"("company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_messages" ADD CONSTRAINT "service_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_messages" ADD CONSTRAINT "service_messages_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_messages" ADD CONSTRAINT "service_messages_reply_to_id_service_messages_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."service_messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_messages" ADD CONSTRAINT "service_messages_target_id_service_messages_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."service_messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_messages" ADD CONSTRAINT "service_messages_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ingest_keys" ADD CONSTRAINT "ingest_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_code_counters" ADD CONSTRAINT "task_code_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_signature_photo_id_photos_id_fk" FOREIGN KEY ("signature_photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notification_types" ADD CONSTRAINT "muted_notification_types_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plants" ADD CONSTRAINT "plants_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tank_calibrations" ADD CONSTRAINT "tank_calibrations_tank_id_tanks_id_fk" FOREIGN KEY ("tank_id") REFERENCES "public"."tanks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tank_calibrations" ADD CONSTRAINT "tank_calibrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tank_readings" ADD CONSTRAINT "tank_readings_tank_id_tanks_id_fk" FOREIGN KEY ("tank_id") REFERENCES "public"."tanks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tank_refills" ADD CONSTRAINT "tank_refills_tank_id_tanks_id_fk" FOREIGN KEY ("tank_id") REFERENCES "public"."tanks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tank_refills" ADD CONSTRAINT "tank_refills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tanks" ADD CONSTRAINT "tanks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tanks" ADD CONSTRAINT "tanks_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_prices" ADD CONSTRAINT "company_prices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_orders" ADD CONSTRAINT "top_up_orders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_orders" ADD CONSTRAINT "top_up_orders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_orders" ADD CONSTRAINT "top_up_orders_created_by_id_users_id_fk" FOREIGN KEY ("created_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_orders" ADD CONSTRAINT "top_up_orders_decided_by_id_users_id_fk" FOREIGN KEY ("decided_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "service_messages_insertion_index" ON "service_messages" USING btree ("insertion_order");--> statement-breakpoint
CREATE INDEX "service_messages_search_index" ON "service_messages" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "service_messages_countable_index" ON "service_messages" USING btree ("company_id","from_desk","sequence") WHERE "service_messages"."is_countable";--> statement-breakpoint
CREATE INDEX "service_messages_outcome_index" ON "service_messages" USING btree ("company_id","kind","sequence") WHERE "service_messages"."kind" in ('resolution', 'rating');--> statement-breakpoint
CREATE INDEX "service_messages_reference_index" ON "service_messages" USING btree ("reference_id") WHERE "service_messages"."reference_id" is not null;--> statement-breakpoint
CREATE INDEX "service_messages_photo_index" ON "service_messages" USING btree ("photo_id") WHERE "service_messages"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "service_messages_reply_delay_index" ON "service_messages" USING btree ("at") WHERE "service_messages"."reply_delay_seconds" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "service_messages_target_key" ON "service_messages" USING btree ("target_id") WHERE "service_messages"."target_id" is not null;--> statement-breakpoint
CREATE INDEX "ingest_keys_company_index" ON "ingest_keys" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "tasks_required_at_index" ON "tasks" USING btree ("company_id","required_at","id");--> statement-breakpoint
CREATE INDEX "tasks_status_index" ON "tasks" USING btree ("company_id","status","required_at","id");--> statement-breakpoint
CREATE INDEX "tasks_project_index" ON "tasks" USING btree ("project_id","required_at","id");--> statement-breakpoint
CREATE INDEX "tasks_grade_index" ON "tasks" USING btree ("company_id","grade");--> statement-breakpoint
CREATE INDEX "tasks_search_index" ON "tasks" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "trips_task_index" ON "trips" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "trips_company_index" ON "trips" USING btree ("company_id","assigned_at","id");--> statement-breakpoint
CREATE INDEX "trips_driver_index" ON "trips" USING btree ("driver_id","assigned_at","id");--> statement-breakpoint
CREATE INDEX "trips_refused_unloaded_index" ON "trips" USING btree ("company_id") WHERE "trips"."refused_unloaded_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_signature_photo_index" ON "trips" USING btree ("signature_photo_id") WHERE "trips"."signature_photo_id" is not null;--> statement-breakpoint
CREATE INDEX "trips_delivered_at_index" ON "trips" USING btree ("company_id","delivered_at","task_id","load_m3");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_open_vehicle_key" ON "trips" USING btree ("vehicle_id") WHERE "trips"."status" in ('assigned', 'loaded', 'departed', 'arrived', 'unloading', 'unloaded');--> statement-breakpoint
CREATE UNIQUE INDEX "trips_open_driver_key" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('assigned', 'loaded', 'departed', 'arrived', 'unloading', 'unloaded');--> statement-breakpoint
CREATE INDEX "installations_session_index" ON "installations" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","insertion_order");--> statement-breakpoint
CREATE INDEX "notifications_created_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_message_index" ON "notifications" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "pending_deliveries_notification_index" ON "pending_deliveries" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "plants_company_index" ON "plants" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "projects_company_index" ON "projects" USING btree ("company_id",lower("name"),"id");--> statement-breakpoint
CREATE INDEX "projects_name_search_index" ON "projects" USING gin ("name" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "projects_customer_search_index" ON "projects" USING gin ("customer" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "tank_calibrations_tank_index" ON "tank_calibrations" USING btree ("tank_id","at","id");--> statement-breakpoint
CREATE INDEX "tank_refills_tank_index" ON "tank_refills" USING btree ("tank_id","at","id");--> statement-breakpoint
CREATE INDEX "top_up_orders_company_index" ON "top_up_orders" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "top_up_orders_vehicle_index" ON "top_up_orders" USING btree ("vehicle_id","created_at","id");--> statement-breakpoint
CREATE INDEX "top_up_orders_status_index" ON "top_up_orders" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "top_up_orders_search_index" ON "top_up_orders" USING gin ("reference" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE UNIQUE INDEX "top_up_orders_submitted_vehicle_key" ON "top_up_orders" USING btree ("vehicle_id") WHERE "top_up_orders"."status" in ('submitted');--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_company_index" ON "users" USING btree ("company_id",lower("name"),"id");