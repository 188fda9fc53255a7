import type { ReactNode } from 'react';

import { IconDisc, type IconDiscProps } from './IconDisc';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconDiscProps {
  label: string;
  onPress(): void;
}

export function IconButton({ label, onPress, ...discProps }: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} style={layout.touchTarget} onPress={onPress}>
      <IconDisc {...discProps} />
    </Touchable>
  );
}
