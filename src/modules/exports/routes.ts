import type { ExportInput } from '../../api/exports';

export type ExportRoutes = {
  Export: Pick<ExportInput, 'type'>;
};
