import type { ReactElement, ReactNode } from 'react';
import { IconTile, type IconTileProps } from '../IconTile';
import { ListRow } from './ListRow';

interface NavigationRowProps extends IconTileProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A menu row that opens a screen or a sheet. */
export function NavigationRow({ icon, tone, ...rowProps }: NavigationRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} tone={tone} />} hasChevron />;
}
