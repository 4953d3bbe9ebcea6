import type { ReactElement, ReactNode } from 'react';

import { Card } from '../ui/card';
import { Text } from '../ui/text';

export function ChartCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
