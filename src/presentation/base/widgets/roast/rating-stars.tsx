import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '@domain/roast/roast-log';
import { sizes } from '@presentation/base/theme/metrics';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Icon } from '@presentation/base/widgets/text/icon';

const STAR_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={isFilled ? 'primary' : 'inputBorder'} />;
}

export function RatingStars({ rating, size = 15 }: { rating: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('roast.stars', { count: rating })} style={styles.stars}>
      {STAR_VALUES.map((value) => (
        <Star key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  );
}

interface RatingInputProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Tapping the selected star clears the rating. */
export function RatingInput({ rating, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('roast.rating')} style={styles.stars}>
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={t('roast.stars', { count: value })}
          onPress={() => onChange(value === rating ? null : value)}
          style={styles.target}
        >
          <Star isFilled={value <= (rating ?? 0)} size={30} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
