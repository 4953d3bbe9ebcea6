-- AlterTable
ALTER TABLE `Tap` RENAME COLUMN `number` TO `seq`;

-- AlterTable
ALTER TABLE `User` ADD COLUMN `deletedAt` DOUBLE NULL,
    ADD COLUMN `mailAlerts` BOOLEAN NOT NULL DEFAULT false;

-- AlterTable
ALTER TABLE `SignInCode` DROP PRIMARY KEY,
    ADD PRIMARY KEY (`emailHash`, `codeHash`);

-- AlterTable
ALTER TABLE `Membership` ADD COLUMN `announcedSeq` INTEGER NOT NULL DEFAULT 0,
    ADD COLUMN `endedIt` BOOLEAN NULL,
    ADD COLUMN `leftAt` DOUBLE NULL,
    ADD COLUMN `readSeq` INTEGER NOT NULL DEFAULT 0,
    ADD COLUMN `receivedSeq` INTEGER NOT NULL DEFAULT 0,
    ADD COLUMN `statusClearedAt` DOUBLE NULL;

-- AlterTable
ALTER TABLE `Ledger` ADD COLUMN `recentDaysJson` MEDIUMTEXT NULL,
    ADD COLUMN `seq` INTEGER NOT NULL DEFAULT 0;

-- AlterTable
ALTER TABLE `Post` ADD COLUMN `seq` INTEGER NOT NULL DEFAULT 0;

-- AlterTable
ALTER TABLE `Memory` ADD COLUMN `editsJson` MEDIUMTEXT NULL,
    ADD COLUMN `seq` INTEGER NOT NULL DEFAULT 0;

-- AlterTable
ALTER TABLE `Photo` ADD COLUMN `clientId` VARCHAR(191) NULL;

-- AlterTable
ALTER TABLE `Milestone` ADD COLUMN `seq` INTEGER NOT NULL DEFAULT 0;

-- CreateTable
CREATE TABLE `MailAlert` (
    `userId` VARCHAR(191) NOT NULL,
    `mailedAt` DOUBLE NOT NULL,
    `opened` BOOLEAN NOT NULL,
    `remindedFor` DOUBLE NULL,

    PRIMARY KEY (`userId`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `RemovedMemory` (
    `id` VARCHAR(191) NOT NULL,
    `coupleId` VARCHAR(191) NOT NULL,
    `authorId` VARCHAR(191) NOT NULL,
    `clientId` VARCHAR(191) NOT NULL,
    `seq` INTEGER NOT NULL,

    INDEX `RemovedMemory_coupleId_seq_idx`(`coupleId`, `seq`),
    UNIQUE INDEX `RemovedMemory_coupleId_authorId_clientId_key`(`coupleId`, `authorId`, `clientId`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `AppliedWrite` (
    `coupleId` VARCHAR(191) NOT NULL,
    `userId` VARCHAR(191) NOT NULL,
    `clientId` VARCHAR(191) NOT NULL,
    `at` DOUBLE NOT NULL,

    PRIMARY KEY (`coupleId`, `userId`, `clientId`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateIndex
CREATE INDEX `User_mailAlerts_idx` ON `User`(`mailAlerts`);

-- CreateIndex
CREATE INDEX `User_deletedAt_idx` ON `User`(`deletedAt`);

-- CreateIndex
CREATE INDEX `Membership_leftAt_idx` ON `Membership`(`leftAt`);

-- CreateIndex
CREATE INDEX `Tap_coupleId_seq_idx` ON `Tap`(`coupleId`, `seq`);

-- CreateIndex
CREATE INDEX `Post_coupleId_seq_idx` ON `Post`(`coupleId`, `seq`);

-- CreateIndex
CREATE INDEX `Memory_coupleId_seq_idx` ON `Memory`(`coupleId`, `seq`);

-- CreateIndex
CREATE UNIQUE INDEX `Photo_coupleId_ownerId_clientId_key` ON `Photo`(`coupleId`, `ownerId`, `clientId`);

-- AddForeignKey
ALTER TABLE `MailAlert` ADD CONSTRAINT `MailAlert_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `RemovedMemory` ADD CONSTRAINT `RemovedMemory_coupleId_authorId_fkey` FOREIGN KEY (`coupleId`, `authorId`) REFERENCES `Membership`(`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `AppliedWrite` ADD CONSTRAINT `AppliedWrite_coupleId_userId_fkey` FOREIGN KEY (`coupleId`, `userId`) REFERENCES `Membership`(`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE;

-- RenameIndex
ALTER TABLE `Tap` RENAME INDEX `Tap_seenAt_senderId_number_idx` TO `Tap_seenAt_senderId_seq_idx`;

-- Number each couple's entries by time. Taps that were not seen come last, so that they alone are unread.
CREATE TABLE _numbering (
    id VARCHAR(191) NOT NULL PRIMARY KEY,
    coupleId VARCHAR(191) NOT NULL,
    waiting INTEGER NOT NULL,
    seq INTEGER NOT NULL
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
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
