import type { PresetName } from './template-presets';

export type ProcessRoutes = {
  Processes: undefined;
  ProcessDetail: { processId: string };
  /** Starts a process, or corrects `unsentProcessId`, whose start the server refused. */
  ProcessForm: { templateId: string; unsentProcessId?: string };
  ProcessTemplateForm: { templateId: string } | { presetName: PresetName };
};
