import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SearchField, type SearchFieldProps } from '../forms/SearchField';

/** A search field with the margins of a screen's subheader. */
export function SearchBar(props: SearchFieldProps): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
