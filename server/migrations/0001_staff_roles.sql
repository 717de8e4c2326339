ALTER TABLE "staff_members" ADD COLUMN "role" text DEFAULT 'inspector' NOT NULL;--> statement-breakpoint
-- A staff member without a role could use every page.
UPDATE "staff_members" SET "role" = 'administrator';
