import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import type { Option } from '../../../components/sheets/OptionList';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useCurrentDomain, useDirectory } from '../../../contexts/domain';
import { spacing } from '../../../theme';

interface TeamPickerProps {
  viewableTeamIds: string[];
  /** Null selects all of the viewer's people. */
  teamId: string | null;
  onChange: (teamId: string | null) => void;
}

export function TeamPicker({ viewableTeamIds, teamId, onChange }: TeamPickerProps): ReactElement {
  const { t } = useTranslation();
  const { canAdminister } = useCurrentDomain().permissions;
  const [isOpen, setIsOpen] = useState(false);
  const teams = useDirectory().teams.filter(({ id }) => viewableTeamIds.includes(id));
  const combinedOption = {
    value: null,
    label: canAdminister ? t('team.everyone') : t('team.ownTeams'),
  };
  const teamOptions = teams.map(({ id, name }) => ({ value: id, label: name }));
  const options: Option<string | null>[] =
    teams.length === 1 && !canAdminister ? teamOptions : [combinedOption, ...teamOptions];
  const selectedOption =
    options.find(({ value }) => value === teamId) ?? options[0] ?? combinedOption;

  return (
    <View style={styles.picker}>
      <Chip
        placement="surface"
        label={selectedOption.label}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('team.pickerTitle')}
          options={options}
          value={selectedOption.value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: 190, paddingRight: spacing.sm },
});
