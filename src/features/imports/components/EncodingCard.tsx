import { useTranslation } from 'react-i18next';

import type {
  ImportResult,
  TextEncoding,
} from '@/services/api/endpoints/imports.api';
import {
  Card,
  InlineMessage,
  SelectButton,
  SelectSheet,
  Text,
} from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { getEncodingName } from '../utils/preview';

interface EncodingCardProps {
  preview: ImportResult;
  isDisabled: boolean;
  onChange(encoding: TextEncoding): void;
}

/** Renders nothing for a file whose encoding is certain. */
export function EncodingCard({
  preview,
  isDisabled,
  onChange,
}: EncodingCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const sheet = useDisclosure();
  const options = preview.encodingOptions;
  const current = options.find(({ encoding }) => encoding === preview.encoding);
  if (!current) {
    return null;
  }

  function handleSelect(value: string): void {
    const option = options.find(({ encoding }) => encoding === value);
    if (option && option !== current) {
      onChange(option.encoding);
    }
  }

  return (
    <Card style={tw`gap-3`}>
      <InlineMessage
        tone="warning"
        title={t('imports.encoding.title')}
        message={t('imports.encoding.message')}
      />
      <Text variant="rowTitle">{current.sample}</Text>
      <SelectButton
        label={t('imports.encoding.label')}
        valueText={getEncodingName(current.encoding)}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('imports.encoding.label')}
        options={options.map(({ encoding, sample }) => ({
          value: encoding,
          label: getEncodingName(encoding),
          description: sample,
        }))}
        selectedValues={[current.encoding]}
        onSelect={handleSelect}
      />
    </Card>
  );
}
