import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet with a PNG. The file stays in the cache, since the receiving app may read it later. */
export async function shareInvitationPicture(base64: string, dialogTitle: string): Promise<void> {
  const file = new File(Paths.cache, 'invitation.png');
  file.create({ overwrite: true });
  file.write(base64.replace(/\s/g, ''), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle });
}
