import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getDifficultyLevel, MAX_DIFFICULTY_INDEX } from '@domain/plan/difficulty';
import { useTheme } from '@presentation/base/theme/theme-context';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

const RADIUS = 45;
/** Three quarters of a circle in a 100 × 100 view box, open at the bottom. */
const ARC_PATH = `M 18.18 81.82 A ${RADIUS} ${RADIUS} 0 1 1 81.82 81.82`;
const ARC_LENGTH = 1.5 * Math.PI * RADIUS;
const SIZE = 104;

export function DifficultyGauge({ difficultyIndex }: { difficultyIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const level = t(`difficulty.${getDifficultyLevel(difficultyIndex)}`);
  const arcProps = { d: ARC_PATH, fill: 'none', strokeWidth: 9, strokeLinecap: 'round' } as const;
  const filledLength = (ARC_LENGTH * difficultyIndex) / MAX_DIFFICULTY_INDEX;

  return (
    <View
      accessible
      role="img"
      aria-label={t('difficulty.summary', { index: difficultyIndex, level })}
      style={styles.gauge}
    >
      <Svg width={SIZE} height={SIZE * 0.88} viewBox="0 0 100 88">
        <Path {...arcProps} stroke={colors.border} />
        {difficultyIndex > 0 && (
          <Path {...arcProps} stroke={colors.primary} strokeDasharray={[filledLength, ARC_LENGTH * 2]} />
        )}
      </Svg>
      <View style={styles.reading}>
        <AppText variant="title" maxFontSizeMultiplier={1}>
          {difficultyIndex}
        </AppText>
        <AppText variant="captionStrong" maxFontSizeMultiplier={1} style={styles.level}>
          {level}
        </AppText>
      </View>
      <Caption maxFontSizeMultiplier={1.3}>{t('difficulty.label')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, alignItems: 'center' },
  reading: { position: 'absolute', top: 25, alignItems: 'center' },
  level: { fontSize: 12, marginTop: -3 },
});
