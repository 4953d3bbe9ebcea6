-- CreateTable
CREATE TABLE "KeyCheck" (
    "id" INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    "keyHash" TEXT NOT NULL
);

-- CreateTable
CREATE TABLE "User" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "emailHash" TEXT NOT NULL,
    "passwordHash" TEXT,
    "wrappedKey" TEXT NOT NULL,
    "sealedProfile" TEXT NOT NULL,
    "coupleId" TEXT,
    "packId" TEXT NOT NULL,
    "notificationsOn" BOOLEAN NOT NULL,
    "premiumUntil" REAL,
    "createdAt" REAL NOT NULL
);

-- CreateTable
CREATE TABLE "Session" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "tokenHash" TEXT NOT NULL,
    "userId" TEXT NOT NULL,
    "sealedName" TEXT NOT NULL,
    "createdAt" REAL NOT NULL,
    "lastUsedAt" REAL NOT NULL,
    CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "SignInCode" (
    "emailHash" TEXT NOT NULL PRIMARY KEY,
    "codeHash" TEXT NOT NULL,
    "triesLeft" INTEGER NOT NULL,
    "expiresAt" REAL NOT NULL
);

-- CreateTable
CREATE TABLE "PairingCode" (
    "codeHash" TEXT NOT NULL PRIMARY KEY,
    "ownerId" TEXT NOT NULL,
    "sealedCode" TEXT NOT NULL,
    "expiresAt" REAL NOT NULL,
    "coupleId" TEXT,
    "redeemed" BOOLEAN NOT NULL DEFAULT false,
    CONSTRAINT "PairingCode_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE,
    CONSTRAINT "PairingCode_coupleId_fkey" FOREIGN KEY ("coupleId") REFERENCES "Couple" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "SavedStatus" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "userId" TEXT NOT NULL,
    "clientId" TEXT NOT NULL,
    "sealedStatus" TEXT NOT NULL,
    CONSTRAINT "SavedStatus_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Couple" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "wrappedKey" TEXT NOT NULL,
    "timeZone" TEXT NOT NULL,
    "pairedAt" REAL NOT NULL,
    "nextMilestoneAt" REAL,
    "deleteAt" REAL
);

-- CreateTable
CREATE TABLE "Membership" (
    "coupleId" TEXT NOT NULL,
    "userId" TEXT NOT NULL,
    "sealedStatus" TEXT,
    "sealedName" TEXT,

    PRIMARY KEY ("coupleId", "userId"),
    CONSTRAINT "Membership_coupleId_fkey" FOREIGN KEY ("coupleId") REFERENCES "Couple" ("id") ON DELETE CASCADE ON UPDATE CASCADE,
    CONSTRAINT "Membership_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Ledger" (
    "coupleId" TEXT NOT NULL PRIMARY KEY,
    "tapCount" INTEGER NOT NULL,
    "streakLength" INTEGER NOT NULL,
    "streakEndDay" TEXT,
    "bestStreak" INTEGER NOT NULL,
    "partnersJson" TEXT NOT NULL,
    CONSTRAINT "Ledger_coupleId_fkey" FOREIGN KEY ("coupleId") REFERENCES "Couple" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Tap" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "coupleId" TEXT NOT NULL,
    "number" INTEGER NOT NULL,
    "senderId" TEXT NOT NULL,
    "clientId" TEXT NOT NULL,
    "kind" TEXT NOT NULL,
    "sentAt" REAL NOT NULL,
    "deliveredAt" REAL,
    "seenAt" REAL,
    CONSTRAINT "Tap_coupleId_senderId_fkey" FOREIGN KEY ("coupleId", "senderId") REFERENCES "Membership" ("coupleId", "userId") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "DayActivity" (
    "coupleId" TEXT NOT NULL,
    "userId" TEXT NOT NULL,
    "day" TEXT NOT NULL,
    "taps" INTEGER NOT NULL,
    "messages" INTEGER NOT NULL,

    PRIMARY KEY ("coupleId", "userId", "day"),
    CONSTRAINT "DayActivity_coupleId_userId_fkey" FOREIGN KEY ("coupleId", "userId") REFERENCES "Membership" ("coupleId", "userId") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Post" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "coupleId" TEXT NOT NULL,
    "authorId" TEXT NOT NULL,
    "type" TEXT NOT NULL,
    "clientId" TEXT,
    "sealedBody" TEXT NOT NULL,
    "at" REAL NOT NULL,
    CONSTRAINT "Post_coupleId_authorId_fkey" FOREIGN KEY ("coupleId", "authorId") REFERENCES "Membership" ("coupleId", "userId") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Memory" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "coupleId" TEXT NOT NULL,
    "authorId" TEXT NOT NULL,
    "clientId" TEXT NOT NULL,
    "sealedBody" TEXT NOT NULL,
    "date" TEXT NOT NULL,
    "photoId" TEXT,
    "createdAt" REAL NOT NULL,
    "updatedAt" REAL NOT NULL,
    CONSTRAINT "Memory_coupleId_authorId_fkey" FOREIGN KEY ("coupleId", "authorId") REFERENCES "Membership" ("coupleId", "userId") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Photo" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "coupleId" TEXT NOT NULL,
    "ownerId" TEXT NOT NULL,
    "bytes" INTEGER NOT NULL,
    "unusedSince" REAL,
    CONSTRAINT "Photo_coupleId_ownerId_fkey" FOREIGN KEY ("coupleId", "ownerId") REFERENCES "Membership" ("coupleId", "userId") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "FileRemoval" (
    "photoId" TEXT NOT NULL PRIMARY KEY,
    "dueAt" REAL NOT NULL
);

-- CreateTable
CREATE TABLE "Milestone" (
    "coupleId" TEXT NOT NULL,
    "kind" TEXT NOT NULL,
    "value" INTEGER NOT NULL,
    "reachedAt" REAL NOT NULL,

    PRIMARY KEY ("coupleId", "kind", "value"),
    CONSTRAINT "Milestone_coupleId_fkey" FOREIGN KEY ("coupleId") REFERENCES "Couple" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateIndex
CREATE UNIQUE INDEX "User_emailHash_key" ON "User"("emailHash");

-- CreateIndex
CREATE UNIQUE INDEX "Session_tokenHash_key" ON "Session"("tokenHash");

-- CreateIndex
CREATE INDEX "Session_userId_idx" ON "Session"("userId");

-- CreateIndex
CREATE INDEX "Session_lastUsedAt_idx" ON "Session"("lastUsedAt");

-- CreateIndex
CREATE INDEX "PairingCode_ownerId_idx" ON "PairingCode"("ownerId");

-- CreateIndex
CREATE INDEX "PairingCode_coupleId_idx" ON "PairingCode"("coupleId");

-- CreateIndex
CREATE INDEX "PairingCode_expiresAt_idx" ON "PairingCode"("expiresAt");

-- CreateIndex
CREATE UNIQUE INDEX "SavedStatus_userId_clientId_key" ON "SavedStatus"("userId", "clientId");

-- CreateIndex
CREATE INDEX "Couple_nextMilestoneAt_idx" ON "Couple"("nextMilestoneAt");

-- CreateIndex
CREATE INDEX "Couple_deleteAt_idx" ON "Couple"("deleteAt");

-- CreateIndex
CREATE INDEX "Membership_userId_idx" ON "Membership"("userId");

-- CreateIndex
CREATE INDEX "Tap_coupleId_senderId_sentAt_idx" ON "Tap"("coupleId", "senderId", "sentAt");

-- CreateIndex
CREATE INDEX "Tap_seenAt_senderId_number_idx" ON "Tap"("seenAt", "senderId", "number");

-- CreateIndex
CREATE UNIQUE INDEX "Tap_clientId_senderId_key" ON "Tap"("clientId", "senderId");

-- CreateIndex
CREATE INDEX "Post_coupleId_type_at_idx" ON "Post"("coupleId", "type", "at");

-- CreateIndex
CREATE UNIQUE INDEX "Post_coupleId_authorId_clientId_key" ON "Post"("coupleId", "authorId", "clientId");

-- CreateIndex
CREATE UNIQUE INDEX "Memory_photoId_key" ON "Memory"("photoId");

-- CreateIndex
CREATE INDEX "Memory_coupleId_date_idx" ON "Memory"("coupleId", "date");

-- CreateIndex
CREATE UNIQUE INDEX "Memory_coupleId_authorId_clientId_key" ON "Memory"("coupleId", "authorId", "clientId");

-- CreateIndex
CREATE INDEX "Photo_coupleId_ownerId_idx" ON "Photo"("coupleId", "ownerId");

-- CreateIndex
CREATE INDEX "Photo_unusedSince_idx" ON "Photo"("unusedSince");

