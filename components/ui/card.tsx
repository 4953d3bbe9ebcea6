import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
