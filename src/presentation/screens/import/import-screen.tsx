import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@presentation/base/widgets/buttons/button';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { Screen } from '@presentation/base/widgets/layout/screen';
import type { ScreenProps } from '@presentation/navigation/routes';

import { ImportStepContent } from './components/import-step-content';
import { useImportFlow } from './hooks/use-import-flow';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { step, chooseFiles, confirmImport } = useImportFlow();
  // An edit or Delete all data must not run between two batches of an import.
  usePreventRemove(step.name === 'writing', () => showToast({ icon: 'time-outline', message: t('import.wait') }));

  function showLogs(): void {
    navigation.popToTop();
    navigation.navigate('Logs', {});
  }

  function renderFooter(): ReactElement | null {
    const onChoose = (): void => void chooseFiles();
    switch (step.name) {
      case 'start':
        return <Button icon="folder-open-outline" label={t('import.choose')} onPress={onChoose} />;
      case 'preview':
        if (!step.preview.hasChanges)
          return <Button icon="folder-open-outline" label={t('import.chooseOthers')} onPress={onChoose} />;
        return (
          <>
            <Button
              icon="download-outline"
              label={t('import.confirm')}
              onPress={() => void confirmImport(step.preview)}
            />
            <Button isSmall variant="plain" label={t('import.chooseOthers')} onPress={onChoose} />
          </>
        );
      case 'interrupted':
        return <Button icon="refresh" label={t('import.continue')} onPress={() => void confirmImport(step.preview)} />;
      case 'done':
        return <Button label={t('import.showLogs')} onPress={showLogs} />;
      default:
        return null;
    }
  }

  return (
    <Screen title={t('import.title')} footer={renderFooter()}>
      <ImportStepContent step={step} />
    </Screen>
  );
}
