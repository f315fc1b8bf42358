CREATE TABLE "address_regions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "address_regions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"credit" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"region_id" integer NOT NULL,
	"band" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"street" text NOT NULL,
	"house_number" text,
	"postcode" text,
	"town" text,
	"country" text
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_region_id_address_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."address_regions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_by_place" ON "addresses" USING btree ("band","lng");