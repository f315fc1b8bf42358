ALTER TABLE "jobs" ADD CONSTRAINT "jobs_customer" FOREIGN KEY ("shop_id","customer_id") REFERENCES "public"."customers"("shop_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_ticket" FOREIGN KEY ("shop_id","ticket_id") REFERENCES "public"."tickets"("shop_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "jobs_by_customer" ON "jobs" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "jobs_by_ticket" ON "jobs" USING btree ("ticket_id");