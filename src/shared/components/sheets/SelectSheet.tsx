import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { filterBySearch } from '@/shared/utils/search';
import { type Tone, useTheme } from '@/theme';

import { SearchField } from '../form/SearchField';
import {
  Avatar,
  Button,
  Divider,
  Icon,
  type IconName,
  ListRow,
  NoResultsState,
  Pill,
  PillRow,
  Text,
} from '../ui';
import { SheetFrame } from './SheetFrame';

const LIST_HEIGHT_RATIO = 0.55;

export interface SelectOption {
  value: string;
  label: string;
  description?: string | null;
  icon?: IconName;
  /** Shows the label's initials. */
  hasAvatar?: boolean;
  pills?: { label: string; tone?: Tone }[];
}

interface SelectSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  options: readonly SelectOption[];
  selectedValues: readonly string[];
  /** Receives the tapped value. A single-choice sheet then closes. */
  onSelect(value: string): void;
  isMultiple?: boolean;
  emptyMessage?: string;
}

function getSelectionIcon(isMultiple: boolean, isSelected: boolean): IconName {
  if (isMultiple) {
    return isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  }
  return isSelected ? 'check-circle' : 'circle-outline';
}

function OptionList({
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  emptyMessage,
}: Omit<SelectSheetProps, 'isOpen' | 'onClose' | 'title'>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(
    () =>
      filterBySearch(options, query, option => [
        option.label,
        option.description,
      ]),
    [options, query],
  );

  if (options.length === 0) {
    return (
      <Text color="muted">{emptyMessage ?? t('common.nothingToChoose')}</Text>
    );
  }
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <View style={[tw`shrink`, { height: height * LIST_HEIGHT_RATIO }]}>
        <FlashList
          data={matchingOptions}
          keyExtractor={option => option.value}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <NoResultsState query={query} onClear={() => setQuery('')} />
          }
          renderItem={({ item }) => {
            const isSelected = selectedValues.includes(item.value);
            return (
              <ListRow
                role={isMultiple ? 'checkbox' : 'radio'}
                aria-checked={isSelected}
                title={item.label}
                subtitle={item.description}
                icon={item.icon}
                leading={
                  item.hasAvatar ? <Avatar name={item.label} /> : undefined
                }
                trailing={
                  <Icon
                    name={getSelectionIcon(isMultiple, isSelected)}
                    color={isSelected ? 'primary' : 'muted'}
                  />
                }
                hasChevron={false}
                onPress={() => onSelect(item.value)}
              >
                {item.pills?.length ? (
                  <PillRow>
                    {item.pills.map(pill => (
                      <Pill key={pill.label} {...pill} />
                    ))}
                  </PillRow>
                ) : null}
              </ListRow>
            );
          }}
        />
      </View>
    </>
  );
}

export function SelectSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  ...listProps
}: SelectSheetProps) {
  const { t } = useTranslation();

  function handleSelect(value: string): void {
    onSelect(value);
    if (!listProps.isMultiple) {
      onClose();
    }
  }

  return (
    <SheetFrame
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      isScrollable={false}
      footer={
        listProps.isMultiple && (
          <Button label={t('common.done')} onPress={onClose} />
        )
      }
    >
      <OptionList {...listProps} onSelect={handleSelect} />
    </SheetFrame>
  );
}
