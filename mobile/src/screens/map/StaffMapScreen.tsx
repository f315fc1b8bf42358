import type { ReactElement } from 'react';
import { useLivePositions } from '../../hooks/useLivePositions';
import { PositionsContext } from '../../hooks/usePositions';
import { StaffMap } from './StaffMap';

export function StaffMapScreen(): ReactElement {
  return (
    <PositionsContext value={useLivePositions()}>
      <StaffMap />
    </PositionsContext>
  );
}
