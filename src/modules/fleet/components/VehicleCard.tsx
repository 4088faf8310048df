import type { ReactElement } from 'react';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';

/** Names the vehicle that a form is about. */
export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return (
    <Card>
      <ListRow
        title={vehicle.plate}
        subtitle={vehicle.model}
        leading={<IconTile icon="car" tone="accent" />}
      />
    </Card>
  );
}
