import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../../../components/Icon';
import { NavigationRow } from '../../../components/lists/NavigationRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import {
  APPEARANCE_MODES,
  saveAppearanceMode,
  useAppearanceMode,
  type AppearanceMode,
} from '../../../contexts/appearance';
import { showErrorToast } from '../../../hooks/toast';

const MODE_ICONS: Record<AppearanceMode, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const currentMode = useAppearanceMode();
  const [isOpen, setIsOpen] = useState(false);
  const options = APPEARANCE_MODES.map((mode) => ({
    value: mode,
    label: t(`settings.appearance.modes.${mode}`),
    leading: <Icon name={MODE_ICONS[mode]} />,
  }));
  return (
    <>
      <NavigationRow
        icon="contrast"
        tone="accent"
        title={t('settings.appearance.label')}
        subtitle={t(`settings.appearance.modes.${currentMode}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.appearance.label')}
          options={options}
          value={currentMode}
          onChange={(mode) => saveAppearanceMode(mode).catch(showErrorToast)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
