import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { sizes, spacing } from '../../theme';
import { Chip } from '../Chip';
import { SearchField, type SearchFieldProps } from '../forms/SearchField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface TabTitleProps {
  title: string;
  titleAction?: ReactNode;
  /** Adds a button that replaces the title with a field for filtering this tab's list. */
  search?: SearchFieldProps;
}

export function TabTitle({ title, titleAction, search }: TabTitleProps): ReactElement {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  function handleSearchCancel(): void {
    search?.onChangeText('');
    setIsSearching(false);
  }
  useBackButton(handleSearchCancel, useIsFocused() && isSearching);

  if (search && isSearching) {
    return (
      <View style={[styles.row, styles.searchRow]}>
        <View style={styles.main}>
          <SearchField {...search} autoFocus />
        </View>
        <Touchable onPress={handleSearchCancel} style={styles.action}>
          <Text weight="semibold" color="onHeader">
            {t('common.cancel')}
          </Text>
        </Touchable>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="largeTitle"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.main}
      >
        {title}
      </Text>
      {Boolean(titleAction) && <View style={styles.action}>{titleAction}</View>}
      {search && (
        <View style={[styles.action, styles.searchAction]}>
          <Chip
            placement="header"
            icon="search-outline"
            label={search.label}
            onPress={() => setIsSearching(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  searchRow: { marginBottom: spacing.xs },
  searchAction: { maxWidth: '60%' },
  main: { flex: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
