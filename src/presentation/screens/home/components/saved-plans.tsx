import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@presentation/base/hooks/app-context';
import { Section } from '@presentation/base/widgets/layout/section';

import { SavedPlanCard } from './saved-plan-card';

export function SavedPlans(): ReactElement | null {
  const { t } = useTranslation();
  const plans = useAppStore('records', (records) => records.plans);
  if (plans.length === 0) return null;

  return (
    <Section title={t('home.savedPlans')}>
      {plans.map((plan) => (
        <SavedPlanCard key={plan.id} plan={plan} />
      ))}
    </Section>
  );
}
