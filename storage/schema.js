// Foreign keys are checked at commit, so one save may write its rows in any order.
const owner = (table) =>
  `TEXT NOT NULL REFERENCES ${table} ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED`
const SOURCE = `TEXT NOT NULL CHECK (source IN ('real', 'sim'))`

/**
 * Step n takes a database from version n to n + 1. A released step never changes: add another.
 * The declared types BOOLEAN, JSON_TEXT and DEGREES_TEXT tell tables.js how to convert a column.
 * Use no BLOB: in a browser, expo-sqlite gives each as a view of memory that the next row overwrites.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value JSON_TEXT);

  CREATE TABLE units (
    id TEXT PRIMARY KEY, transport TEXT NOT NULL, name TEXT NOT NULL, firmware TEXT, lastSeen TEXT
  );

  CREATE TABLE jobs (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, status TEXT NOT NULL,
    targetRateLph REAL NOT NULL, swathWidthM REAL NOT NULL,
    pattern TEXT NOT NULL, swathCount INTEGER NOT NULL,
    aLat REAL NOT NULL, aLon REAL NOT NULL, bLat REAL NOT NULL, bLon REAL NOT NULL,
    boundary JSON_TEXT, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  );

  CREATE TABLE progress (
    jobId ${owner('jobs')}, source ${SOURCE},
    currentSwath INTEGER NOT NULL, lineShiftM REAL NOT NULL,
    appliedAreaHa REAL NOT NULL, appliedLitres REAL NOT NULL, incomplete BOOLEAN NOT NULL,
    passCount INTEGER NOT NULL, runCount INTEGER NOT NULL, lastFlow JSON_TEXT,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (jobId, source)
  );

  CREATE TABLE coverage (
    jobId ${owner('jobs')}, source ${SOURCE}, seq INTEGER NOT NULL,
    logId ${owner('logs')}, passSeq INTEGER NOT NULL, swathIndex INTEGER NOT NULL,
    widthM REAL NOT NULL, dry BOOLEAN NOT NULL, startedAt TEXT NOT NULL, endedAt TEXT NOT NULL,
    points DEGREES_TEXT NOT NULL,
    PRIMARY KEY (jobId, source, seq)
  );
  CREATE INDEX coverageByLog ON coverage (logId);

  CREATE TABLE loads (
    id TEXT PRIMARY KEY, source ${SOURCE}, filledAt TEXT NOT NULL, endedAt TEXT,
    litres REAL NOT NULL, meteredLitres REAL NOT NULL, incomplete BOOLEAN NOT NULL,
    actualLitres REAL
  );

  CREATE TABLE passes (
    jobId ${owner('jobs')}, source ${SOURCE}, seq INTEGER NOT NULL,
    loadId TEXT REFERENCES loads ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    swathIndex INTEGER NOT NULL, startedAt TEXT NOT NULL,
    targetRateLph REAL NOT NULL, swathWidthM REAL NOT NULL,
    durationS REAL NOT NULL, litres REAL NOT NULL, lengthM REAL NOT NULL,
    areaHa REAL NOT NULL, dryAreaHa REAL NOT NULL,
    paintedS REAL NOT NULL, paintedLitres REAL NOT NULL, inToleranceS REAL NOT NULL,
    incomplete BOOLEAN NOT NULL, open BOOLEAN NOT NULL,
    PRIMARY KEY (jobId, source, seq)
  );

  CREATE TABLE snapshots (
    id TEXT PRIMARY KEY, jobId ${owner('jobs')}, source ${SOURCE}, takenAt TEXT NOT NULL,
    lat REAL, lon REAL, headingDeg REAL, swathIndex INTEGER NOT NULL,
    appliedAreaHa REAL NOT NULL, lineShiftM REAL NOT NULL, lastFlow JSON_TEXT
  );

  CREATE TABLE strips (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
    runwayHeadingDeg INTEGER, elevationFt REAL, note TEXT NOT NULL, simulated BOOLEAN NOT NULL
  );

  CREATE TABLE logs (
    id TEXT PRIMARY KEY, jobId ${owner('jobs')}, source ${SOURCE},
    startedAt TEXT NOT NULL, endedAt TEXT NOT NULL, durationS REAL NOT NULL,
    areaHa REAL NOT NULL, sampleCount INTEGER NOT NULL, open BOOLEAN NOT NULL
  );

  CREATE TABLE logSamples (
    logId ${owner('logs')}, seq INTEGER NOT NULL, t TEXT NOT NULL,
    lat REAL, lon REAL, altFt REAL, speedKn REAL, headingDeg REAL,
    fixQuality TEXT NOT NULL, flowLpm REAL NOT NULL, sprayOn BOOLEAN NOT NULL,
    PRIMARY KEY (logId, seq)
  ) WITHOUT ROWID;
  `,
]
