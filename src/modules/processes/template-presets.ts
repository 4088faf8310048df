import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import type {
  ProcessField,
  ProcessStep,
  ProcessTemplate,
} from '../../api/processes/template-queries';
import type { processPresets } from '../../i18n/en/process-templates';
import type { TemplateFormValues } from './template-form';

export const PRESET_NAMES = ['blank', 'leave', 'purchase', 'travel', 'access'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

type PresetTexts = typeof processPresets;

interface PresetField extends Pick<ProcessField, 'type' | 'required'> {
  key: keyof PresetTexts['fields'];
  optionKeys?: (keyof PresetTexts['options'])[];
}

/** Each preset is approved by the starter's manager, then by an admin in the step `adminStep`. */
interface Preset {
  fields: PresetField[];
  adminStep: keyof PresetTexts['steps'];
}

const PRESETS: Record<Exclude<PresetName, 'blank'>, Preset> = {
  leave: {
    fields: [
      {
        key: 'leaveType',
        type: 'choice',
        required: true,
        optionKeys: ['holiday', 'parental', 'unpaid', 'other'],
      },
      { key: 'firstDay', type: 'date', required: true },
      { key: 'lastDay', type: 'date', required: true },
      { key: 'note', type: 'multiline', required: false },
    ],
    adminStep: 'hr',
  },
  purchase: {
    fields: [
      { key: 'item', type: 'text', required: true },
      { key: 'cost', type: 'number', required: true },
      { key: 'neededBy', type: 'date', required: false },
      { key: 'reason', type: 'multiline', required: false },
    ],
    adminStep: 'finance',
  },
  travel: {
    fields: [
      { key: 'destination', type: 'text', required: true },
      { key: 'firstDay', type: 'date', required: true },
      { key: 'lastDay', type: 'date', required: true },
      { key: 'estimatedCost', type: 'number', required: true },
      { key: 'needsHotel', type: 'boolean', required: false },
      { key: 'reason', type: 'multiline', required: true },
    ],
    adminStep: 'finance',
  },
  access: {
    fields: [
      { key: 'system', type: 'text', required: true },
      {
        key: 'accessLevel',
        type: 'choice',
        required: true,
        optionKeys: ['readOnly', 'edit', 'admin'],
      },
      { key: 'neededUntil', type: 'date', required: false },
      { key: 'reason', type: 'multiline', required: true },
    ],
    adminStep: 'it',
  },
};

function buildField({ optionKeys = [], ...field }: PresetField): ProcessField {
  return {
    ...field,
    label: t(`processPresets.fields.${field.key}`),
    options: optionKeys.map((optionKey) => t(`processPresets.options.${optionKey}`)),
  };
}

function buildSteps({ adminStep }: Preset): ProcessStep[] {
  return [
    {
      order: 1,
      name: t('processPresets.steps.manager'),
      approverRole: 'manager',
      approverId: null,
    },
    {
      order: 2,
      name: t(`processPresets.steps.${adminStep}`),
      approverRole: 'admin',
      approverId: null,
    },
  ];
}

export function getPresetIcon(presetName: PresetName): ProcessTemplate['icon'] {
  return presetName === 'blank' ? 'general' : presetName;
}

export function getPresetValues(presetName: PresetName): TemplateFormValues {
  const id = randomUUID();
  const icon = getPresetIcon(presetName);
  if (presetName === 'blank') {
    return { id, icon, name: '', description: '', fields: [], steps: [] };
  }
  return {
    id,
    icon,
    name: t(`processPresets.${presetName}.name`),
    description: t(`processPresets.${presetName}.description`),
    fields: PRESETS[presetName].fields.map(buildField),
    steps: buildSteps(PRESETS[presetName]),
  };
}
