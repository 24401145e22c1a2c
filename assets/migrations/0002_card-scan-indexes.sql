CREATE INDEX "card_scans_front_ref_index" ON "card_scans" USING btree ("front_ref");--> statement-breakpoint
CREATE INDEX "card_scans_back_ref_index" ON "card_scans" USING btree ("back_ref");