-- Locked first, so that a lock timeout does not discard a rewritten table.
LOCK TABLE "tasks", "projects", "top_up_orders";--> statement-breakpoint
DROP INDEX "projects_name_search_index";--> statement-breakpoint
DROP INDEX "projects_customer_search_index";--> statement-breakpoint
DROP INDEX "tasks_required_at_index";--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "short_substrings" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(list_short_substrings(lower(code || chr(10) || grade || chr(10) || pour_part)))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(name || chr(10) || customer)) STORED NOT NULL,
	ADD COLUMN "short_substrings" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(list_short_substrings(lower(name || chr(10) || customer)))) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "tasks_short_search_index" ON "tasks" USING gin ("short_substrings") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "projects_search_index" ON "projects" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "projects_short_search_index" ON "projects" USING gin ("short_substrings") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "tasks_required_at_index" ON "tasks" USING btree ("company_id","required_at","id","project_id","grade");--> statement-breakpoint
DROP INDEX "top_up_orders_search_index";--> statement-breakpoint
ALTER TABLE "top_up_orders" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(reference)) STORED NOT NULL,
	ADD COLUMN "short_substrings" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(list_short_substrings(lower(reference)))) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "top_up_orders_short_search_index" ON "top_up_orders" USING gin ("short_substrings") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "top_up_orders_search_index" ON "top_up_orders" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
-- The planner has no statistics for a new column until its table is analysed.
ANALYZE "tasks", "projects", "top_up_orders";--> statement-breakpoint
ALTER INDEX "service_messages_search_index" RESET (fastupdate);--> statement-breakpoint
ALTER INDEX "service_messages_short_search_index" RESET (fastupdate);
