import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import type { Option } from '../../../components/sheets/OptionList';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Text } from '../../../components/Text';
import { useCurrentDomain, useDirectory } from '../../../contexts/domain';
import { spacing } from '../../../theme';

const MAX_WIDTH = 190;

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

  if (options.length === 1) {
    return (
      <Text variant="label" color="textMuted" numberOfLines={1} style={styles.label}>
        {selectedOption.label}
      </Text>
    );
  }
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
  label: { maxWidth: MAX_WIDTH, paddingHorizontal: spacing.md },
  picker: { maxWidth: MAX_WIDTH, paddingRight: spacing.sm },
});
