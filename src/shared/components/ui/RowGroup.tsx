import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Card } from './Card';

export function Divider() {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-border`} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`py-0`}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
