-- Writing an entry is the only way to move a balance. The upsert locks the balance row, so entries
-- for one holder queue up, and each is stamped with its place in line and the balance after it.
CREATE FUNCTION post_points_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO points_balances AS held (user_id, country, earned, spent, entry_count)
  VALUES (
    NEW.user_id,
    NEW.country,
    CASE WHEN NEW.effect IN ('earn', 'reverse') THEN NEW.delta ELSE 0 END,
    CASE WHEN NEW.effect IN ('spend', 'return') THEN -NEW.delta ELSE 0 END,
    1
  )
  ON CONFLICT (user_id, country) DO UPDATE SET
    earned = held.earned + excluded.earned,
    spent = held.spent + excluded.spent,
    entry_count = held.entry_count + 1
  RETURNING held.earned - held.spent, held.entry_count INTO NEW.balance_after, NEW.position;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER post_entry BEFORE INSERT ON points_entries
FOR EACH ROW EXECUTE FUNCTION post_points_entry();
--> statement-breakpoint
CREATE FUNCTION post_wallet_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO wallet_balances AS held (user_id, country, balance_minor, entry_count)
  VALUES (NEW.user_id, NEW.country, NEW.delta_minor, 1)
  ON CONFLICT (user_id, country) DO UPDATE SET
    balance_minor = held.balance_minor + excluded.balance_minor,
    entry_count = held.entry_count + 1
  RETURNING held.balance_minor, held.entry_count INTO NEW.balance_after_minor, NEW.position;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER post_entry BEFORE INSERT ON wallet_entries
FOR EACH ROW EXECUTE FUNCTION post_wallet_entry();
--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON points_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
