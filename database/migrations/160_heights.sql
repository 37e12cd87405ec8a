-- The ground's heights, a row for each square degree, named by its south-west corner.
CREATE TABLE height_tiles (
  south smallint NOT NULL,
  west smallint NOT NULL,
  -- Gzip of 601 rows of 601 little-endian 16-bit metres, from the north-west corner.
  samples bytea NOT NULL,
  PRIMARY KEY (south, west)
);

-- They are compressed already.
ALTER TABLE height_tiles ALTER samples SET STORAGE EXTERNAL;
