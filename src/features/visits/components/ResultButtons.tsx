import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { useTheme } from '@/theme';

import type { AnswerResult } from '../utils/checklist';
import { ANSWER_RESULTS, RESULT_APPEARANCE } from '../utils/resultAppearance';

interface ResultButtonsProps {
  label: string;
  value: AnswerResult | null;
  onChange(result: AnswerResult): void;
}

export function ResultButtons({ label, value, onChange }: ResultButtonsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row gap-2`}>
      {ANSWER_RESULTS.map(result => {
        const { tone, icon } = RESULT_APPEARANCE[result];
        const isChecked = result === value;
        const color = isChecked ? tone : 'muted';
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={t(`visits.results.${result}`)}
            // Neither phone reads the group's label with its buttons.
            accessibilityHint={label}
            aria-checked={isChecked}
            onPress={() => !isChecked && onChange(result)}
            style={tw.style(
              'flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-control border p-1',
              isChecked ? `border-${tone} bg-${tone}Tint` : 'border-border',
            )}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="label" color={color}>
              {t(`visits.results.${result}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
