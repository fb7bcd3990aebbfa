-- Keeps uploads out of the write-ahead log, and so out of replicas and physical backups.
ALTER TABLE "media_chunks" SET UNLOGGED;--> statement-breakpoint
-- Ciphertext does not compress.
ALTER TABLE "media_chunks" ALTER COLUMN "ciphertext" SET STORAGE EXTERNAL;
