INSERT INTO village_totals (village_key, archived, farmer_count, debtor_count, outstanding_paise)
SELECT village_key, archived, count(*), sum(balance_paise > 0), sum(max(balance_paise, 0))
FROM farmer_balances
GROUP BY village_key, archived;
