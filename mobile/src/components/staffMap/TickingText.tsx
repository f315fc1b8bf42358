import type { ComponentProps, ReactElement } from 'react';
import { useClock } from '../../hooks/useClock';
import { Text } from '../common';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  read: (now: number) => string;
}

/** A text that follows the clock without rendering its parent again. */
export function TickingText({ read, ...text }: Props): ReactElement {
  return <Text {...text}>{useClock(read)}</Text>;
}
