import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveBean } from '@application/catalog/catalog-operations';
import { BEAN_DENSITIES, BEAN_PROCESSES, GENERIC_BEAN } from '@domain/beans/bean';
import { beanFormSchema, readBeanForm, type BeanForm } from '@domain/beans/bean-form';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { createResolver } from '@presentation/base/forms/create-resolver';
import { useApp } from '@presentation/base/hooks/app-context';
import { useBean } from '@presentation/base/hooks/use-catalog';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useValidatedForm } from '@presentation/base/hooks/use-validated-form';
import { Button } from '@presentation/base/widgets/buttons/button';
import { PickerField } from '@presentation/base/widgets/inputs/picker-field';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Column } from '@presentation/base/widgets/layout/stack';
import type { ScreenProps } from '@presentation/navigation/routes';

export function BeanFormScreen({ navigation, route }: ScreenProps<'BeanForm'>): ReactElement {
  const { beanId = null, isForPlan } = route.params;
  const { t } = useTranslation();
  const app = useApp();
  const { formatInput } = useFormatter();
  const bean = useBean(beanId);
  const properties = bean ?? GENERIC_BEAN;

  const { control, handleSubmit } = useValidatedForm<BeanForm>(createResolver(beanFormSchema), {
    name: bean?.name ?? '',
    origin: bean?.origin ?? '',
    density: properties.density,
    process: properties.process,
    moisture: formatInput(properties.moisturePct),
  });
  const {
    field: { value: density, onChange: setDensity },
  } = useController({ control, name: 'density' });
  const {
    field: { value: process, onChange: setProcess },
  } = useController({ control, name: 'process' });
  const { leaveScreen, discardSheet } = useDiscardGuard(control);

  function saveAndNavigate(form: BeanForm): void {
    const { id } = saveBean(app, beanId, readBeanForm(form));
    if (isForPlan) navigation.popTo('PlanBuilder', { beanId: id }, { merge: true });
    else navigation.goBack();
  }

  const submit = handleSubmit((form) => leaveScreen(() => saveAndNavigate(form)));
  return (
    <Screen
      title={bean ? t('bean.editTitle') : t('bean.newTitle')}
      footer={<Button label={t('common.save')} onPress={() => void submit()} />}
    >
      <Column gap="lg">
        <TextField control={control} name="name" kind="name" label={t('common.name')} />
        <TextField control={control} name="origin" kind="name" label={t('bean.origin')} />
        <PickerField
          label={t('bean.process')}
          choices={BEAN_PROCESSES.map((value) => ({ value, label: t(`bean.processes.${value}`) }))}
          value={process}
          onChange={setProcess}
        />
        <PickerField
          label={t('bean.density')}
          hint={t('bean.densityHelp')}
          choices={BEAN_DENSITIES.map((value) => ({ value, label: t(`bean.densities.${value}`) }))}
          value={density}
          onChange={setDensity}
        />
        <TextField
          control={control}
          name="moisture"
          kind="decimal"
          label={t('bean.moisture')}
          hint={t('bean.moistureHelp')}
          unit="%"
        />
      </Column>
      {discardSheet}
    </Screen>
  );
}
