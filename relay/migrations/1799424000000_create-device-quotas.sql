-- Up Migration
CREATE TABLE device_quotas (
  device_id text PRIMARY KEY,
  date date NOT NULL,
  used integer NOT NULL DEFAULT 0 CHECK (used >= 0),
  bonus_granted integer NOT NULL DEFAULT 0 CHECK (bonus_granted >= 0),
  ads_watched integer NOT NULL DEFAULT 0 CHECK (ads_watched >= 0)
);

-- Down Migration
DROP TABLE device_quotas;
