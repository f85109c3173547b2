CREATE VIRTUAL TABLE farmer_search_keys_fts USING fts5(keys, content = 'farmer_search_keys', content_rowid = 'row_id', tokenize = 'trigram');
--> statement-breakpoint
CREATE TRIGGER farmer_search_keys_insert AFTER INSERT ON farmer_search_keys BEGIN
  INSERT INTO farmer_search_keys_fts (rowid, keys) VALUES (new.row_id, new.keys);
END;
--> statement-breakpoint
CREATE TRIGGER farmer_search_keys_delete AFTER DELETE ON farmer_search_keys BEGIN
  INSERT INTO farmer_search_keys_fts (farmer_search_keys_fts, rowid, keys) VALUES ('delete', old.row_id, old.keys);
END;
--> statement-breakpoint
CREATE VIRTUAL TABLE session_search_keys_fts USING fts5(keys, content = 'session_search_keys', content_rowid = 'row_id', tokenize = 'trigram');
--> statement-breakpoint
CREATE TRIGGER session_search_keys_insert AFTER INSERT ON session_search_keys BEGIN
  INSERT INTO session_search_keys_fts (rowid, keys) VALUES (new.row_id, new.keys);
END;
--> statement-breakpoint
CREATE TRIGGER session_search_keys_delete AFTER DELETE ON session_search_keys BEGIN
  INSERT INTO session_search_keys_fts (session_search_keys_fts, rowid, keys) VALUES ('delete', old.row_id, old.keys);
END;
