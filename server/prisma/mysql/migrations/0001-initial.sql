-- CreateTable
CREATE TABLE `KeyCheck` (
    `id` INTEGER NOT NULL,
    `keyHash` VARCHAR(191) NOT NULL,

    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `User` (
    `id` VARCHAR(191) NOT NULL,
    `emailHash` VARCHAR(191) NOT NULL,
    `passwordHash` VARCHAR(191) NULL,
    `wrappedKey` VARCHAR(191) NOT NULL,
    `sealedProfile` MEDIUMTEXT NOT NULL,
    `coupleId` VARCHAR(191) NULL,
    `packId` VARCHAR(191) NOT NULL,
    `notificationsOn` BOOLEAN NOT NULL,
    `premiumUntil` DOUBLE NULL,
    `createdAt` DOUBLE NOT NULL,

    UNIQUE INDEX `User_emailHash_key`(`emailHash`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Session` (
    `id` VARCHAR(191) NOT NULL,
    `tokenHash` VARCHAR(191) NOT NULL,
    `userId` VARCHAR(191) NOT NULL,
    `sealedName` MEDIUMTEXT NOT NULL,
    `createdAt` DOUBLE NOT NULL,
    `lastUsedAt` DOUBLE NOT NULL,

    UNIQUE INDEX `Session_tokenHash_key`(`tokenHash`),
    INDEX `Session_userId_idx`(`userId`),
    INDEX `Session_lastUsedAt_idx`(`lastUsedAt`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `SignInCode` (
    `emailHash` VARCHAR(191) NOT NULL,
    `codeHash` VARCHAR(191) NOT NULL,
    `triesLeft` INTEGER NOT NULL,
    `expiresAt` DOUBLE NOT NULL,

    PRIMARY KEY (`emailHash`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `PairingCode` (
    `codeHash` VARCHAR(191) NOT NULL,
    `ownerId` VARCHAR(191) NOT NULL,
    `sealedCode` MEDIUMTEXT NOT NULL,
    `expiresAt` DOUBLE NOT NULL,
    `coupleId` VARCHAR(191) NULL,
    `redeemed` BOOLEAN NOT NULL DEFAULT false,

    INDEX `PairingCode_ownerId_idx`(`ownerId`),
    INDEX `PairingCode_coupleId_idx`(`coupleId`),
    INDEX `PairingCode_expiresAt_idx`(`expiresAt`),
    PRIMARY KEY (`codeHash`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `SavedStatus` (
    `id` VARCHAR(191) NOT NULL,
    `userId` VARCHAR(191) NOT NULL,
    `clientId` VARCHAR(191) NOT NULL,
    `sealedStatus` MEDIUMTEXT NOT NULL,

    UNIQUE INDEX `SavedStatus_userId_clientId_key`(`userId`, `clientId`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Couple` (
    `id` VARCHAR(191) NOT NULL,
    `wrappedKey` VARCHAR(191) NOT NULL,
    `timeZone` VARCHAR(191) NOT NULL,
    `pairedAt` DOUBLE NOT NULL,
    `nextMilestoneAt` DOUBLE NULL,
    `deleteAt` DOUBLE NULL,

    INDEX `Couple_nextMilestoneAt_idx`(`nextMilestoneAt`),
    INDEX `Couple_deleteAt_idx`(`deleteAt`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Membership` (
    `coupleId` VARCHAR(191) NOT NULL,
    `userId` VARCHAR(191) NOT NULL,
    `sealedStatus` MEDIUMTEXT NULL,
    `sealedName` MEDIUMTEXT NULL,

    INDEX `Membership_userId_idx`(`userId`),
    PRIMARY KEY (`coupleId`, `userId`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Ledger` (
    `coupleId` VARCHAR(191) NOT NULL,
    `tapCount` INTEGER NOT NULL,
    `streakLength` INTEGER NOT NULL,
    `streakEndDay` VARCHAR(191) NULL,
    `bestStreak` INTEGER NOT NULL,
    `partnersJson` MEDIUMTEXT NOT NULL,

    PRIMARY KEY (`coupleId`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Tap` (
    `id` VARCHAR(191) NOT NULL,
    `coupleId` VARCHAR(191) NOT NULL,
    `number` INTEGER NOT NULL,
    `senderId` VARCHAR(191) NOT NULL,
    `clientId` VARCHAR(191) NOT NULL,
    `kind` VARCHAR(191) NOT NULL,
    `sentAt` DOUBLE NOT NULL,
    `deliveredAt` DOUBLE NULL,
    `seenAt` DOUBLE NULL,

    INDEX `Tap_coupleId_senderId_sentAt_idx`(`coupleId`, `senderId`, `sentAt`),
    INDEX `Tap_seenAt_senderId_number_idx`(`seenAt`, `senderId`, `number`),
    UNIQUE INDEX `Tap_clientId_senderId_key`(`clientId`, `senderId`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `DayActivity` (
    `coupleId` VARCHAR(191) NOT NULL,
    `userId` VARCHAR(191) NOT NULL,
    `day` VARCHAR(191) NOT NULL,
    `taps` INTEGER NOT NULL,
    `messages` INTEGER NOT NULL,

    PRIMARY KEY (`coupleId`, `userId`, `day`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Post` (
    `id` VARCHAR(191) NOT NULL,
    `coupleId` VARCHAR(191) NOT NULL,
    `authorId` VARCHAR(191) NOT NULL,
    `type` VARCHAR(191) NOT NULL,
    `clientId` VARCHAR(191) NULL,
    `sealedBody` MEDIUMTEXT NOT NULL,
    `at` DOUBLE NOT NULL,

    INDEX `Post_coupleId_type_at_idx`(`coupleId`, `type`, `at`),
    UNIQUE INDEX `Post_coupleId_authorId_clientId_key`(`coupleId`, `authorId`, `clientId`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Memory` (
    `id` VARCHAR(191) NOT NULL,
    `coupleId` VARCHAR(191) NOT NULL,
    `authorId` VARCHAR(191) NOT NULL,
    `clientId` VARCHAR(191) NOT NULL,
    `sealedBody` MEDIUMTEXT NOT NULL,
    `date` VARCHAR(191) NOT NULL,
    `photoId` VARCHAR(191) NULL,
    `createdAt` DOUBLE NOT NULL,
    `updatedAt` DOUBLE NOT NULL,

    UNIQUE INDEX `Memory_photoId_key`(`photoId`),
    INDEX `Memory_coupleId_date_idx`(`coupleId`, `date`),
    UNIQUE INDEX `Memory_coupleId_authorId_clientId_key`(`coupleId`, `authorId`, `clientId`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Photo` (
    `id` VARCHAR(191) NOT NULL,
    `coupleId` VARCHAR(191) NOT NULL,
    `ownerId` VARCHAR(191) NOT NULL,
    `bytes` INTEGER NOT NULL,
    `unusedSince` DOUBLE NULL,

    INDEX `Photo_coupleId_ownerId_idx`(`coupleId`, `ownerId`),
    INDEX `Photo_unusedSince_idx`(`unusedSince`),
    PRIMARY KEY (`id`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `FileRemoval` (
    `photoId` VARCHAR(191) NOT NULL,
    `dueAt` DOUBLE NOT NULL,

    PRIMARY KEY (`photoId`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- CreateTable
CREATE TABLE `Milestone` (
    `coupleId` VARCHAR(191) NOT NULL,
    `kind` VARCHAR(191) NOT NULL,
    `value` INTEGER NOT NULL,
    `reachedAt` DOUBLE NOT NULL,

    PRIMARY KEY (`coupleId`, `kind`, `value`)
) DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- AddForeignKey
ALTER TABLE `Session` ADD CONSTRAINT `Session_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `PairingCode` ADD CONSTRAINT `PairingCode_ownerId_fkey` FOREIGN KEY (`ownerId`) REFERENCES `User`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `PairingCode` ADD CONSTRAINT `PairingCode_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `SavedStatus` ADD CONSTRAINT `SavedStatus_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Membership` ADD CONSTRAINT `Membership_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Membership` ADD CONSTRAINT `Membership_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Ledger` ADD CONSTRAINT `Ledger_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Tap` ADD CONSTRAINT `Tap_coupleId_senderId_fkey` FOREIGN KEY (`coupleId`, `senderId`) REFERENCES `Membership`(`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `DayActivity` ADD CONSTRAINT `DayActivity_coupleId_userId_fkey` FOREIGN KEY (`coupleId`, `userId`) REFERENCES `Membership`(`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Post` ADD CONSTRAINT `Post_coupleId_authorId_fkey` FOREIGN KEY (`coupleId`, `authorId`) REFERENCES `Membership`(`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Memory` ADD CONSTRAINT `Memory_coupleId_authorId_fkey` FOREIGN KEY (`coupleId`, `authorId`) REFERENCES `Membership`(`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Photo` ADD CONSTRAINT `Photo_coupleId_ownerId_fkey` FOREIGN KEY (`coupleId`, `ownerId`) REFERENCES `Membership`(`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE `Milestone` ADD CONSTRAINT `Milestone_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple`(`id`) ON DELETE CASCADE ON UPDATE CASCADE;

