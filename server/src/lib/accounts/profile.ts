import { PACKS } from '@couples/contract/packs';
import type { UpdateMe } from '@couples/contract/requests';

import type { Resources } from '../resources';
import { findPartnerId } from '../space/access';
import { lockAccount, sealProfile } from './account';
import { requirePremium } from './premium';

export async function updateProfile(
  { db, keys, broadcasts }: Resources,
  userId: string,
  update: UpdateMe,
): Promise<void> {
  const { packId, notificationsOn, mailAlerts, ...sealed } = update;
  const partnerSeesIt = ['displayName', 'avatarEmoji', 'timeZone'].some((field) => field in update);

  const partnerId = await db.write(async (queries) => {
    const account = await lockAccount(queries, keys, userId);
    if (packId && PACKS[packId].premium) requirePremium(account, 'This pack comes with Premium');
    await queries.orm.user.update({
      where: { id: userId },
      data: {
        packId,
        notificationsOn,
        mailAlerts,
        sealedProfile: sealProfile(account, { ...account.profile, ...sealed }),
      },
    });
    return partnerSeesIt ? findPartnerId(queries, account) : undefined;
  });
  broadcasts.changed(partnerId ? [userId, partnerId] : [userId]);
}
