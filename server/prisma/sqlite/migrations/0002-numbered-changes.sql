-- AlterTable
ALTER TABLE "Tap" RENAME COLUMN "number" TO "seq";

-- DropIndex
DROP INDEX "Photo_coupleId_ownerId_idx";

-- AlterTable
ALTER TABLE "Photo" ADD COLUMN "clientId" TEXT;

-- CreateTable
CREATE TABLE "MailAlert" (
    "userId" TEXT NOT NULL PRIMARY KEY,
    "mailedAt" REAL NOT NULL,
    "opened" BOOLEAN NOT NULL,
    "remindedFor" REAL,
    CONSTRAINT "MailAlert_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "RemovedMemory" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "coupleId" TEXT NOT NULL,
    "authorId" TEXT NOT NULL,
    "clientId" TEXT NOT NULL,
    "seq" INTEGER NOT NULL,
    CONSTRAINT "RemovedMemory_coupleId_authorId_fkey" FOREIGN KEY ("coupleId", "authorId") REFERENCES "Membership" ("coupleId", "userId") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "AppliedWrite" (
    "coupleId" TEXT NOT NULL,
    "userId" TEXT NOT NULL,
    "clientId" TEXT NOT NULL,
    "at" REAL NOT NULL,

    PRIMARY KEY ("coupleId", "userId", "clientId"),
    CONSTRAINT "AppliedWrite_coupleId_userId_fkey" FOREIGN KEY ("coupleId", "userId") REFERENCES "Membership" ("coupleId", "userId") ON DELETE CASCADE ON UPDATE CASCADE
);

-- AlterTable
ALTER TABLE "User" ADD COLUMN "mailAlerts" BOOLEAN NOT NULL DEFAULT false;
ALTER TABLE "User" ADD COLUMN "deletedAt" REAL;
CREATE INDEX "User_mailAlerts_idx" ON "User"("mailAlerts");
CREATE INDEX "User_deletedAt_idx" ON "User"("deletedAt");

CREATE TABLE "new_SignInCode" (
    "emailHash" TEXT NOT NULL,
    "codeHash" TEXT NOT NULL,
    "triesLeft" INTEGER NOT NULL,
    "expiresAt" REAL NOT NULL,

    PRIMARY KEY ("emailHash", "codeHash")
);
INSERT INTO "new_SignInCode" ("codeHash", "emailHash", "expiresAt", "triesLeft") SELECT "codeHash", "emailHash", "expiresAt", "triesLeft" FROM "SignInCode";
DROP TABLE "SignInCode";
ALTER TABLE "new_SignInCode" RENAME TO "SignInCode";

ALTER TABLE "Membership" ADD COLUMN "statusClearedAt" REAL;
ALTER TABLE "Membership" ADD COLUMN "endedIt" BOOLEAN;
ALTER TABLE "Membership" ADD COLUMN "leftAt" REAL;
ALTER TABLE "Membership" ADD COLUMN "receivedSeq" INTEGER NOT NULL DEFAULT 0;
ALTER TABLE "Membership" ADD COLUMN "announcedSeq" INTEGER NOT NULL DEFAULT 0;
ALTER TABLE "Membership" ADD COLUMN "readSeq" INTEGER NOT NULL DEFAULT 0;
CREATE INDEX "Membership_leftAt_idx" ON "Membership"("leftAt");

ALTER TABLE "Ledger" ADD COLUMN "seq" INTEGER NOT NULL DEFAULT 0;
ALTER TABLE "Ledger" ADD COLUMN "recentDaysJson" TEXT;

ALTER TABLE "Post" ADD COLUMN "seq" INTEGER NOT NULL DEFAULT 0;
CREATE INDEX "Post_coupleId_seq_idx" ON "Post"("coupleId", "seq");

ALTER TABLE "Memory" ADD COLUMN "editsJson" TEXT;
ALTER TABLE "Memory" ADD COLUMN "seq" INTEGER NOT NULL DEFAULT 0;
CREATE INDEX "Memory_coupleId_seq_idx" ON "Memory"("coupleId", "seq");

ALTER TABLE "Milestone" ADD COLUMN "seq" INTEGER NOT NULL DEFAULT 0;

-- CreateIndex
CREATE INDEX "RemovedMemory_coupleId_seq_idx" ON "RemovedMemory"("coupleId", "seq");

-- CreateIndex
CREATE UNIQUE INDEX "RemovedMemory_coupleId_authorId_clientId_key" ON "RemovedMemory"("coupleId", "authorId", "clientId");

-- CreateIndex
CREATE INDEX "Tap_coupleId_seq_idx" ON "Tap"("coupleId", "seq");

-- CreateIndex
CREATE UNIQUE INDEX "Photo_coupleId_ownerId_clientId_key" ON "Photo"("coupleId", "ownerId", "clientId");

-- RedefineIndex
DROP INDEX "Tap_seenAt_senderId_number_idx";
CREATE INDEX "Tap_seenAt_senderId_seq_idx" ON "Tap"("seenAt", "senderId", "seq");

-- Number each couple's entries by time. Taps that were not seen come last, so that they alone are unread.
CREATE TABLE _numbering (
    id VARCHAR(191) NOT NULL PRIMARY KEY,
    coupleId VARCHAR(191) NOT NULL,
    waiting INTEGER NOT NULL,
    seq INTEGER NOT NULL
);
CREATE INDEX _numbering_couple ON _numbering(coupleId, waiting);

INSERT INTO _numbering
SELECT id, coupleId, waiting, ROW_NUMBER() OVER (PARTITION BY coupleId ORDER BY waiting, place, id) FROM (
    SELECT id, coupleId, (seenAt IS NULL) + (deliveredAt IS NULL) AS waiting,
        CASE WHEN seenAt IS NULL THEN seq ELSE sentAt END AS place FROM Tap
    UNION ALL SELECT id, coupleId, 0, at FROM Post
    UNION ALL SELECT id, coupleId, 0, createdAt FROM Memory
    UNION ALL SELECT CONCAT(coupleId, kind, value), coupleId, 0, reachedAt FROM Milestone
) entries;

UPDATE Tap SET seq = (SELECT n.seq FROM _numbering n WHERE n.id = Tap.id);
UPDATE Post SET seq = (SELECT n.seq FROM _numbering n WHERE n.id = Post.id);
UPDATE Memory SET seq = (SELECT n.seq FROM _numbering n WHERE n.id = Memory.id);
UPDATE Milestone SET seq = (SELECT n.seq FROM _numbering n WHERE n.id = CONCAT(Milestone.coupleId, kind, value));
UPDATE Ledger SET seq = (SELECT COUNT(*) FROM _numbering n WHERE n.coupleId = Ledger.coupleId);
UPDATE Membership SET
    readSeq = (SELECT COUNT(*) FROM _numbering n WHERE n.coupleId = Membership.coupleId AND waiting = 0),
    receivedSeq = (SELECT COUNT(*) FROM _numbering n WHERE n.coupleId = Membership.coupleId AND waiting < 2);
UPDATE Membership SET announcedSeq = receivedSeq;
DROP TABLE _numbering;
