/** Applied in order; `PRAGMA user_version` counts those done. A released one never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE installs (
    pk INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    secretHash BLOB NOT NULL,
    platform TEXT NOT NULL,
    pushToken TEXT UNIQUE,
    phoneZone TEXT NOT NULL,
    hour12 INTEGER NOT NULL,
    temp TEXT NOT NULL,
    speed TEXT NOT NULL,
    distance TEXT NOT NULL,
    categories TEXT NOT NULL,
    tier TEXT NOT NULL DEFAULT 'free',
    tierExpiresAt INTEGER,
    verifyAt INTEGER,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX installsToVerify ON installs (verifyAt) WHERE verifyAt IS NOT NULL;

  -- What each phone last sent. Places and alerts below are derived from it.
  CREATE TABLE installStates (
    install INTEGER PRIMARY KEY REFERENCES installs ON DELETE CASCADE,
    json TEXT NOT NULL
  );

  CREATE TABLE places (
    pk INTEGER PRIMARY KEY AUTOINCREMENT,
    install INTEGER NOT NULL REFERENCES installs ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    active INTEGER NOT NULL,
    cell TEXT,
    timeZone TEXT,
    forecastZone TEXT,
    movedFromZone TEXT,
    resolveAt INTEGER NOT NULL DEFAULT 0,
    UNIQUE (install, id)
  );
  CREATE INDEX placesByPosition ON places (lat, lon);
  CREATE INDEX placesByCell ON places (cell);
  CREATE INDEX placesToResolve ON places (resolveAt);

  CREATE TABLE placeZones (
    zone TEXT NOT NULL,
    place INTEGER NOT NULL REFERENCES places ON DELETE CASCADE,
    PRIMARY KEY (zone, place)
  ) WITHOUT ROWID;
  CREATE INDEX zonesByPlace ON placeZones (place);

  -- Places that have yet to be compared with the hazards already running.
  CREATE TABLE unmatchedPlaces (place INTEGER PRIMARY KEY REFERENCES places ON DELETE CASCADE);

  -- Stored in cell order, so that a check reads and writes each cell's alerts in one or two pages.
  -- The cell is '' while an alert is off or suspended, or its place has no forecast.
  CREATE TABLE alerts (
    cell TEXT NOT NULL,
    install INTEGER NOT NULL REFERENCES installs ON DELETE CASCADE,
    slot INTEGER NOT NULL,
    type TEXT NOT NULL,
    threshold REAL NOT NULL,
    windowHours INTEGER NOT NULL,
    state TEXT NOT NULL,
    id TEXT NOT NULL,
    place INTEGER NOT NULL,
    watched INTEGER NOT NULL,
    quietStart TEXT,
    quietEnd TEXT,
    dueAt INTEGER,
    triggeredAt INTEGER,
    event INTEGER,
    PRIMARY KEY (cell, install, slot)
  ) WITHOUT ROWID;
  CREATE INDEX alertsByInstall ON alerts (install, id);
  CREATE INDEX alertsDue ON alerts (dueAt) WHERE dueAt IS NOT NULL;

  CREATE TABLE cells (
    cell TEXT PRIMARY KEY,
    issuedAt INTEGER NOT NULL,
    checkedAt INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE hazardMessages (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    event TEXT NOT NULL,
    hazardKey TEXT NOT NULL,
    unlistedAt INTEGER,
    json TEXT NOT NULL
  );
  CREATE INDEX messagesByHazard ON hazardMessages (hazardKey);
  CREATE INDEX messagesByUnlisting ON hazardMessages (unlistedAt);

  -- The gravest that a place had been told of a hazard, as of each message that covered it.
  CREATE TABLE hazardsTold (
    message INTEGER NOT NULL,
    place INTEGER NOT NULL,
    severity INTEGER NOT NULL,
    threat INTEGER NOT NULL,
    PRIMARY KEY (message, place)
  ) WITHOUT ROWID;

  -- History and outbox in one: an event is waiting to be pushed while it has a deliverAt.
  CREATE TABLE events (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    install INTEGER NOT NULL REFERENCES installs ON DELETE CASCADE,
    kind TEXT NOT NULL,
    refId TEXT NOT NULL,
    locationId TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    sentAt INTEGER NOT NULL,
    hour INTEGER,
    usefulUntil INTEGER NOT NULL,
    message INTEGER,
    attempts INTEGER NOT NULL DEFAULT 0,
    pushed INTEGER NOT NULL DEFAULT 0,
    deliverAt INTEGER
  );
  CREATE INDEX eventsByInstall ON events (install);
  CREATE INDEX outbox ON events (kind, deliverAt) WHERE deliverAt IS NOT NULL;

  CREATE TABLE checks (name TEXT PRIMARY KEY, succeededAt INTEGER NOT NULL) WITHOUT ROWID;
  `,
];
