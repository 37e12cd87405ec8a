-- What each file last said of a recall, under the id that its own spelling gives. An import applies only
-- what differs from that, so a repeat leaves the operator's edits alone.
CREATE TABLE recall_listings (
  id text PRIMARY KEY,
  -- Null once the operator has deleted the recall.
  recall_id text REFERENCES recalls ON DELETE SET NULL,
  maker text NOT NULL,
  title text,
  defect text NOT NULL,
  published_at date NOT NULL,
  periods jsonb NOT NULL,
  -- Null if no file is known to have said this: it then serves only to recognise the recall.
  imported_at timestamptz
);
CREATE INDEX ON recall_listings (recall_id);

INSERT INTO recall_listings (id, recall_id, maker, defect, published_at, periods)
SELECT id, id, maker, defect, published_at, (
  SELECT coalesce(jsonb_agg(jsonb_build_object(
    'modelName', model_name, 'productionFrom', production_from, 'productionTo', production_to)), '[]')
  FROM recall_periods WHERE recall_id = recalls.id)
FROM recalls;

-- Two files that spell a maker differently stored one recall twice. The first stays, and the other's id
-- lives on as its listing, since phones keep statuses by either.
CREATE TEMPORARY TABLE recall_facts ON COMMIT DROP AS
SELECT id, maker, published_at, given_at,
  regexp_replace(lower(normalize(defect, NFKC)), '[^0-9a-z가-힣]', '', 'g') AS defect,
  array(
    SELECT regexp_replace(lower(model_name), '[^0-9a-z가-힣]', '', 'g')
    FROM recall_periods WHERE recall_id = recalls.id) AS models
FROM recalls;

CREATE TEMPORARY TABLE recall_twins ON COMMIT DROP AS
SELECT DISTINCT ON (twin.id) twin.id, kept.id AS kept_id
FROM recall_facts twin
JOIN recall_facts kept ON kept.published_at = twin.published_at AND kept.defect = twin.defect AND kept.models && twin.models
WHERE (kept.maker, kept.given_at) <> (twin.maker, twin.given_at) AND (kept.given_at, kept.id) < (twin.given_at, twin.id)
ORDER BY twin.id, kept.given_at, kept.id;
DELETE FROM recall_twins WHERE kept_id IN (SELECT id FROM recall_twins);

INSERT INTO recall_periods
SELECT kept_id, model_name, production_from, production_to FROM recall_periods JOIN recall_twins ON id = recall_id
EXCEPT SELECT * FROM recall_periods;
UPDATE recall_listings SET recall_id = kept_id FROM recall_twins twin WHERE twin.id = recall_id;
UPDATE alerts SET target_id = kept_id FROM recall_twins twin WHERE type = 'recall' AND twin.id = target_id;
DELETE FROM recalls WHERE id IN (SELECT id FROM recall_twins);
