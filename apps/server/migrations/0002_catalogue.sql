-- Room on each page lets a stock change stay there and skip the indexes.
ALTER TABLE products SET (fillfactor = 90);
--> statement-breakpoint
-- Index-only scans need a fresh visibility map.
ALTER TABLE listings SET (
  autovacuum_vacuum_scale_factor = 0.01,
  autovacuum_vacuum_insert_scale_factor = 0.01
);
--> statement-breakpoint
-- One index for each order. Each holds every filter, so passing over a listing reads no table row.
CREATE INDEX listings_by_age ON listings (country, category, product_id)
  INCLUDE (price, on_sale, in_stock, city, subcategory, condition);
--> statement-breakpoint
CREATE INDEX listings_by_price ON listings (country, category, price, product_id)
  INCLUDE (on_sale, in_stock, city, subcategory, condition);
--> statement-breakpoint
CREATE INDEX listings_by_rating ON listings (country, category, rating_rank, product_id)
  INCLUDE (price, on_sale, in_stock, city, subcategory, condition);
--> statement-breakpoint
CREATE INDEX listings_by_saving ON listings (country, category, saving, product_id)
  INCLUDE (city) WHERE on_sale AND in_stock;
--> statement-breakpoint
CREATE INDEX listings_by_seller ON listings (seller_id, product_id)
  INCLUDE (price, rating_rank, on_sale, in_stock, country, city, category, subcategory, condition);
--> statement-breakpoint
CREATE INDEX listings_seller_categories ON listings (seller_id, category) WHERE in_stock;
--> statement-breakpoint
-- Every search would have to read the pending list that fastupdate keeps.
CREATE INDEX listings_by_words ON listings USING gin (words) WITH (fastupdate = off);
--> statement-breakpoint

-- The caller holds these products' row locks. Words start with the country, so that a search reads
-- only its own country's part of the index, and shelves are words that start with '#'.
CREATE FUNCTION relist_products(ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM listings WHERE product_id = ANY (ids);
  INSERT INTO listings (
    product_id, seller_id, country, city, category, subcategory, condition, title_key,
    price, on_sale, in_stock, saving, rating_rank, words
  )
  SELECT
    p.id, p.seller_id, s.country, s.city, p.category, p.subcategory, p.condition, p.title_key,
    p.effective_price_minor,
    p.sale_price_minor IS NOT NULL,
    p.stock > 0,
    (p.price_minor - p.effective_price_minor) * 10000 / p.price_minor,
    p.rating_hundredths * 1000000 + least(p.rating_count, 999999),
    array_to_tsvector(ARRAY(
      SELECT s.country || word
      FROM unnest(p.search_words || ARRAY['#' || p.category, '#' || p.subcategory]) word
      WHERE word IS NOT NULL
    ))
  FROM products p JOIN sellers s ON s.id = p.seller_id
  WHERE p.id = ANY (ids) AND p.active AND s.status = 'verified';
END $$;
--> statement-breakpoint

-- A suspension under way cannot see the new products, so wait for it and read its outcome.
CREATE FUNCTION list_new_products() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM sellers WHERE id = ANY (ARRAY(SELECT DISTINCT seller_id FROM added))
    ORDER BY id FOR SHARE;
  PERFORM relist_products(ARRAY(SELECT id FROM added));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER list_new_products AFTER INSERT ON products
  REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION list_new_products();
--> statement-breakpoint

CREATE FUNCTION relist_product() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM relist_products(ARRAY[NEW.id]);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER relist_when_edited
  AFTER UPDATE OF category, subcategory, condition, price_minor, sale_price_minor, active,
    rating_sum, rating_count, title_key, search_words
  ON products FOR EACH ROW EXECUTE FUNCTION relist_product();
--> statement-breakpoint
CREATE TRIGGER relist_when_sold_out_or_restocked AFTER UPDATE OF stock ON products
  FOR EACH ROW WHEN ((OLD.stock > 0) <> (NEW.stock > 0)) EXECUTE FUNCTION relist_product();
--> statement-breakpoint

-- Locks in id order, as checkout does.
CREATE FUNCTION relist_seller() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM relist_products(ARRAY(
    SELECT id FROM products WHERE seller_id = NEW.id AND active ORDER BY id FOR NO KEY UPDATE
  ));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER relist_seller AFTER UPDATE OF status, country, city ON sellers FOR EACH ROW
  WHEN ((OLD.status, OLD.country, OLD.city) <> (NEW.status, NEW.country, NEW.city))
  EXECUTE FUNCTION relist_seller();
--> statement-breakpoint

CREATE FUNCTION record_listing_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO listing_changes (
    country, city, category, subcategory, condition, price, on_sale, in_stock, delta
  )
  SELECT country, city, category, subcategory, condition, price, on_sale, in_stock,
    CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  FROM changed;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_new_listings AFTER INSERT ON listings
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION record_listing_changes();
--> statement-breakpoint
CREATE TRIGGER record_removed_listings AFTER DELETE ON listings
  REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION record_listing_changes();
