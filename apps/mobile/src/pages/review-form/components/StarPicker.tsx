import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/Field';
import { Star, STAR_VALUES } from '@/components/guide/Stars';
import { Row } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';

type Props = { value: number; onChange: (stars: number) => void; error?: string };

export function StarPicker({ value, onChange, error }: Props) {
  const { t } = useTranslation('discussion');
  return (
    <Field label={t('review.rating')} error={error}>
      <Row role="radiogroup" aria-label={t('review.rating')}>
        {STAR_VALUES.map((stars) => (
          <Tappable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={t('stars', { count: stars })}
            onPress={() => onChange(stars)}
            style={look.star}
          >
            <Star size={40} fill={value - stars + 1} />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

const look = StyleSheet.create({ star: { alignItems: 'center', justifyContent: 'center' } });
