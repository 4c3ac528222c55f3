import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@presentation/base/hooks/app-context';
import { spacing } from '@presentation/base/theme/metrics';
import { Button } from '@presentation/base/widgets/buttons/button';
import { EmptyState, LoadingState } from '@presentation/base/widgets/feedback/empty-state';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Column } from '@presentation/base/widgets/layout/stack';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { Caption } from '@presentation/base/widgets/text/app-text';

import { useTipJar } from './hooks/use-tip-jar';

const PRODUCT_ICONS = { tip_small: 'cafe-outline', tip_medium: 'bag-outline', tip_large: 'flame-outline' } as const;

export function TipJarScreen(): ReactElement {
  const { t } = useTranslation();
  const hasTipped = useAppStore('records', ({ tips }) => tips.length > 0);
  const { products, purchasingProductId, outcome, reloadProducts, startPurchase } = useTipJar();

  return (
    <Screen title={t('tips.title')}>
      <Column>
        {hasTipped ? (
          <EmptyState icon="heart" title={t('tips.thanks.title')} message={t('tips.thanks.message')} />
        ) : (
          <EmptyState icon="heart-outline" title={t('tips.intro.title')} message={t('tips.intro.message')} />
        )}
      </Column>
      {outcome && (
        <Notice
          icon={outcome === 'pending' ? 'time-outline' : 'information-circle-outline'}
          message={t(`tips.outcome.${outcome}`)}
        />
      )}
      {products === null && <LoadingState label={t('tips.loading')} />}
      {products?.ok === false && (
        <Notice
          icon="storefront-outline"
          message={t('tips.unavailable')}
          action={{ label: t('common.retry'), onPress: reloadProducts }}
        />
      )}
      {products?.ok && (
        <>
          <RowGroup>
            {products.value.map(({ productId, localizedPrice }) => (
              <ListRow
                key={productId}
                icon={PRODUCT_ICONS[productId]}
                title={t(`tips.products.${productId}`)}
                control={
                  <View style={styles.price}>
                    <Button
                      isSmall
                      variant="tonal"
                      label={localizedPrice}
                      accessibilityLabel={`${t(`tips.products.${productId}`)}, ${localizedPrice}`}
                      isBusy={purchasingProductId === productId}
                      onPress={() => void startPurchase(productId)}
                    />
                  </View>
                }
              />
            ))}
          </RowGroup>
          <Caption isCentered>{t('tips.terms')}</Caption>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 88, paddingVertical: spacing.sm },
});
