import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeBean } from '@presentation/base/formatting/describe-records';
import { useBeans } from '@presentation/base/hooks/use-catalog';
import { ChoiceRow } from '@presentation/base/widgets/lists/choice-row';

interface BeanChoiceRowProps {
  beanId: string | null;
  /** Names the choice of no stored bean, in place of the generic bean. */
  deletedBeanName?: string | null;
  onSelect: (beanId: string | null) => void;
  onAdd?: () => void;
}

export function BeanChoiceRow({ beanId, deletedBeanName, onSelect, onAdd }: BeanChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const beans = useBeans();
  const noBeanChoice = deletedBeanName
    ? { value: null, label: deletedBeanName }
    : { value: null, label: t('bean.generic'), description: t('bean.genericDescription') };
  return (
    <ChoiceRow
      icon="leaf-outline"
      title={t('bean.label')}
      choices={[
        noBeanChoice,
        ...beans.map((bean) => ({ value: bean.id, label: bean.name, description: describeBean(t, bean) })),
      ]}
      selectedValue={beanId}
      onSelect={onSelect}
      addAction={onAdd && { label: t('beans.add'), onPress: onAdd }}
    />
  );
}
