// The one schema: scripts/database-schema.ts derives MySQL's from it.
// Instants are epoch milliseconds in a Float, which holds them exactly and reads alike from both databases.
// Days are YYYY-MM-DD. A `sealed` or `wrapped` column is AES-256-GCM ciphertext; a `Hash` is keyed.

generator client {
  provider   = "prisma-client"
  engineType = "client"
  output     = "../../src/generated/sqlite"
}

datasource db {
  provider = "sqlite"
  url      = "file:unused.db"
}

/// One row, which tells at start-up whether the server's key is the one that sealed this data.
model KeyCheck {
  id      Int    @id
  keyHash String
}

model User {
  id              String  @id
  emailHash       String  @unique
  passwordHash    String?
  wrappedKey      String
  sealedProfile   String
  /// The current couple. Past ones are in `memberships`.
  coupleId        String?
  packId          String
  notificationsOn Boolean
  mailAlerts      Boolean @default(false)
  premiumUntil    Float?
  createdAt       Float
  /// Set while a deleted account's rows are being cleared.
  deletedAt       Float?

  sessions      Session[]
  memberships   Membership[]
  pairingCodes  PairingCode[]
  savedStatuses SavedStatus[]
  mailAlert     MailAlert?

  @@index([mailAlerts])
  @@index([deletedAt])
}

/// The latest alert that a user was mailed.
model MailAlert {
  userId      String  @id
  mailedAt    Float
  /// Whether they have opened the app since.
  opened      Boolean
  /// The end of the couple day that the last reminder was for.
  remindedFor Float?

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)
}

model Session {
  id         String @id
  tokenHash  String @unique
  userId     String
  sealedName String
  createdAt  Float
  lastUsedAt Float

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@index([lastUsedAt])
}

model SignInCode {
  emailHash String
  codeHash  String
  triesLeft Int
  expiresAt Float

  @@id([emailHash, codeHash])
}

model PairingCode {
  codeHash   String  @id
  ownerId    String
  sealedCode String
  expiresAt  Float
  /// The couple that used the code up.
  coupleId   String?
  /// True for the code that was entered, false for the joiner's own.
  redeemed   Boolean @default(false)

  owner  User    @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  couple Couple? @relation(fields: [coupleId], references: [id], onDelete: Cascade)

  @@index([ownerId])
  @@index([coupleId])
  @@index([expiresAt])
}

model SavedStatus {
  id           String @id
  userId       String
  clientId     String
  sealedStatus String

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([userId, clientId])
}

model Couple {
  id              String @id
  wrappedKey      String
  timeZone        String
  pairedAt        Float
  nextMilestoneAt Float?
  /// Set when the couple is dissolved.
  deleteAt        Float?

  members      Membership[]
  ledger       Ledger?
  milestones   Milestone[]
  pairingCodes PairingCode[]

  @@index([nextMilestoneAt])
  @@index([deleteAt])
}

/// Everything that a partner writes hangs from this row, so deleting it deletes all of that.
model Membership {
  coupleId        String
  userId          String
  sealedStatus    String?
  statusClearedAt Float?
  /// The name at parting: a former partner doesn't see later changes.
  sealedName      String?
  /// Whether this member ended the couple.
  endedIt         Boolean?
  /// Set while the member's rows are being cleared. No read shows them from then on.
  leftAt          Float?
  /// The member's marks among the couple's changes.
  receivedSeq     Int      @default(0)
  announcedSeq    Int      @default(0)
  readSeq         Int      @default(0)

  couple          Couple          @relation(fields: [coupleId], references: [id], onDelete: Cascade)
  user            User            @relation(fields: [userId], references: [id], onDelete: Cascade)
  taps            Tap[]
  days            DayActivity[]
  posts           Post[]
  memories        Memory[]
  photos          Photo[]
  removedMemories RemovedMemory[]
  appliedWrites   AppliedWrite[]

  @@id([coupleId, userId])
  @@index([userId])
  @@index([leftAt])
}

/// An active couple's running totals. It exists only while they are paired, and every write to their space locks it.
model Ledger {
  coupleId       String  @id
  /// The number of the latest change. An entry's `seq` is that of the latest change to it.
  seq            Int     @default(0)
  tapCount       Int
  streakLength   Int
  streakEndDay   String?
  bestStreak     Int
  /// JSON: for each partner, their last active day and its further taps, last tap and recent arrivals.
  partnersJson   String
  /// JSON: the latest days on which someone acted, and the streak on each. Null until recounted.
  recentDaysJson String?

  couple Couple @relation(fields: [coupleId], references: [id], onDelete: Cascade)
}

model Tap {
  /// Ordered by time, so that a group of taps writes one page of this index and not one each.
  id          String @id
  coupleId    String
  seq         Int
  senderId    String
  clientId    String
  kind        String
  sentAt      Float
  deliveredAt Float?
  seenAt      Float?

  sender Membership @relation(fields: [coupleId, senderId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([clientId, senderId])
  @@index([coupleId, senderId, sentAt])
  @@index([coupleId, seq])
  @@index([seenAt, senderId, seq])
}

model DayActivity {
  coupleId String
  userId   String
  day      String
  taps     Int
  messages Int

  member Membership @relation(fields: [coupleId, userId], references: [coupleId, userId], onDelete: Cascade)

  @@id([coupleId, userId, day])
}

/// A message or a status change.
model Post {
  id         String  @id
  coupleId   String
  authorId   String
  type       String
  clientId   String?
  sealedBody String
  at         Float
  seq        Int     @default(0)

  author Membership @relation(fields: [coupleId, authorId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([coupleId, authorId, clientId])
  @@index([coupleId, type, at])
  @@index([coupleId, seq])
}

model Memory {
  id         String  @id
  coupleId   String
  authorId   String
  clientId   String
  sealedBody String
  date       String
  photoId    String? @unique
  createdAt  Float
  updatedAt  Float
  /// JSON: when each field's latest edit was made.
  editsJson  String?
  seq        Int     @default(0)

  author Membership @relation(fields: [coupleId, authorId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([coupleId, authorId, clientId])
  @@index([coupleId, date])
  @@index([coupleId, seq])
}

/// All that stays of a removed memory: enough to tell devices, and to know a repeat of the write that added it.
model RemovedMemory {
  id       String @id
  coupleId String
  authorId String
  clientId String
  seq      Int

  author Membership @relation(fields: [coupleId, authorId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([coupleId, authorId, clientId])
  @@index([coupleId, seq])
}

/// Each write but a tap, and the time that it was given: for knowing a repeat, and dating the write that follows it.
model AppliedWrite {
  coupleId String
  userId   String
  clientId String
  at       Float

  member Membership @relation(fields: [coupleId, userId], references: [coupleId, userId], onDelete: Cascade)

  @@id([coupleId, userId, clientId])
}

model Photo {
  id          String  @id
  coupleId    String
  ownerId     String
  clientId    String?
  bytes       Int
  /// Set until a memory uses the photo.
  unusedSince Float?

  owner Membership @relation(fields: [coupleId, ownerId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([coupleId, ownerId, clientId])
  @@index([unusedSince])
}

/// Photo files that must go. The row stays until they have.
model FileRemoval {
  photoId String @id
  dueAt   Float
}

model Milestone {
  coupleId  String
  kind      String
  value     Int
  reachedAt Float
  seq       Int    @default(0)

  couple Couple @relation(fields: [coupleId], references: [id], onDelete: Cascade)

  @@id([coupleId, kind, value])
}
