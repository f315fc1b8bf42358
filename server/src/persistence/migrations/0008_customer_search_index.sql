DROP INDEX "customers_by_text";--> statement-breakpoint
CREATE INDEX "customers_by_text" ON "customers" USING gin ("search" gin_trgm_ops) WITH (fastupdate=false);