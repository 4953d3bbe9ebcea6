import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';

import { reportError } from '@/services/crash-reports';
import { isPressMeantFor } from '@/services/device/double-tap';

import { splitAtLinks } from './links';

const UNDERLINED = { textDecorationLine: 'underline' } as const;

function opening(address: string): object {
  if (Platform.OS === 'web') return { href: address, hrefAttrs: { target: '_blank', rel: 'noreferrer' } };
  // Keyboards capitalise a first word, and Android finds no browser for "Https".
  const url = address.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  // The system's own error would quote the address.
  const onFailure = (): void => reportError(new Error('No app opened a link'));
  return { onPress: () => isPressMeantFor(url) && openURL(url).catch(onFailure) };
}

/** What someone wrote, with its web addresses as links. It goes inside a Text. */
export function LinkedText({ children }: { children: string }): ReactNode {
  return splitAtLinks(children).map(({ text, isLink }, index) =>
    isLink ? (
      <Text key={index} role="link" {...opening(text)} style={UNDERLINED}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
