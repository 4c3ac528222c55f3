import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LogFilter } from '@domain/logs/filter-logs';
import { groupLogsByMonth, isMonthHeader, type LogListItem, type MonthHeader } from '@domain/logs/group-logs-by-month';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import type { DisplayedLogNames } from '@presentation/base/hooks/use-catalog';
import { useIsFirstPaint } from '@presentation/base/hooks/use-is-first-paint';
import { spacing } from '@presentation/base/theme/metrics';
import { SectionLabel } from '@presentation/base/widgets/layout/section';
import { CardList } from '@presentation/base/widgets/lists/card-list';
import { LogCard } from '@presentation/base/widgets/roast/log-card';
import { WeatherAttribution } from '@presentation/base/widgets/roast/weather-attribution';

/** About one screenful on a phone. */
const FIRST_PAINT_ITEM_COUNT = 7;

interface LogListProps {
  logs: readonly CompletedRoast[];
  /** A change of it scrolls the list to the top. */
  filter: LogFilter;
  names: DisplayedLogNames;
  onOpen: (log: CompletedRoast) => void;
}

function MonthLabel({ monthStartsAt, logCount }: MonthHeader): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return <SectionLabel title={joinParts(formatMonth(monthStartsAt), t('roast.count', { count: logCount }))} />;
}

export function LogList({ logs, filter, names, onOpen }: LogListProps): ReactElement {
  const isFirstPaint = useIsFirstPaint();
  const items = groupLogsByMonth(logs);
  const listRef = useRef<FlashListRef<LogListItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  return (
    <>
      <CardList
        ref={listRef}
        data={isFirstPaint ? items.slice(0, FIRST_PAINT_ITEM_COUNT) : items}
        keyExtractor={(item) => (isMonthHeader(item) ? item.monthStartsAt : item.id)}
        getItemType={(item) => (isMonthHeader(item) ? 'month' : 'log')}
        renderItem={({ item }) =>
          isMonthHeader(item) ? (
            <MonthLabel {...item} />
          ) : (
            <LogCard log={item} names={names} onPress={() => onOpen(item)} />
          )
        }
      />
      {logs.some(({ weatherSource }) => weatherSource === 'forecast') && (
        <View style={styles.attribution}>
          <WeatherAttribution />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingVertical: spacing.sm },
});
