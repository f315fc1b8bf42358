-- Every upload rewrites a row in each of these. Free space on the page lets that happen in place.
ALTER TABLE "shifts" SET (fillfactor = 50);--> statement-breakpoint
ALTER TABLE "technician_locks" SET (fillfactor = 50);
