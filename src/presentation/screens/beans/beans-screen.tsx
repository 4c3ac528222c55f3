import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { foldText } from '@core/text';
import type { Bean } from '@domain/beans/bean';
import { describeBean } from '@presentation/base/formatting/describe-records';
import { useBeans } from '@presentation/base/hooks/use-catalog';
import { spacing } from '@presentation/base/theme/metrics';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Card } from '@presentation/base/widgets/cards/card';
import { EmptyState } from '@presentation/base/widgets/feedback/empty-state';
import { MAX_COUNT_WITHOUT_SEARCH, SearchField } from '@presentation/base/widgets/inputs/search-field';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Column } from '@presentation/base/widgets/layout/stack';
import { CardList } from '@presentation/base/widgets/lists/card-list';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { Icon, IconDisc } from '@presentation/base/widgets/text/icon';
import type { ScreenProps } from '@presentation/navigation/routes';

function BeanCard({ bean, onPress }: { bean: Bean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconDisc name="leaf-outline" />
      <Column isFlexible>
        <AppText variant="bodyStrong">{bean.name}</AppText>
        <Caption>{describeBean(t, bean)}</Caption>
      </Column>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

export function BeansScreen({ navigation }: ScreenProps<'Beans'>): ReactElement {
  const { t } = useTranslation();
  const beans = useBeans();
  const [searchText, setSearchText] = useState('');
  const searchTerm = foldText(searchText.trim());
  const hasBeans = beans.length > 0;

  return (
    <Screen
      hasOwnScroll={hasBeans}
      title={t('beans.title')}
      footer={<Button icon="add" label={t('beans.add')} onPress={() => navigation.navigate('BeanForm', {})} />}
    >
      {(beans.length > MAX_COUNT_WITHOUT_SEARCH || searchText !== '') && (
        <View style={styles.search}>
          <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      {hasBeans ? (
        <CardList
          data={beans.filter(({ name, origin }) => foldText(`${name} ${origin ?? ''}`).includes(searchTerm))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <BeanCard bean={item} onPress={() => navigation.navigate('BeanDetail', { beanId: item.id })} />
          )}
          ListEmptyComponent={
            <EmptyState icon="search-outline" title={t('common.noMatch')} message={t('beans.noMatch')} />
          }
        />
      ) : (
        <EmptyState icon="leaf-outline" title={t('beans.empty.title')} message={t('beans.empty.message')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
