CREATE TABLE `Couple` (
  `id` varchar(191) NOT NULL,
  `wrappedKey` varchar(191) NOT NULL,
  `timeZone` varchar(191) NOT NULL,
  `pairedAt` double NOT NULL,
  `nextMilestoneAt` double DEFAULT NULL,
  `deleteAt` double DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `Couple_nextMilestoneAt_idx` (`nextMilestoneAt`),
  KEY `Couple_deleteAt_idx` (`deleteAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Couple` VALUES
('02c31692c0c11155415b','Ab99tKgsoqx7GWUFqOHLMpFPIwsxyew61r5tsbm2X8JAmz57eCAXayQziurOoQ3u6+YGjSjiT6qYtzNEsQ==','Europe/Lisbon',1799236801363,1801915201363,NULL),
('02d9cbd8929f09da940d','AU4q8lh7M6FHm7sG3w/aLhDfKYIPwCEgQEWNThe7QT/zKMlmLZ0AxPBc7CMY4P/L/MCA24147d6wUpA1dQ==','Europe/Lisbon',1799236801186,NULL,1801828801317);
CREATE TABLE `DayActivity` (
  `coupleId` varchar(191) NOT NULL,
  `userId` varchar(191) NOT NULL,
  `day` varchar(191) NOT NULL,
  `taps` int(11) NOT NULL,
  `messages` int(11) NOT NULL,
  PRIMARY KEY (`coupleId`,`userId`,`day`),
  CONSTRAINT `DayActivity_coupleId_userId_fkey` FOREIGN KEY (`coupleId`, `userId`) REFERENCES `Membership` (`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `DayActivity` VALUES
('02c31692c0c11155415b','659c97fd6bcd88d35951','2027-01-14',1,1),
('02c31692c0c11155415b','c7cc574c3c0483e42969','2027-01-14',1,0),
('02d9cbd8929f09da940d','659c97fd6bcd88d35951','2027-01-06',1,0),
('02d9cbd8929f09da940d','c7cc574c3c0483e42969','2027-01-06',0,1);
CREATE TABLE `FileRemoval` (
  `photoId` varchar(191) NOT NULL,
  `dueAt` double NOT NULL,
  PRIMARY KEY (`photoId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `KeyCheck` (
  `id` int(11) NOT NULL,
  `keyHash` varchar(191) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `KeyCheck` VALUES
(1,'c1ec8079c3fc7a47fca491382511438ccc3b8d60d3ff7bc9a69c4c45ffc1c5df');
CREATE TABLE `Ledger` (
  `coupleId` varchar(191) NOT NULL,
  `tapCount` int(11) NOT NULL,
  `streakLength` int(11) NOT NULL,
  `streakEndDay` varchar(191) DEFAULT NULL,
  `bestStreak` int(11) NOT NULL,
  `partnersJson` mediumtext NOT NULL,
  PRIMARY KEY (`coupleId`),
  CONSTRAINT `Ledger_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple` (`id`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Ledger` VALUES
('02c31692c0c11155415b',4,1,'2027-01-14',1,'[{\"userId\":\"c7cc574c3c0483e42969\",\"lastActiveDay\":\"2027-01-14\",\"furtherTaps\":0,\"lastTapId\":\"01a2ee26-f9ec-70db-a77f-7afffdc250a2\",\"arrivals\":[1799928002407]},{\"userId\":\"659c97fd6bcd88d35951\",\"lastActiveDay\":\"2027-01-14\",\"furtherTaps\":2,\"lastTapId\":\"01a2ee26-fa34-7743-9902-d3b2dcc97331\",\"arrivals\":[1799928002438,1799928002460,1799928002481]}]');
CREATE TABLE `Membership` (
  `coupleId` varchar(191) NOT NULL,
  `userId` varchar(191) NOT NULL,
  `sealedStatus` mediumtext DEFAULT NULL,
  `sealedName` mediumtext DEFAULT NULL,
  PRIMARY KEY (`coupleId`,`userId`),
  KEY `Membership_userId_idx` (`userId`),
  CONSTRAINT `Membership_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple` (`id`) ON DELETE CASCADE ON UPDATE CASCADE,
  CONSTRAINT `Membership_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User` (`id`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Membership` VALUES
('02c31692c0c11155415b','659c97fd6bcd88d35951','AfNntOzVsVyggBqbLOuU+Hvq6DqblJ7h+MpBYSD/KumgnxmnDECHFdg+Qf+ZVqoMe9Nph7vylheNHWQZsJhqOuf9Uw1mjUm88DZztwBS+0XYTl3b9rnSZFc97hxrOxODUpZxn9ES+EF7oU+0Gg==',NULL),
('02c31692c0c11155415b','c7cc574c3c0483e42969',NULL,NULL),
('02d9cbd8929f09da940d','659c97fd6bcd88d35951',NULL,'AY/eyoZYbYRJjIykmCZfKYTpn904eP2v3uICQ8V29N4TpA=='),
('02d9cbd8929f09da940d','c7cc574c3c0483e42969',NULL,'AXhTpbTeA3DIxGOHZ28kOJ9dbyS3fW+bPuzTwTGYioAKUQ==');
CREATE TABLE `Memory` (
  `id` varchar(191) NOT NULL,
  `coupleId` varchar(191) NOT NULL,
  `authorId` varchar(191) NOT NULL,
  `clientId` varchar(191) NOT NULL,
  `sealedBody` mediumtext NOT NULL,
  `date` varchar(191) NOT NULL,
  `photoId` varchar(191) DEFAULT NULL,
  `createdAt` double NOT NULL,
  `updatedAt` double NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `Memory_coupleId_authorId_clientId_key` (`coupleId`,`authorId`,`clientId`),
  UNIQUE KEY `Memory_photoId_key` (`photoId`),
  KEY `Memory_coupleId_date_idx` (`coupleId`,`date`),
  CONSTRAINT `Memory_coupleId_authorId_fkey` FOREIGN KEY (`coupleId`, `authorId`) REFERENCES `Membership` (`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Memory` VALUES
('01a31411-b864-7479-931e-b5d172984ca0','02c31692c0c11155415b','c7cc574c3c0483e42969','95a45913-8b8b-46cb-9e52-32ebf29daa44','AT6skTLRnIGi9RBKQF8RZQbSmYtms3bp+7IvPdfKj45vcChCpzzSuF8Jaf5/otNANo0S7Wt/ZlB7eU1x','2026-05-05','f1e505e3855cdfb02336',1799928002660,1799928002660);
CREATE TABLE `Milestone` (
  `coupleId` varchar(191) NOT NULL,
  `kind` varchar(191) NOT NULL,
  `value` int(11) NOT NULL,
  `reachedAt` double NOT NULL,
  PRIMARY KEY (`coupleId`,`kind`,`value`),
  CONSTRAINT `Milestone_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple` (`id`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Milestone` VALUES
('02c31692c0c11155415b','week',1,1799841601363);
CREATE TABLE `PairingCode` (
  `codeHash` varchar(191) NOT NULL,
  `ownerId` varchar(191) NOT NULL,
  `sealedCode` mediumtext NOT NULL,
  `expiresAt` double NOT NULL,
  `coupleId` varchar(191) DEFAULT NULL,
  `redeemed` tinyint(1) NOT NULL DEFAULT 0,
  PRIMARY KEY (`codeHash`),
  KEY `PairingCode_ownerId_idx` (`ownerId`),
  KEY `PairingCode_coupleId_idx` (`coupleId`),
  KEY `PairingCode_expiresAt_idx` (`expiresAt`),
  CONSTRAINT `PairingCode_coupleId_fkey` FOREIGN KEY (`coupleId`) REFERENCES `Couple` (`id`) ON DELETE CASCADE ON UPDATE CASCADE,
  CONSTRAINT `PairingCode_ownerId_fkey` FOREIGN KEY (`ownerId`) REFERENCES `User` (`id`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `PairingCode` VALUES
('b50993d8b27a1c8c8fc2edd02e450abccd8ed1fa6975e31eafd1e2a220badcbe','c7cc574c3c0483e42969','AR/rn+k9MyGx9DbCicU7rbuQ0pOpjKDNmYEz5T9wjSp34/vQ9Q==',1799323201171,'02d9cbd8929f09da940d',1),
('f8ef81f5d90c1c489b05be11d9c26ac39671492bd1463a722f1a73f48b472322','c7cc574c3c0483e42969','AWvPBFpduySRYZGNyudHsX455Rt2nnksxWmKq2Mn4uFHkMdoDw==',1799323201339,'02c31692c0c11155415b',1);
CREATE TABLE `Photo` (
  `id` varchar(191) NOT NULL,
  `coupleId` varchar(191) NOT NULL,
  `ownerId` varchar(191) NOT NULL,
  `bytes` int(11) NOT NULL,
  `unusedSince` double DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `Photo_coupleId_ownerId_idx` (`coupleId`,`ownerId`),
  KEY `Photo_unusedSince_idx` (`unusedSince`),
  CONSTRAINT `Photo_coupleId_ownerId_fkey` FOREIGN KEY (`coupleId`, `ownerId`) REFERENCES `Membership` (`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Photo` VALUES
('f1e505e3855cdfb02336','02c31692c0c11155415b','c7cc574c3c0483e42969',538,NULL);
CREATE TABLE `Post` (
  `id` varchar(191) NOT NULL,
  `coupleId` varchar(191) NOT NULL,
  `authorId` varchar(191) NOT NULL,
  `type` varchar(191) NOT NULL,
  `clientId` varchar(191) DEFAULT NULL,
  `sealedBody` mediumtext NOT NULL,
  `at` double NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `Post_coupleId_authorId_clientId_key` (`coupleId`,`authorId`,`clientId`),
  KEY `Post_coupleId_type_at_idx` (`coupleId`,`type`,`at`),
  CONSTRAINT `Post_coupleId_authorId_fkey` FOREIGN KEY (`coupleId`, `authorId`) REFERENCES `Membership` (`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Post` VALUES
('01a2eade-d2cf-72b1-8fc3-56dd09e2d370','02d9cbd8929f09da940d','c7cc574c3c0483e42969','message','9cfe4e7c-ad35-4248-8e2d-8ff7f796fed4','AUqh2YCrye2AveLKkZeWzi/cOB4H3vqEUEAJyqFEB9Uz1rBHow==',1799236801232),
('01a31411-b7cb-7611-b7c2-19dd78cba382','02c31692c0c11155415b','659c97fd6bcd88d35951','status',NULL,'AaykSfB3KEeFC1Nx3/OktYymUhFrEHUCVjsfMyEglV9SMis8KRhXiLuMcPlrhkVX7Q7wfFN0wObrHStZEuS/H1J267MciQ==',1799928002508),
('01a31411-b7fe-7463-bc00-baaaef618e64','02c31692c0c11155415b','659c97fd6bcd88d35951','message','27bdb139-aa9d-4801-b563-67093092f212','AZ2os0T3UcAV5Lp6pNeFrL21XbF6fJ/qAvbpEEi1CZmLvpJSQDECFUvceM0dtcP7LQZN9Qgr0+4=',1799928002558);
CREATE TABLE `SavedStatus` (
  `id` varchar(191) NOT NULL,
  `userId` varchar(191) NOT NULL,
  `clientId` varchar(191) NOT NULL,
  `sealedStatus` mediumtext NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `SavedStatus_userId_clientId_key` (`userId`,`clientId`),
  CONSTRAINT `SavedStatus_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User` (`id`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `SavedStatus` VALUES
('01a31411-b7ee-72c1-ab5f-3cf0435630f4','c7cc574c3c0483e42969','0f85cfa4-9f21-419f-8215-4a21b7a44b36','AR4p4Fqy0CbXRZA/XVLqdkDIDhHrV05M2Rcwexo8UeoR4IdTYfzV4L2F0Srz+fqMjTtu5V7+/x5q7C1AUdam');
CREATE TABLE `Session` (
  `id` varchar(191) NOT NULL,
  `tokenHash` varchar(191) NOT NULL,
  `userId` varchar(191) NOT NULL,
  `sealedName` mediumtext NOT NULL,
  `createdAt` double NOT NULL,
  `lastUsedAt` double NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `Session_tokenHash_key` (`tokenHash`),
  KEY `Session_userId_idx` (`userId`),
  KEY `Session_lastUsedAt_idx` (`lastUsedAt`),
  CONSTRAINT `Session_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User` (`id`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Session` VALUES
('2a3460925ebc33058e0f','26a4d73f81322fa5c88abc8633fdc0ec97eb81b4939f50e151cb6d862280cc3a','659c97fd6bcd88d35951','AQqXxQi3SbsKENIxCM9g9mwIuwZTHO9K8K3xnodf4z5f',1799236801143,1799928002395),
('9126fe1f541cbbee3a4a','10bcfb161ca053778d87c0e1d209515a40d567499289a715461574e8ac4e30f8','c7cc574c3c0483e42969','AfDtDuWNGDdHqclbVDa7Jr1gaJX7lWw04AzA8SsSiURI',1799236801055,1799928002385);
CREATE TABLE `SignInCode` (
  `emailHash` varchar(191) NOT NULL,
  `codeHash` varchar(191) NOT NULL,
  `triesLeft` int(11) NOT NULL,
  `expiresAt` double NOT NULL,
  PRIMARY KEY (`emailHash`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `Tap` (
  `id` varchar(191) NOT NULL,
  `coupleId` varchar(191) NOT NULL,
  `number` int(11) NOT NULL,
  `senderId` varchar(191) NOT NULL,
  `clientId` varchar(191) NOT NULL,
  `kind` varchar(191) NOT NULL,
  `sentAt` double NOT NULL,
  `deliveredAt` double DEFAULT NULL,
  `seenAt` double DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `Tap_clientId_senderId_key` (`clientId`,`senderId`),
  KEY `Tap_coupleId_senderId_sentAt_idx` (`coupleId`,`senderId`,`sentAt`),
  KEY `Tap_seenAt_senderId_number_idx` (`seenAt`,`senderId`,`number`),
  CONSTRAINT `Tap_coupleId_senderId_fkey` FOREIGN KEY (`coupleId`, `senderId`) REFERENCES `Membership` (`coupleId`, `userId`) ON DELETE CASCADE ON UPDATE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `Tap` VALUES
('01a2ee26-f581-7422-962b-b6a1e6decccd','02d9cbd8929f09da940d',1,'659c97fd6bcd88d35951','f518f149-8b8b-4095-9d3b-fe2e8d3fad98','thinking',1799236801275,NULL,NULL),
('01a2ee26-f9ec-70db-a77f-7afffdc250a2','02c31692c0c11155415b',1,'c7cc574c3c0483e42969','da883095-7c3b-481d-b3bc-df53e100079b','thinking',1799928002406,1799928002428,1799928002428),
('01a2ee26-fa09-761e-8d04-bcf7bc609ea6','02c31692c0c11155415b',2,'659c97fd6bcd88d35951','844f8546-3cbc-489c-b128-a3cd60c54dad','hug',1799928002438,1799928002449,1799928002449),
('01a2ee26-fa24-700c-8c30-c321ecd1dee3','02c31692c0c11155415b',3,'659c97fd6bcd88d35951','b6839b32-ceea-4fd8-8e21-9a8487fe988f','miss',1799928002460,1799928002471,NULL),
('01a2ee26-fa34-7743-9902-d3b2dcc97331','02c31692c0c11155415b',4,'659c97fd6bcd88d35951','d62f3bd0-9c7d-4d4e-8ff8-4ba9df0ebce2','goodnight',1799928002480,NULL,NULL);
CREATE TABLE `User` (
  `id` varchar(191) NOT NULL,
  `emailHash` varchar(191) NOT NULL,
  `passwordHash` varchar(191) DEFAULT NULL,
  `wrappedKey` varchar(191) NOT NULL,
  `sealedProfile` mediumtext NOT NULL,
  `coupleId` varchar(191) DEFAULT NULL,
  `packId` varchar(191) NOT NULL,
  `notificationsOn` tinyint(1) NOT NULL,
  `premiumUntil` double DEFAULT NULL,
  `createdAt` double NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `User_emailHash_key` (`emailHash`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `User` VALUES
('659c97fd6bcd88d35951','2d84b2ab37698d5fe62f07fd152a6546ac677f7cd0034718aa14d4e5e6ed101d',NULL,'AWhpWIpAMu9B1GpWinT84YLv1Uw2Anc8ZFfs+SO+rpSMKu4RJtSzclXDC/VhJ+vHy5BzZ22TJmC+900yoQ==','AdjirqwGKppU3Co+lJhnSHgB3QPXAyzRFplp2m49EuTjKdRWiUUsFDYaCXJiPPPYpoiYHGG4q7pjvFF4u4R4LzPWMsyH1h8WATC/HonA6A6ntmn8ZGqICrxxRnLP9Lj8hRqcBpisHUqpI9VwmTRd07iMD258kCFMEFF9cl1L1hu/f3w2/8xo3Q==','02c31692c0c11155415b','default',1,NULL,1799236801141),
('c7cc574c3c0483e42969','0f4b2f29a520eddf4ae4a818c4022c1a1acce7f4a4715ecd48313a744e7d66eb','$argon2id$v=19$m=19456,t=2,p=1$8JmNM2GXx4XNwahVZQKf7Q$mFnJ6zu4lgGKWD/RuW8mFcn7Oc8uV76ErJL5YnFTb8g','AU/kOczds4IOBTqXVtxEc3kCvZtqC7ZEFy8UlmR0SatYvrMwxME+tS1nKmxPS796HqccFhm4jhnhwnUgHg==','AYCnVtVlUJTXZFkcQW9PPGOCp3HboIZtC0jvrE1VXGKL+bkxNzYaGwAVPK8f7zSx28XdHgUkSXoWCO4Og+P/nOr/Kp4DSxh7dJfulqjByA1elD6JUHP2SPmH8poEvFmXyYXg5Q6pXgA2+Ixu6pmDxkASf9q5yWvHJa68PxH0eTmo+gj1lBpgUE1sk9or','02c31692c0c11155415b','chimes',1,1830772801403,1799236801028);
CREATE TABLE `_migration` (
  `name` varchar(191) NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `_migration` VALUES
('0001-initial.sql');
