import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearchText } from '../../utils/text';
import { Button } from '../Button';
import { Card } from '../Card';
import { CheckMark } from '../CheckMark';
import { SearchField } from '../forms/SearchField';
import { ListRow } from '../lists/ListRow';
import { Text } from '../Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const PAGE_SIZE = 40;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  role: 'radio' | 'checkbox';
  selectedValues: (Value | undefined)[];
  onPress: (value: Value) => void;
}

export function isSearchable(options: unknown[]): boolean {
  return options.length > MAX_OPTIONS_WITHOUT_SEARCH;
}

export function OptionList<Value>({
  options,
  role,
  selectedValues,
  onPress,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = options.filter(({ label, description = '' }) =>
    matchesSearchText(`${label} ${description}`, searchText),
  );

  function renderOption({ value, label, description, leading }: Option<Value>): ReactElement {
    const isSelected = selectedValues.includes(value);
    return (
      <ListRow
        key={String(value)}
        role={role}
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        leading={leading}
        trailing={(isSelected || role === 'checkbox') && <CheckMark isChecked={isSelected} />}
        onPress={() => onPress(value)}
      />
    );
  }

  return (
    <>
      {isSearchable(options) && (
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length > 0 ? (
        <Card>{matches.slice(0, visibleCount).map(renderOption)}</Card>
      ) : (
        <Text color="textMuted" isCentered>
          {t('common.noMatches')}
        </Text>
      )}
      {matches.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
