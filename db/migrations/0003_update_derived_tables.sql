INSERT INTO village_totals (village_key, archived, farmer_count, debtor_count, outstanding_paise)
SELECT village_key, archived, count(*), sum(balance_paise > 0), sum(max(balance_paise, 0))
FROM farmer_balances
GROUP BY village_key, archived;
--> statement-breakpoint
INSERT OR IGNORE INTO stale_aggregates (kind, key)
SELECT kind, record_id
FROM (
  SELECT 'farmerSearch' AS kind, record_id, keys FROM farmer_search_keys
  UNION ALL
  SELECT 'sessionSearch', record_id, keys FROM session_search_keys
)
WHERE keys GLOB '*aik*' OR keys GLOB '*dni*' OR keys GLOB '*bh*' OR keys GLOB '*[‘’]*';
