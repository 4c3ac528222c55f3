import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { purchaseTip } from '@application/tips/tip-operations';
import type { Result } from '@core/result';
import type { PurchaseResult, TipProduct, TipProductId } from '@domain/tips/tip-billing';
import { useApp } from '@presentation/base/hooks/app-context';
import { showToast } from '@presentation/base/widgets/feedback/toast';

type UnpaidStatus = Exclude<PurchaseResult['status'], 'success'>;

interface TipJar {
  /** Null while loading. */
  products: Result<TipProduct[], 'unavailable'> | null;
  purchasingProductId: TipProductId | null;
  /** How the last purchase ended, unless it was paid. */
  outcome: UnpaidStatus | null;
  reloadProducts: () => void;
  startPurchase: (productId: TipProductId) => Promise<void>;
}

export function useTipJar(): TipJar {
  const { t } = useTranslation();
  const app = useApp();
  const [products, setProducts] = useState<TipJar['products']>(null);
  const [purchasingProductId, setPurchasingProductId] = useState<TipProductId | null>(null);
  const [outcome, setOutcome] = useState<UnpaidStatus | null>(null);
  // State would be too late for a second tap in the same frame.
  const isPurchasingRef = useRef(false);

  useEffect(() => {
    if (products === null) void app.services.tipBilling.getProducts().then(setProducts);
  }, [app, products]);

  // A pending purchase can be paid while this screen is open.
  useEffect(
    () =>
      app.stores.records.subscribe(({ tips }, previous) => {
        if (tips.length <= previous.tips.length) return;
        setOutcome(null);
        showToast({ icon: 'heart', message: t('tips.received') });
      }),
    [app, t],
  );

  async function startPurchase(productId: TipProductId): Promise<void> {
    if (isPurchasingRef.current) return;
    isPurchasingRef.current = true;
    setPurchasingProductId(productId);
    setOutcome(null);

    const status = await purchaseTip(app, productId);
    isPurchasingRef.current = false;
    setPurchasingProductId(null);
    if (status !== 'success') setOutcome(status);
  }

  return { products, purchasingProductId, outcome, reloadProducts: () => setProducts(null), startPurchase };
}
