import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../hooks/useBackButton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { IconButton } from '../IconButton';
import { SearchBar } from './SearchBar';

interface SearchToggle {
  isSearching: boolean;
  /** Trimmed and debounced. It is empty as soon as the search closes. */
  searchText: string;
  /** For the screen's header. */
  searchButton: ReactElement;
  /** For the screen's subheader. It is null while the search is closed. */
  searchBar: ReactElement | null;
}

export function useSearchToggle(label: string): SearchToggle {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const [typedText, setTypedText] = useState('');
  const debouncedText = useDebouncedValue(typedText.trim());

  function handleToggle(): void {
    setIsSearching(!isSearching);
    setTypedText('');
  }
  useBackButton(handleToggle, useIsFocused() && isSearching);

  return {
    isSearching,
    searchText: isSearching ? debouncedText : '',
    searchButton: (
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        label={isSearching ? t('common.closeSearch') : label}
        onPress={handleToggle}
      />
    ),
    searchBar: isSearching ? (
      <SearchBar autoFocus label={label} value={typedText} onChangeText={setTypedText} />
    ) : null,
  };
}
