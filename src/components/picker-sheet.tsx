import { useState, type ReactNode } from 'react';

import { Icon } from './icon';
import { List } from './list';
import { searchOptions, type ChoiceProps, type Option, type OptionValue } from './option';
import { Row, RowGroup } from './row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

interface OptionRowProps {
  option: Option<OptionValue>;
  isSelected: boolean;
  onPress(): unknown;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'switchTrack'}
          size={24}
        />
      }
      onPress={onPress}
    />
  );
}

interface PickerSheetProps<Value extends OptionValue> extends ChoiceProps<Value> {
  title: string;
  onClose(): void;
}

/** Picks one option and closes. A long list gets a search field. */
export function PickerSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>, key?: number): ReactNode {
    return (
      <OptionRow
        key={key}
        option={option}
        isSelected={option.value === value}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      toolbar={<SearchField label="Search" onChangeText={setQuery} />}
    >
      <List
        key={query}
        list={{ rows: searchOptions(options, query, value) }}
        getKey={(option) => String(option.value)}
        renderRow={renderOption}
        empty={{ icon: 'search-outline', title: 'No matches', message: 'Try another spelling.' }}
      />
    </Sheet>
  );
}
