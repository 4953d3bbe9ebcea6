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
  premiumUntil    Float?
  createdAt       Float

  sessions      Session[]
  memberships   Membership[]
  pairingCodes  PairingCode[]
  savedStatuses SavedStatus[]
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
  emailHash String @id
  codeHash  String
  triesLeft Int
  expiresAt Float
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
  coupleId     String
  userId       String
  sealedStatus String?
  /// The name at parting: a former partner doesn't see later changes.
  sealedName   String?

  couple   Couple        @relation(fields: [coupleId], references: [id], onDelete: Cascade)
  user     User          @relation(fields: [userId], references: [id], onDelete: Cascade)
  taps     Tap[]
  days     DayActivity[]
  posts    Post[]
  memories Memory[]
  photos   Photo[]

  @@id([coupleId, userId])
  @@index([userId])
}

/// An active couple's running totals. It exists only while they are paired, and every write to their space locks it.
model Ledger {
  coupleId     String  @id
  tapCount     Int
  streakLength Int
  streakEndDay String?
  bestStreak   Int
  /// JSON: for each partner, their last active day and its further taps, last tap and recent arrivals.
  partnersJson String

  couple Couple @relation(fields: [coupleId], references: [id], onDelete: Cascade)
}

model Tap {
  /// Ordered by time, so that a group of taps writes one page of this index and not one each.
  id          String @id
  coupleId    String
  /// From 1 in each couple, without gaps: it is how a socket knows that it has missed one.
  number      Int
  senderId    String
  clientId    String
  kind        String
  sentAt      Float
  deliveredAt Float?
  seenAt      Float?

  sender Membership @relation(fields: [coupleId, senderId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([clientId, senderId])
  @@index([coupleId, senderId, sentAt])
  @@index([seenAt, senderId, number])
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

  author Membership @relation(fields: [coupleId, authorId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([coupleId, authorId, clientId])
  @@index([coupleId, type, at])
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

  author Membership @relation(fields: [coupleId, authorId], references: [coupleId, userId], onDelete: Cascade)

  @@unique([coupleId, authorId, clientId])
  @@index([coupleId, date])
}

model Photo {
  id          String @id
  coupleId    String
  ownerId     String
  bytes       Int
  /// Set until a memory uses the photo.
  unusedSince Float?

  owner Membership @relation(fields: [coupleId, ownerId], references: [coupleId, userId], onDelete: Cascade)

  @@index([coupleId, ownerId])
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

  couple Couple @relation(fields: [coupleId], references: [id], onDelete: Cascade)

  @@id([coupleId, kind, value])
}
