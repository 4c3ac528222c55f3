import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { calculateDifficultyIndex } from '@domain/plan/difficulty';
import type { TemperatureUnit } from '@domain/weather/weather-conditions';
import { createWeatherFormSchema, readWeatherForm, type WeatherForm } from '@domain/weather/weather-form';
import { spacing } from '@presentation/base/theme/metrics';
import { Card } from '@presentation/base/widgets/cards/card';
import { TextWithAside } from '@presentation/base/widgets/layout/text-with-aside';
import { DifficultyGauge } from '@presentation/base/widgets/roast/difficulty-gauge';
import { WeatherEffect } from '@presentation/base/widgets/roast/weather-effect';

export function DifficultyPreview({
  control,
  unit,
}: {
  control: Control<WeatherForm>;
  unit: TemperatureUnit;
}): ReactElement | null {
  const [temperature, humidity] = useWatch({ control, name: ['temperature', 'humidity'] });
  const form = { temperature, humidity };
  const conditions = createWeatherFormSchema(unit, true).isValidSync(form) ? readWeatherForm(form, unit) : null;
  if (!conditions) return null;

  return (
    <Card style={styles.card}>
      <TextWithAside aside={<DifficultyGauge difficultyIndex={calculateDifficultyIndex(conditions)} />}>
        <WeatherEffect conditions={conditions} />
      </TextWithAside>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
});
