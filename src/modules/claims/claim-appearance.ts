import type { Claim } from '../../api/claims/claim-queries';
import type { IconTileProps } from '../../components/IconTile';
import type { Tone } from '../../theme';

export const CATEGORY_APPEARANCES: Record<Claim['category'], IconTileProps> = {
  travel: { icon: 'train', tone: 'info' },
  fuel: { icon: 'water', tone: 'warning' },
  meals: { icon: 'restaurant', tone: 'success' },
  lodging: { icon: 'bed', tone: 'accent' },
  supplies: { icon: 'cube', tone: 'info' },
  other: { icon: 'pricetag', tone: 'neutral' },
};

export const STATUS_TONES: Record<Claim['status'], Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'info',
  rejected: 'danger',
  paid: 'success',
};
